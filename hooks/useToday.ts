import { createContext } from 'react';

import type { LocalDate } from '../domain/types';
import { useRequiredContext } from './useRequiredContext';

export const TodayContext = createContext<LocalDate | null>(null);

/** Returns the local date. It updates at midnight and when the app returns to the foreground. */
export function useToday(): LocalDate {
  return useRequiredContext(TodayContext, 'TodayProvider');
}
