import type { ReactNode } from 'react';

import type { ListedContact } from '../../domain/contacts/contactList';
import { createSelectAllAction } from '../ui/createSelectAllAction';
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
  // Imported contacts are included, so that the import reports them as skipped.
  const action = createSelectAllAction(
    isSearching ? 'all results' : 'all',
    areAllSelected,
    (isSelected) => onSelectionChange(contactIds, isSelected),
  );

  return (
    <Section
      title={isSearching ? 'Results' : 'Contacts'}
      count={contacts.length}
      action={selectableIds.length > 0 ? action : undefined}
    />
  );
}
