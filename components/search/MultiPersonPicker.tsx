import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { toggleValue } from '../../domain/collections';
import { formatInteger } from '../../domain/formatting';
import type { PersonSummary } from '../../domain/types';
import { Button } from '../ui/Button';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { Overlay } from '../ui/Overlay';
import { PickerScreen, type ListAction } from './PickerScreen';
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
  const [selectedIds, setSelectedIds] = useState(initialIds);
  const [pinnedIds, setPinnedIds] = useState(initialIds);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const candidates = usePickerCandidates(excludedIds, pinnedIds);
  const { submitValue, writeError } = usePickerSubmit(onConfirm, onClose);
  const selectedIdSet = new Set(selectedIds);

  function handleClose(): void {
    const isUnchanged =
      selectedIds.length === initialIds.length && initialIds.every((id) => selectedIdSet.has(id));
    if (isUnchanged) onClose();
    else setIsConfirmingDiscard(true);
  }

  function handlePersonCreated(personId: string): void {
    setPinnedIds((ids) => [...ids, personId]);
    setSelectedIds((ids) => [...ids, personId]);
  }

  function getSelectAllAction(results: readonly PersonSummary[]): ListAction {
    const resultIds = new Set(results.map((person) => person.id));
    const otherIds = selectedIds.filter((id) => !resultIds.has(id));
    return otherIds.length + resultIds.size === selectedIds.length
      ? { label: 'Deselect all results', onPress: () => setSelectedIds(otherIds) }
      : { label: 'Select all results', onPress: () => setSelectedIds([...otherIds, ...resultIds]) };
  }

  return (
    <>
      <Overlay label={title} onClose={handleClose}>
        <PickerScreen
          title={title}
          candidates={candidates}
          selectedIds={selectedIdSet}
          canCreate={canCreate}
          writeError={writeError}
          confirmButton={
            <Button
              label={
                selectedIds.length > 0 ? `Done · ${formatInteger(selectedIds.length)}` : 'Done'
              }
              onPress={() => submitValue([...selectedIds])}
              style={styles.confirmButton}
            />
          }
          getResultsAction={canSelectAll ? getSelectAllAction : undefined}
          onPersonPress={(personId) => setSelectedIds((ids) => toggleValue(ids, personId))}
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

const styles = StyleSheet.create({
  confirmButton: { paddingHorizontal: spacing.md },
});
