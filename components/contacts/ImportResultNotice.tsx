import type { ReactNode } from 'react';

import type { ContactImportResult } from '../../db/contactRepository';
import { formatInteger, formatPersonCount } from '../../domain/formatting';
import { Notice } from '../ui/Notice';

type Props = { result: ContactImportResult };

export function ImportResultNotice({ result: { addedCount, skippedCount } }: Props): ReactNode {
  return (
    <Notice
      icon="checkmark-circle-outline"
      title={`${formatPersonCount(addedCount)} added`}
      message={
        skippedCount === 0
          ? 'No one was skipped.'
          : `${formatInteger(skippedCount)} skipped, already on your map.`
      }
    />
  );
}
