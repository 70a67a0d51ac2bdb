import { APP_LOCK_ENABLED } from '../../domain/deviceValues';
import { createSampleSnapshot } from '../datasets/createSampleSnapshot';
import type { FakeServices } from '../fakes/fakeServices';
import type { Scenario } from './scenario';

const SAMPLE_WITH_LOCK: Scenario = {
  createSnapshot: createSampleSnapshot,
  deviceValues: { [APP_LOCK_ENABLED.key]: true },
};

function removePasscode({ deviceAuthenticator }: FakeServices): void {
  deviceAuthenticator.isPasscodeSet = false;
}

export const lockScenarios: Record<string, Scenario> = {
  locked: {
    ...SAMPLE_WITH_LOCK,
    configureFakes: ({ deviceAuthenticator }) =>
      deviceAuthenticator.queuedResults.push('cancelled'),
  },
  'locked-shortcut': {
    ...SAMPLE_WITH_LOCK,
    configureFakes({ deviceAuthenticator, quickActionService }) {
      deviceAuthenticator.queuedResults.push('cancelled');
      quickActionService.emit('todayEntry');
    },
  },
  'unlock-failed': {
    ...SAMPLE_WITH_LOCK,
    configureFakes: ({ deviceAuthenticator }) => deviceAuthenticator.queuedResults.push('failed'),
  },
  'passcode-removed': { ...SAMPLE_WITH_LOCK, configureFakes: removePasscode },
  'no-passcode': { createSnapshot: createSampleSnapshot, configureFakes: removePasscode },
};
