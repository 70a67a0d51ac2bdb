import type { ReactNode } from 'react';

import { Button } from '../ui/Button';
import { ExportDialogs } from './ExportDialogs';
import { useExportFlow } from './useExportFlow';

type Props = { label: string };

export function ExportButton({ label }: Props): ReactNode {
  const flow = useExportFlow();
  const isSaved = flow.state.step === 'saved';
  return (
    <>
      <Button
        variant="plain"
        icon={isSaved ? 'checkmark-circle-outline' : 'share-outline'}
        label={isSaved ? 'Your data is exported' : label}
        isBusy={flow.state.step === 'preparing'}
        onPress={flow.startExport}
      />
      <ExportDialogs flow={flow} />
    </>
  );
}
