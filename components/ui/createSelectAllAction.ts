/** Creates a `Section` action that selects `scope`, or deselects it if `areAllSelected`. */
export function createSelectAllAction(
  scope: 'all' | 'all results',
  areAllSelected: boolean,
  onChange: (isSelected: boolean) => void,
): { label: string; onPress(): void } {
  return {
    label: `${areAllSelected ? 'Deselect' : 'Select'} ${scope}`,
    onPress: () => onChange(!areAllSelected),
  };
}
