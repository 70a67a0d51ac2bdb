import type { DateTimePickerService } from '../../services/dateTimePicker';
import { createFakeBackupFileService, type FakeBackupFileService } from './fakeBackupFileService';
import { createFakeContactsProvider, type FakeContactsProvider } from './fakeContactsProvider';
import { fakeDateTimePicker } from './fakeDateTimePicker';
import {
  createFakeDeviceAuthenticator,
  type FakeDeviceAuthenticator,
} from './fakeDeviceAuthenticator';
import {
  createFakeQuickActionService,
  type FakeQuickActionService,
} from './fakeQuickActionService';
import { createFakeReminderScheduler, type FakeReminderScheduler } from './fakeReminderScheduler';

/** Every service but the database, which is real SQLite in the preview and in tests. */
export type FakeServices = {
  backupFileService: FakeBackupFileService;
  contactsProvider: FakeContactsProvider;
  dateTimePicker: DateTimePickerService;
  deviceAuthenticator: FakeDeviceAuthenticator;
  quickActionService: FakeQuickActionService;
  reminderScheduler: FakeReminderScheduler;
};

export function createFakeServices(): FakeServices {
  return {
    backupFileService: createFakeBackupFileService(),
    contactsProvider: createFakeContactsProvider(),
    dateTimePicker: fakeDateTimePicker,
    deviceAuthenticator: createFakeDeviceAuthenticator(),
    quickActionService: createFakeQuickActionService(),
    reminderScheduler: createFakeReminderScheduler(),
  };
}
