import { router } from 'expo-router';
import { Keyboard } from 'react-native';

import type { LocalDate } from '../../domain/types';

export function openEntry(date: LocalDate): void {
  Keyboard.dismiss();
  router.push(`/entry/${date}`);
}
