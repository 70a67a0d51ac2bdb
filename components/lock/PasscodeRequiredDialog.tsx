import type { ReactNode } from 'react';

import { colors } from '../../constants/theme';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';

type Props = { onClose(): void };

export function PasscodeRequiredDialog({ onClose }: Props): ReactNode {
  return (
    <Dialog
      title="Set a passcode first"
      onClose={onClose}
      actions={<Button label="Got it" onPress={onClose} />}
    >
      <AppText color={colors.textSecondary}>
        Kithmap unlocks the same way your phone does, and this phone has no passcode or screen lock.
        Set one in your phone’s settings, then turn on the app lock here.
      </AppText>
    </Dialog>
  );
}
