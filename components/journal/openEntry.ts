import { router } from 'expo-router';

import type { LocalDate } from '../../domain/types';

export function openEntry(date: LocalDate): void {
  router.push(`/entry/${date}`);
}
