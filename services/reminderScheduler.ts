import type { TimeOfDay } from '../domain/types';

/** "undetermined" means not granted, while the system prompt can still be shown. */
export type NotificationPermission = 'granted' | 'undetermined' | 'denied';

export type ReminderScheduler = {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<'granted' | 'denied'>;
  openSystemSettings(): Promise<void>;
  /** Replaces the one repeating daily notification. `count` is fixed in its text. */
  schedule(time: TimeOfDay, count: number): Promise<void>;
  cancel(): Promise<void>;
  /** Reports each tap on the notification once, including the tap that launched the app. */
  subscribeToTaps(onTap: () => void): () => void;
};
