import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  getLastNotificationResponse,
  getNotificationChannelAsync,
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
import { runExternalActivity } from '../externalActivity';
import type { ReminderScheduler } from '../reminderScheduler';

/** Scheduling under the same identifier replaces the pending notification. */
const NOTIFICATION_ID = 'overdue-reminder';
const CHANNEL_ID = 'reminders';

const enqueueTask = createTaskQueue();
let scheduledReminderKey: string | null = null;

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

/** Android lets the user block the channel while the app's permission stays granted. */
async function getChannelPermission(): Promise<'granted' | 'denied'> {
  if (Platform.OS !== 'android') return 'granted';
  const channel = await getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === AndroidImportance.NONE ? 'denied' : 'granted';
}

export const reminderScheduler: ReminderScheduler = {
  async getPermission() {
    // Android 13 and later report the status "denied" even before the first request.
    const { granted, canAskAgain } = await getPermissionsAsync();
    if (granted) return getChannelPermission();
    return canAskAgain ? 'undetermined' : 'denied';
  },

  async requestPermission() {
    await createChannel();
    const { granted } = await runExternalActivity(() =>
      requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
    );
    return granted ? getChannelPermission() : 'denied';
  },

  openSystemSettings: () => Linking.openSettings(),

  schedule: (time, count) =>
    enqueueTask(async () => {
      // An Android alarm is an absolute instant, so it does not follow a change of time zone.
      const reminderKey = `${time} ${count} ${new Date().getTimezoneOffset()}`;
      // Android's alarms are inexact. Rescheduling a delayed one would move it to the next day.
      if (reminderKey === scheduledReminderKey) return;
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
      scheduledReminderKey = reminderKey;
    }),

  cancel: () =>
    enqueueTask(async () => {
      await cancelScheduledNotificationAsync(NOTIFICATION_ID);
      scheduledReminderKey = null;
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
