import { createSampleSnapshot } from '../datasets/createSampleSnapshot';
import type { Scenario } from './scenario';

export const reminderScenarios: Record<string, Scenario> = {
  'notifications-denied': {
    createSnapshot: createSampleSnapshot,
    configureFakes({ reminderScheduler }) {
      reminderScheduler.permission = 'denied';
    },
  },
};
