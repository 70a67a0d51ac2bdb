import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { useEffect, useState, type ReactNode } from 'react';

import { toLocalDate } from '../../domain/dates';
import { useAppStateChange } from '../../hooks/useAppStateChange';
import { TodayContext } from '../../hooks/useToday';

type Props = { children: ReactNode };

export function TodayProvider({ children }: Props): ReactNode {
  const [lastClockReading, setLastClockReading] = useState(() => new Date());

  useAppStateChange('active', () => setLastClockReading(new Date()));

  useEffect(() => {
    const delayMs = startOfTomorrow().getTime() - Date.now();
    const timer = setTimeout(() => setLastClockReading(new Date()), delayMs);
    return () => clearTimeout(timer);
  }, [lastClockReading]);

  return <TodayContext value={toLocalDate(lastClockReading)}>{children}</TodayContext>;
}
