import type { ReminderScheduler } from '../../services/reminderScheduler';

export type FakeReminderScheduler = ReminderScheduler;

export function createFakeReminderScheduler(): FakeReminderScheduler {
  return {};
}
