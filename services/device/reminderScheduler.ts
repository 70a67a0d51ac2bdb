import type { ReminderScheduler } from '../reminderScheduler';

export const reminderScheduler: ReminderScheduler = {};
