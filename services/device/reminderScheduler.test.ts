import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { reminderScheduler } from './reminderScheduler';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const notifications = jest.mocked(Notifications);
const [[foregroundHandler]] = notifications.setNotificationHandler.mock.calls;

beforeEach(async () => {
  await reminderScheduler.cancel();
  jest.resetAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
});

it('schedules one daily notification under a fixed identifier', async () => {
  await reminderScheduler.schedule('08:05', 3);

  expect(notifications.scheduleNotificationAsync.mock.calls).toEqual([
    [
      {
        identifier: 'overdue-reminder',
        content: {
          title: 'Time to catch up',
          body: "3 people you haven't met in a while",
          sound: true,
        },
        trigger: { type: 'daily', channelId: 'reminders', hour: 8, minute: 5 },
      },
    ],
  ]);
});

it.each([
  ['09:00', 1, 1],
  ['09:00', 2, 2],
  ['10:00', 1, 2],
])(
  'after (09:00, 1), scheduling (%s, %i) makes %i calls in all',
  async (time, count, expectedCallCount) => {
    await Promise.all([
      reminderScheduler.schedule('09:00', 1),
      reminderScheduler.schedule(time, count),
    ]);

    expect(notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(expectedCallCount);
  },
);

it('reschedules an identical reminder in another time zone', async () => {
  const getTimezoneOffset = jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(0);
  await reminderScheduler.schedule('09:00', 1);

  getTimezoneOffset.mockReturnValue(300);
  await reminderScheduler.schedule('09:00', 1);
  getTimezoneOffset.mockRestore();

  expect(notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(2);
});

it('retries an identical reminder after a failure', async () => {
  notifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Scheduling failed'));

  await Promise.allSettled([
    reminderScheduler.schedule('09:00', 1),
    reminderScheduler.schedule('09:00', 1),
  ]);

  expect(notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(2);
});

it('cancels by identifier', async () => {
  await reminderScheduler.cancel();

  expect(notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('overdue-reminder');
});

it('creates the Android channel before it requests permission', async () => {
  notifications.requestPermissionsAsync.mockResolvedValue({ granted: true });

  await reminderScheduler.requestPermission();

  expect(notifications.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
    notifications.requestPermissionsAsync.mock.invocationCallOrder[0],
  );
});

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true, status: 'denied' }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('maps the permission %j to %s', async (response, expectedPermission) => {
  notifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await reminderScheduler.getPermission()).toBe(expectedPermission);
});

it.each(['getPermission', 'requestPermission'] as const)(
  '%s reports a blocked Android channel as denied',
  async (methodName) => {
    notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
    notifications.requestPermissionsAsync.mockResolvedValue({ granted: true });
    notifications.getNotificationChannelAsync.mockResolvedValue({
      importance: Notifications.AndroidImportance.NONE,
    });

    expect(await reminderScheduler[methodName]()).toBe('denied');
  },
);

it('shows the notification while the app is open', async () => {
  expect(await foregroundHandler.handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
  });
});

it('reports the tap that launched the app to the first subscriber only', () => {
  notifications.getLastNotificationResponse.mockReturnValue({});
  notifications.clearLastNotificationResponse.mockImplementation(() =>
    notifications.getLastNotificationResponse.mockReturnValue(null),
  );
  const handleTap = jest.fn();

  reminderScheduler.subscribeToTaps(handleTap);
  reminderScheduler.subscribeToTaps(handleTap);

  expect(handleTap).toHaveBeenCalledTimes(1);
});

it('reports each later tap', () => {
  const handleTap = jest.fn();
  reminderScheduler.subscribeToTaps(handleTap);
  const [[emitResponse]] = notifications.addNotificationResponseReceivedListener.mock.calls;

  emitResponse();
  emitResponse();

  expect(handleTap).toHaveBeenCalledTimes(2);
});
