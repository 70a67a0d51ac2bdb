import type { ReactNode } from 'react';

import { Overlay } from '../ui/Overlay';
import { PickerScreen } from './PickerScreen';
import { usePickerCandidates } from './usePickerCandidates';
import { usePickerSubmit } from './usePickerSubmit';

type Props = {
  title: string;
  excludedIds?: readonly string[];
  /** Listed first. */
  pinnedIds?: readonly string[];
  /** Offers to create a person from the typed name, and selects them. */
  canCreate?: boolean;
  notice?: ReactNode;
  placeholder?: string;
  autoFocus?: boolean;
  /** If it rejects, the picker shows the error; otherwise `onClose` follows. */
  onSelect(personId: string): unknown;
  onClose(): void;
};

/** Asks for one person. It is open while it is mounted. */
export function PersonPicker({
  excludedIds,
  pinnedIds,
  onSelect,
  ...screenProps
}: Props): ReactNode {
  const candidates = usePickerCandidates(excludedIds, pinnedIds);
  const { submitValue, writeError } = usePickerSubmit(onSelect, screenProps.onClose);
  return (
    <Overlay label={screenProps.title} onClose={screenProps.onClose}>
      <PickerScreen
        candidates={candidates}
        writeError={writeError}
        onPersonPress={submitValue}
        onPersonCreated={submitValue}
        {...screenProps}
      />
    </Overlay>
  );
}
