import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { createTaskQueue } from '../../db/taskQueue';
import { formatReminderText } from '../../domain/reminder';
import { parseTimeOfDay } from '../../domain/timeOfDay';
import type { TimeOfDay } from '../../domain/types';
import { runExternalActivity } from '../externalActivity';
import type { ReminderScheduler } from '../reminderScheduler';

/** Scheduling under the same identifier replaces the pending notification. */
const NOTIFICATION_ID = 'overdue-reminder';
const CHANNEL_ID = 'reminders';

const enqueueTask = createTaskQueue();
let scheduledReminder: { time: TimeOfDay; count: number } | null = null;

// Shows the reminder while the app is open. Android shows no banner without shouldPlaySound.
setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Daily reminder',
    importance: AndroidImportance.DEFAULT,
  });
}

export const reminderScheduler: ReminderScheduler = {
  async getPermission() {
    // Android 13 and later report the status "denied" even before the first request.
    const { granted, canAskAgain } = await getPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'undetermined' : 'denied';
  },

  async requestPermission() {
    await createChannel();
    const { granted } = await runExternalActivity(() =>
      requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
    );
    return granted ? 'granted' : 'denied';
  },

  openSystemSettings: () => Linking.openSettings(),

  schedule: (time, count) =>
    enqueueTask(async () => {
      // Android's alarms are inexact. Rescheduling a delayed one would move it to the next day.
      if (scheduledReminder?.time === time && scheduledReminder.count === count) return;
      await createChannel();
      await scheduleNotificationAsync({
        identifier: NOTIFICATION_ID,
        content: { title: 'Time to catch up', body: formatReminderText(count), sound: true },
        trigger: {
          type: SchedulableTriggerInputTypes.DAILY,
          channelId: CHANNEL_ID,
          ...parseTimeOfDay(time),
        },
      });
      scheduledReminder = { time, count };
    }),

  cancel: () =>
    enqueueTask(async () => {
      await cancelScheduledNotificationAsync(NOTIFICATION_ID);
      scheduledReminder = null;
    }),

  subscribeToTaps(onTap) {
    function consumeResponse(): void {
      clearLastNotificationResponse();
      onTap();
    }
    if (getLastNotificationResponse()) consumeResponse();
    const subscription = addNotificationResponseReceivedListener(consumeResponse);
    return () => subscription.remove();
  },
};
