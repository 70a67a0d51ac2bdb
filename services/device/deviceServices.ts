import type { Services } from '../services';
import { backupFileService } from './backupFileService';
import { contactsProvider } from './contactsProvider';
import { databaseService } from './databaseService';
import { dateTimePicker } from './dateTimePicker';
import { deviceAuthenticator } from './deviceAuthenticator';
import { quickActionService } from './quickActionService';
import { reminderScheduler } from './reminderScheduler';

export const deviceServices: Services = {
  backupFileService,
  contactsProvider,
  databaseService,
  dateTimePicker,
  deviceAuthenticator,
  quickActionService,
  reminderScheduler,
};
