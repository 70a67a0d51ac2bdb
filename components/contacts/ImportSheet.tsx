import { useState, type ReactNode } from 'react';

import { MAX_UNIQUE_NAME_LENGTH } from '../../constants/limits';
import { colors } from '../../constants/theme';
import type { ContactImportResult } from '../../db/contactRepository';
import { findCommonCompanyName } from '../../domain/contacts/companies';
import type { ListedContact } from '../../domain/contacts/contactList';
import { formatCount, formatPersonCount } from '../../domain/formatting';
import { getNameKey } from '../../domain/names';
import { countCodePoints } from '../../domain/text';
import { useImportContactsMutation } from '../../store/contactApi';
import { useAppSelector } from '../../store/hooks';
import { selectGroups } from '../../store/selectors';
import { GroupSelector } from '../categories/GroupSelector';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { describeWriteError } from '../ui/describeWriteError';
import { InlineError } from '../ui/InlineError';
import { Sheet } from '../ui/Sheet';
import { SwitchRow } from '../ui/SwitchRow';

type Props = {
  /** May include contacts that are already imported; they are skipped. */
  contacts: readonly ListedContact[];
  newContactCount: number;
  onImported(result: ContactImportResult): void;
  onClose(): void;
};

function suggestGroupName(contacts: readonly ListedContact[]): string | null {
  const name = findCommonCompanyName(contacts);
  return name !== null && countCodePoints(name) <= MAX_UNIQUE_NAME_LENGTH ? name : null;
}

/** Confirms an import. If the contacts share a company, it selects or offers that company's group. */
export function ImportSheet({ contacts, newContactCount, onImported, onClose }: Props): ReactNode {
  const suggestedName = suggestGroupName(contacts);
  const existingGroup = useAppSelector(selectGroups).find(
    ({ name }) => getNameKey(name) === getNameKey(suggestedName ?? ''),
  );
  const [groupIds, setGroupIds] = useState(existingGroup ? [existingGroup.id] : []);
  const [shouldCreateGroup, setShouldCreateGroup] = useState(false);
  const [importContacts, { isLoading, error }] = useImportContactsMutation();
  const canCreateGroup = suggestedName !== null && existingGroup === undefined;

  async function handleImport(): Promise<void> {
    const { data: result } = await importContacts({
      contacts: contacts.map(({ identity }) => identity),
      groupIds,
      newGroupName: canCreateGroup && shouldCreateGroup ? suggestedName : null,
    });
    if (result) onImported(result);
  }

  return (
    <Sheet
      title={`Import ${formatCount(newContactCount, 'contact')}`}
      onClose={onClose}
      actions={
        <>
          <InlineError message={describeWriteError(error)} />
          <Button
            label={`Add ${formatPersonCount(newContactCount)}`}
            isBusy={isLoading}
            onPress={handleImport}
          />
        </>
      }
    >
      <AppText color={colors.textSecondary}>
        Only the name, phone and e-mail are copied. A group is optional.
      </AppText>
      {canCreateGroup && (
        <SwitchRow
          title={`Group as “${suggestedName}”`}
          subtitle="Creates this group."
          isOn={shouldCreateGroup}
          onChange={setShouldCreateGroup}
        />
      )}
      <GroupSelector selectedIds={groupIds} onChange={setGroupIds} />
    </Sheet>
  );
}
