import { useState, type ReactNode } from 'react';

import { formatInteger } from '../../domain/formatting';
import type { PersonSummary } from '../../domain/types';
import { useIdSelection } from '../../hooks/useIdSelection';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { createSelectAllAction } from '../ui/createSelectAllAction';
import { Overlay } from '../ui/Overlay';
import { PickerScreen } from './PickerScreen';
import { usePickerCandidates } from './usePickerCandidates';
import { usePickerSubmit } from './usePickerSubmit';

type Props = {
  title: string;
  /** Selected, and listed first, when the picker opens. */
  initialIds?: readonly string[];
  excludedIds?: readonly string[];
  /** Offers to create a person from the typed name, and selects them. */
  canCreate?: boolean;
  canSelectAll?: boolean;
  /** Receives the whole selection. If it rejects, the picker shows the error; else it closes. */
  onConfirm(personIds: string[]): unknown;
  onClose(): void;
};

/** Asks for any number of people. It is open while it is mounted. */
export function MultiPersonPicker({
  title,
  initialIds = [],
  excludedIds,
  canCreate,
  canSelectAll,
  onConfirm,
  onClose,
}: Props): ReactNode {
  const { selectedIds, setSelected } = useIdSelection(initialIds);
  const [pinnedIds, setPinnedIds] = useState(initialIds);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const candidates = usePickerCandidates(excludedIds, pinnedIds);
  const { submitValue, writeError } = usePickerSubmit(onConfirm, onClose);
  const hasChanges =
    selectedIds.size !== initialIds.length || initialIds.some((id) => !selectedIds.has(id));

  function handleClose(): void {
    if (hasChanges) setIsConfirmingDiscard(true);
    else onClose();
  }

  function handlePersonCreated(personId: string): void {
    setPinnedIds((ids) => [...ids, personId]);
    setSelected([personId], true);
  }

  function getSelectAllAction(
    results: readonly PersonSummary[],
  ): ReturnType<typeof createSelectAllAction> {
    const resultIds = results.map((person) => person.id);
    const areAllSelected = resultIds.every((id) => selectedIds.has(id));
    return createSelectAllAction('all results', areAllSelected, (isSelected) =>
      setSelected(resultIds, isSelected),
    );
  }

  return (
    <>
      <Overlay label={title} onClose={handleClose}>
        <PickerScreen
          title={title}
          candidates={candidates}
          selectedIds={selectedIds}
          canCreate={canCreate}
          writeError={writeError}
          confirmAction={{
            label: selectedIds.size > 0 ? `Done · ${formatInteger(selectedIds.size)}` : 'Done',
            hasChanges,
            onPress: () => submitValue([...selectedIds]),
          }}
          getResultsAction={canSelectAll ? getSelectAllAction : undefined}
          onPersonPress={(personId) => setSelected([personId], !selectedIds.has(personId))}
          onPersonCreated={handlePersonCreated}
          onClose={handleClose}
        />
      </Overlay>
      {isConfirmingDiscard && (
        <ConfirmDialog
          title="Discard your selection?"
          message="What you chose here hasn’t been saved."
          confirmLabel="Discard"
          cancelLabel="Keep choosing"
          onConfirm={onClose}
          onCancel={() => setIsConfirmingDiscard(false)}
        />
      )}
    </>
  );
}
