import { useState, type ReactNode } from 'react';

import { CorruptDatabaseError, UnsupportedVersionError } from '../../db/errors';
import { useServices } from '../../hooks/useServices';
import { isAccessGranted } from '../../services/deviceAuthenticator';
import type { DatabaseController } from '../../store/databaseController';
import { RestoreTargetButton } from '../backup/RestoreTargetButton';
import { Button } from '../ui/Button';
import { InlineError } from '../ui/InlineError';
import { BlockingErrorScreen, type ErrorDescription } from './BlockingErrorScreen';

type Props = { error: unknown; isCorruptionConfirmed: boolean; controller: DatabaseController };

export function DatabaseErrorScreen({
  error,
  isCorruptionConfirmed,
  controller,
}: Props): ReactNode {
  const { deviceAuthenticator } = useServices();
  const [retryStatus, setRetryStatus] = useState<'idle' | 'pending' | 'failed'>('idle');

  async function handleRetry(): Promise<void> {
    setRetryStatus('pending');
    await controller.retryOpening();
    // A successful retry unmounts this screen.
    setRetryStatus('failed');
  }

  async function authorizeRestore(): Promise<boolean> {
    if (!controller.isDamagedDataLocked()) return true;
    return isAccessGranted(await deviceAuthenticator.authenticate('Restore a backup'));
  }

  return (
    <BlockingErrorScreen {...describeOpenError(error, isCorruptionConfirmed)}>
      {retryStatus === 'failed' && !isCorruptionConfirmed && (
        <InlineError message="Your map still couldn’t be opened." />
      )}
      <Button label="Try again" isBusy={retryStatus === 'pending'} onPress={handleRetry} />
      {isCorruptionConfirmed && (
        <RestoreTargetButton
          target={{ authorizeRestore, replaceData: controller.replaceDamagedData }}
          isDisabled={retryStatus === 'pending'}
        />
      )}
    </BlockingErrorScreen>
  );
}

/** The no-break spaces keep the last word of a title from standing alone on its line. */
function describeOpenError(error: unknown, isCorruptionConfirmed: boolean): ErrorDescription {
  if (isCorruptionConfirmed) {
    return {
      icon: 'bandage-outline',
      title: 'Your map’s file is still\u00A0damaged',
      message: 'You can restore a backup in its place. The damaged file stays on this phone.',
    };
  }
  if (error instanceof CorruptDatabaseError) {
    return {
      icon: 'bandage-outline',
      title: 'Your map’s file looks\u00A0damaged',
      message: 'Nothing was changed or deleted. Try again, and Kithmap will check the whole file.',
    };
  }
  if (error instanceof UnsupportedVersionError) {
    return {
      icon: 'arrow-up-circle-outline',
      title: 'Your map needs a newer Kithmap',
      message:
        'Nothing was changed or deleted. Update the app to its latest version, then try again.',
    };
  }
  return {
    icon: 'alert-circle-outline',
    title: 'Your map couldn’t be\u00A0opened',
    message:
      'Nothing was changed or deleted. Check that your phone has free space, then try again.',
  };
}
