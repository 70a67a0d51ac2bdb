import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeServices } from '../../dev/fakes/fakeServices';
import { buildEntry, buildPerson } from '../../test/builders';
import { emitAppStateChange } from '../../test/emitAppStateChange';
import { renderApp } from '../../test/renderApp';

/** Opens Settings with one person who was last met 40 days ago. */
async function renderSettings({ reminderOn = false, overdueDays = 30, ...schedulerState } = {}) {
  jest.setSystemTime(new Date('2027-03-20T08:00'));
  const fakes = createFakeServices();
  Object.assign(fakes.reminderScheduler, schedulerState);
  await renderApp('/settings', {
    fakes,
    data: {
      people: [buildPerson()],
      entries: [buildEntry({ id: 'entry', date: '2027-02-08' })],
      entryPeople: [{ entryId: 'entry', personId: 'sam', note: null }],
      settings: { reminderOn, reminderTime: '09:00', overdueDays },
    },
  });
  await waitFor(() => expect(fakes.reminderScheduler.calls).not.toEqual([]));
  return fakes.reminderScheduler;
}

function getReminderSwitch() {
  return screen.getByRole('switch', { name: 'Daily reminder' });
}

async function submitThreshold(text) {
  fireEvent.press(screen.getByText('Overdue after'));
  fireEvent.changeText(await screen.findByLabelText('Days'), text);
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Save' })));
}

it('schedules the reminder at launch', async () => {
  const scheduler = await renderSettings({ reminderOn: true, permission: 'granted' });

  expect(scheduler.scheduledReminder).toEqual({ time: '09:00', count: 1 });
});

it('does not ask for permission at launch', async () => {
  const scheduler = await renderSettings();

  expect(scheduler.calls).toEqual(['cancel']);
});

it('cancels the reminder when a change leaves nobody overdue', async () => {
  const scheduler = await renderSettings({ reminderOn: true, permission: 'granted' });

  await submitThreshold('40');

  await waitFor(() => expect(scheduler.scheduledReminder).toBeNull());
});

it('cancels the reminder when it is turned off', async () => {
  const scheduler = await renderSettings({ reminderOn: true, permission: 'granted' });

  fireEvent.press(getReminderSwitch());

  await waitFor(() => expect(scheduler.scheduledReminder).toBeNull());
});

it('recounts when the app returns to the foreground on a later day', async () => {
  const scheduler = await renderSettings({
    reminderOn: true,
    overdueDays: 40,
    permission: 'granted',
  });

  jest.setSystemTime(new Date('2027-03-21T08:00'));
  await emitAppStateChange('active');

  await waitFor(() => expect(scheduler.scheduledReminder).toEqual({ time: '09:00', count: 1 }));
});

it('stays off and explains if permission is denied', async () => {
  await renderSettings({ promptResult: 'denied' });

  fireEvent.press(getReminderSwitch());

  expect(await screen.findByText('Notifications are turned off')).toBeOnTheScreen();
  expect(getReminderSwitch()).not.toBeChecked();
});

it('turns off if permission was revoked in the background', async () => {
  const scheduler = await renderSettings({ reminderOn: true, permission: 'granted' });

  scheduler.permission = 'denied';
  await emitAppStateChange('active');

  await waitFor(() => expect(getReminderSwitch()).not.toBeChecked());
});

it('links to the system settings while permission is denied', async () => {
  const scheduler = await renderSettings({ reminderOn: true, permission: 'denied' });

  fireEvent.press(await screen.findByRole('button', { name: 'Open phone settings' }));

  expect(scheduler.calls).toContain('openSystemSettings');
});

it('saves a threshold typed in Arabic-Indic digits', async () => {
  await renderSettings();

  await submitThreshold('١٤');

  expect(await screen.findByText('14 days')).toBeOnTheScreen();
});

it.each(['0', '366', '7.5', ''])('rejects the threshold %j', async (text) => {
  await renderSettings();

  await submitThreshold(text);

  expect(await screen.findByText('Enter a number of days from 1 to 365.')).toBeOnTheScreen();
});

it('opens the overdue list if a tap on the notification launched the app', async () => {
  const fakes = createFakeServices();
  fakes.reminderScheduler.tapNotification();

  await renderApp('/settings', { fakes });

  expect(await screen.findByRole('heading', { name: 'Overdue' })).toBeOnTheScreen();
});
