import { useState } from 'react';

type IdSelection = {
  selectedIds: ReadonlySet<string>;
  setSelected(ids: readonly string[], isSelected: boolean): void;
  clearSelection(): void;
};

export function useIdSelection(initialIds: readonly string[] = []): IdSelection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(() => new Set(initialIds));

  function setSelected(ids: readonly string[], isSelected: boolean): void {
    setSelectedIds((currentIds) => {
      const nextIds = new Set(currentIds);
      ids.forEach((id) => (isSelected ? nextIds.add(id) : nextIds.delete(id)));
      return nextIds;
    });
  }

  return { selectedIds, setSelected, clearSelection: () => setSelectedIds(new Set()) };
}
