import type { BackupFileService } from './backupFileService';
import type { ContactsProvider } from './contactsProvider';
import type { DatabaseService } from './databaseService';
import type { DateTimePickerService } from './dateTimePicker';
import type { DeviceAuthenticator } from './deviceAuthenticator';
import type { QuickActionService } from './quickActionService';
import type { ReminderScheduler } from './reminderScheduler';

/** The device capabilities that an entry point hands to `App`. */
export type Services = {
  databaseService: DatabaseService;
  backupFileService: BackupFileService;
  reminderScheduler: ReminderScheduler;
  contactsProvider: ContactsProvider;
  quickActionService: QuickActionService;
  deviceAuthenticator: DeviceAuthenticator;
  dateTimePicker: DateTimePickerService;
};
