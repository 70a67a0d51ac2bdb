import type { DeviceValueDefinition } from '../domain/deviceValues';
import { findOverduePeople } from '../domain/overdue';
import type { LocalDate } from '../domain/types';
import type { ReminderScheduler } from '../services/reminderScheduler';
import { saveDeviceValue, selectDeviceValue } from './deviceValues';
import type { AppThunk } from './rootReducer';
import { selectPeople, selectSettings } from './selectors';
import { settingsApi } from './settingsApi';

export type ReminderFailure = 'undetermined' | 'denied' | 'schedulingFailed';

/** Why the reminder does not work. Settings explains it. */
export const REMINDER_FAILURE: DeviceValueDefinition<ReminderFailure | null> = {
  key: 'reminderFailure',
  defaultValue: null,
};

const { updateSettings } = settingsApi.endpoints;

function setReminderFailure(failure: ReminderFailure | null): AppThunk {
  return (dispatch, getState) => {
    if (failure === selectDeviceValue(getState(), REMINDER_FAILURE)) return;
    dispatch(saveDeviceValue(REMINDER_FAILURE, failure));
  };
}

/** Turning the reminder on asks for permission first, and leaves it off if that is denied. */
export function setReminderOn(
  scheduler: ReminderScheduler,
  isOn: boolean,
): AppThunk<Promise<void>> {
  return async (dispatch) => {
    if (isOn && (await scheduler.requestPermission()) === 'denied') {
      dispatch(setReminderFailure('denied'));
      return;
    }
    dispatch(setReminderFailure(null));
    await dispatch(updateSettings.initiate({ reminderOn: isOn })).unwrap();
  };
}

/**
 * Makes the scheduled notification match the data, and turns the reminder off if its permission is
 * gone. It never rejects: the outcome is stored in `REMINDER_FAILURE`.
 */
export function synchronizeReminder(
  scheduler: ReminderScheduler,
  today: LocalDate,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    try {
      const permission = await scheduler.getPermission();
      const { reminderOn, reminderTime, overdueDays } = selectSettings(getState());
      const isActive = reminderOn && permission === 'granted';
      const count = isActive
        ? findOverduePeople(selectPeople(getState()), overdueDays, today).length
        : 0;
      await (count > 0 ? scheduler.schedule(reminderTime, count) : scheduler.cancel());

      if (permission === 'granted') {
        dispatch(setReminderFailure(null));
      } else if (reminderOn) {
        dispatch(setReminderFailure(permission));
        await dispatch(updateSettings.initiate({ reminderOn: false }));
      }
    } catch {
      if (selectSettings(getState()).reminderOn) dispatch(setReminderFailure('schedulingFailed'));
    }
  };
}
