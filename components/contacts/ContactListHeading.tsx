import type { ReactNode } from 'react';

import type { ListedContact } from '../../domain/contacts/contactList';
import { Section } from '../ui/Section';

type Props = {
  contacts: readonly ListedContact[];
  importedIds: ReadonlySet<string>;
  selectedIds: ReadonlySet<string>;
  isSearching: boolean;
  onSelectionChange(contactIds: string[], isSelected: boolean): void;
};

export function ContactListHeading({
  contacts,
  importedIds,
  selectedIds,
  isSearching,
  onSelectionChange,
}: Props): ReactNode {
  if (contacts.length === 0) return null;

  const contactIds = contacts.map(({ id }) => id);
  const selectableIds = contactIds.filter((id) => !importedIds.has(id));
  const areAllSelected = selectableIds.every((id) => selectedIds.has(id));
  const action = {
    label: `${areAllSelected ? 'Deselect' : 'Select'} ${isSearching ? 'all results' : 'all'}`,
    // Imported contacts are included, so that the import reports them as skipped.
    onPress: () => onSelectionChange(contactIds, !areAllSelected),
  };

  return (
    <Section
      title={isSearching ? 'Results' : 'Contacts'}
      count={contacts.length}
      action={selectableIds.length > 0 ? action : undefined}
    />
  );
}
