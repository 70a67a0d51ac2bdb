import type { ReactNode } from 'react';

import { TextButton } from '../ui/TextButton';
import { RestoreDialogs } from './RestoreDialogs';
import { useRestoreFlow, type RestoreTarget } from './useRestoreFlow';

type Props = { target: RestoreTarget; isDisabled?: boolean };

export function RestoreTargetButton({ target, isDisabled }: Props): ReactNode {
  const flow = useRestoreFlow(target);
  return (
    <>
      <TextButton
        label={flow.state.step === 'validating' ? 'Checking the file…' : 'Restore a backup'}
        isDisabled={isDisabled}
        onPress={flow.startRestore}
      />
      <RestoreDialogs flow={flow} />
    </>
  );
}
