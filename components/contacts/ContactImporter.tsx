import { router } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { ContactImportResult } from '../../db/contactRepository';
import type { Company } from '../../domain/contacts/companies';
import type { ContactIdentity } from '../../domain/contacts/contactIdentity';
import {
  findImportedContactIds,
  searchContacts,
  type ListedContact,
} from '../../domain/contacts/contactList';
import { formatInteger } from '../../domain/formatting';
import { useIdSelection } from '../../hooks/useIdSelection';
import { useSearchPlaceholder } from '../../hooks/useSearchPlaceholder';
import { BottomBar } from '../ui/BottomBar';
import { Button } from '../ui/Button';
import { Divider } from '../ui/Divider';
import { EmptyState } from '../ui/EmptyState';
import { Notice, type NoticeAction } from '../ui/Notice';
import { ScreenList } from '../ui/ScreenList';
import { SearchField } from '../ui/SearchField';
import { UnsavedChangesGuard } from '../ui/UnsavedChangesGuard';
import { CompanyChips } from './CompanyChips';
import { ContactListHeading } from './ContactListHeading';
import { ContactRow } from './ContactRow';
import { ImportResultNotice } from './ImportResultNotice';
import { ImportSheet } from './ImportSheet';
import { useDebouncedQuery } from './useDebouncedQuery';

type Props = {
  contacts: readonly ListedContact[];
  people: readonly ContactIdentity[];
  /** Defined if the user has shared only some of their contacts. */
  limitedAccessAction?: NoticeAction;
};

/** Stays open after an import, with the search and selection cleared for the next batch. */
export function ContactImporter({ contacts, people, limitedAccessAction }: Props): ReactNode {
  const placeholder = useSearchPlaceholder('Name or company');
  const { typedText, query, handleChangeText, replaceQuery } = useDebouncedQuery();
  const [isConfirming, setIsConfirming] = useState(false);
  const [importResults, setImportResults] = useState<ContactImportResult[]>([]);
  const { selectedIds, setSelected, clearSelection } = useIdSelection();

  const importedIds = useMemo(() => findImportedContactIds(contacts, people), [contacts, people]);
  const results = useMemo(() => searchContacts(contacts, query), [contacts, query]);
  const selectedContacts = useMemo(
    () => contacts.filter(({ id }) => selectedIds.has(id)),
    [contacts, selectedIds],
  );
  const selectedCount = selectedContacts.filter(({ id }) => !importedIds.has(id)).length;
  const latestResult = importResults.at(-1);
  const isSearching = query.trim() !== '';

  function handleCompanySelected({ name, contactIds }: Company): void {
    replaceQuery(name);
    setSelected(contactIds, true);
  }

  function handleImported(result: ContactImportResult): void {
    setImportResults([...importResults, result]);
    setIsConfirming(false);
    replaceQuery('');
    clearSelection();
  }

  const header = (
    <View style={styles.header}>
      {!isSearching && latestResult && <ImportResultNotice result={latestResult} />}
      {limitedAccessAction && (
        <Notice
          icon="lock-open-outline"
          title="These are the contacts you shared"
          action={limitedAccessAction}
        />
      )}
      {!isSearching && (
        <CompanyChips
          contacts={contacts}
          importedIds={importedIds}
          onSelect={handleCompanySelected}
        />
      )}
      <ContactListHeading
        contacts={results}
        importedIds={importedIds}
        selectedIds={selectedIds}
        isSearching={isSearching}
        onSelectionChange={setSelected}
      />
    </View>
  );

  return (
    <>
      <ScreenList
        data={results}
        scrollResetKey={`${importResults.length}:${typedText}`}
        keyExtractor={(contact) => contact.id}
        renderItem={({ item: contact }) => (
          <ContactRow
            contact={contact}
            isImported={importedIds.has(contact.id)}
            isSelected={selectedIds.has(contact.id)}
            onSelectionChange={setSelected}
          />
        )}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyState
            icon="search-outline"
            title="No contact matches"
            message="Try part of a name or a company."
          />
        }
      />
      <BottomBar>
        <SearchField placeholder={placeholder} value={typedText} onChangeText={handleChangeText} />
        {selectedCount === 0 && latestResult ? (
          <Button variant="secondary" label="Done" onPress={router.back} style={styles.button} />
        ) : (
          <Button
            label={selectedCount === 0 ? 'Import' : `Import ${formatInteger(selectedCount)}`}
            isDisabled={selectedCount === 0}
            onPress={() => setIsConfirming(true)}
            style={styles.button}
          />
        )}
      </BottomBar>
      {isConfirming && (
        <ImportSheet
          contacts={selectedContacts}
          newContactCount={selectedCount}
          onImported={handleImported}
          onClose={() => setIsConfirming(false)}
        />
      )}
      <UnsavedChangesGuard hasChanges={selectedCount > 0} />
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingTop: spacing.md, paddingBottom: spacing.xs },
  button: { paddingHorizontal: spacing.md },
});
