import { formatReminderText } from '../../domain/reminder';
import { parseTimeOfDay } from '../../domain/timeOfDay';
import type { TimeOfDay } from '../../domain/types';
import type { NotificationPermission, ReminderScheduler } from '../../services/reminderScheduler';

export type FakeReminderScheduler = ReminderScheduler & {
  permission: NotificationPermission;
  /** The user's answer to the permission prompt. */
  promptResult: 'granted' | 'denied';
  calls: ('requestPermission' | 'openSystemSettings' | 'schedule' | 'cancel')[];
  scheduledReminder: { time: TimeOfDay; count: number } | null;
  /** The text of each notification whose time has come. */
  deliveredTexts: string[];
  /** Simulates a tap. Without a subscriber, it is the tap that launches the app. */
  tapNotification(): void;
};

function getDelayUntil(time: TimeOfDay): number {
  const { hour, minute } = parseTimeOfDay(time);
  const next = new Date();
  next.setHours(hour, minute, 0, 0);
  if (next.getTime() <= Date.now()) next.setDate(next.getDate() + 1);
  return next.getTime() - Date.now();
}

export function createFakeReminderScheduler(): FakeReminderScheduler {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let tapListener: (() => void) | null = null;
  let hasPendingTap = false;

  function startDeliveryTimer(time: TimeOfDay, count: number): void {
    clearTimeout(timer);
    timer = setTimeout(() => {
      fake.deliveredTexts.push(formatReminderText(count));
      startDeliveryTimer(time, count);
    }, getDelayUntil(time));
  }

  const fake: FakeReminderScheduler = {
    permission: 'undetermined',
    promptResult: 'granted',
    calls: [],
    scheduledReminder: null,
    deliveredTexts: [],
    getPermission: async () => fake.permission,
    async requestPermission() {
      fake.calls.push('requestPermission');
      if (fake.permission === 'undetermined') fake.permission = fake.promptResult;
      return fake.permission;
    },
    async openSystemSettings() {
      fake.calls.push('openSystemSettings');
    },
    async schedule(time, count) {
      fake.calls.push('schedule');
      fake.scheduledReminder = { time, count };
      startDeliveryTimer(time, count);
    },
    async cancel() {
      fake.calls.push('cancel');
      fake.scheduledReminder = null;
      clearTimeout(timer);
    },
    subscribeToTaps(onTap) {
      tapListener = onTap;
      if (hasPendingTap) fake.tapNotification();
      return () => {
        tapListener = null;
      };
    },
    tapNotification() {
      hasPendingTap = tapListener === null;
      tapListener?.();
    },
  };
  return fake;
}
