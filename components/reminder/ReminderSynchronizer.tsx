import { router } from 'expo-router';
import { useEffect } from 'react';

import { useAppStateChange } from '../../hooks/useAppStateChange';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { synchronizeReminder } from '../../store/reminder';
import { selectPeople, selectSettings } from '../../store/selectors';

/** Keeps the reminder scheduled, and opens the overdue list when its notification is tapped. */
export function ReminderSynchronizer(): null {
  const dispatch = useAppDispatch();
  const { reminderScheduler } = useServices();
  const today = useToday();
  const people = useAppSelector(selectPeople);
  const settings = useAppSelector(selectSettings);

  useEffect(() => {
    dispatch(synchronizeReminder(reminderScheduler, today));
  }, [dispatch, reminderScheduler, today, people, settings]);

  useAppStateChange('active', () => dispatch(synchronizeReminder(reminderScheduler, today)));

  useEffect(
    () => reminderScheduler.subscribeToTaps(() => router.navigate('/insight/overdue')),
    [reminderScheduler],
  );

  return null;
}
