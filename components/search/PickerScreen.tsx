import { useState, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_PERSON_NAME_LENGTH } from '../../constants/limits';
import { spacing } from '../../constants/theme';
import { createNameSchema } from '../../domain/validation';
import { useCreatePersonMutation } from '../../store/personApi';
import { BottomBar } from '../ui/BottomBar';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { describeWriteError } from '../ui/describeWriteError';
import { InlineError } from '../ui/InlineError';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SearchField } from '../ui/SearchField';
import { Section } from '../ui/Section';
import { CreatePersonRow } from './CreatePersonRow';
import { PersonList } from './PersonList';
import { usePersonSearch } from './usePersonSearch';
import type { PickerCandidates } from './usePickerCandidates';

type Props = Omit<ComponentProps<typeof PersonList>, 'search' | 'header'> & {
  title: string;
  candidates: PickerCandidates;
  /** Shown above the list until a query is typed. */
  notice?: ReactNode;
  placeholder?: string;
  autoFocus?: boolean;
  writeError: unknown;
  /** The button beside the search field. */
  confirmAction?: { label: string; hasChanges: boolean; onPress(): unknown };
  onPersonCreated(personId: string): unknown;
  onClose(): void;
};

const nameSchema = createNameSchema(MAX_PERSON_NAME_LENGTH);

/** The searchable list that both pickers show inside their `Overlay`. */
export function PickerScreen({
  title,
  candidates: { people, listTitle },
  canCreate = false,
  notice,
  placeholder,
  autoFocus,
  writeError,
  confirmAction,
  onPersonCreated,
  onClose,
  ...listProps
}: Props): ReactNode {
  const [query, setQuery] = useState('');
  const [createPerson, { error: creationError }] = useCreatePersonMutation();
  const search = usePersonSearch(people, query);
  const newName = query.trim();
  const canCreateFromQuery = canCreate && nameSchema.isValidSync(newName);

  async function handleCreate(): Promise<void> {
    const { data: personId } = await createPerson(nameSchema.cast(newName));
    if (personId === undefined) return;
    setQuery('');
    await onPersonCreated(personId);
  }

  return (
    <Screen>
      <ScreenHeader title={title} dismissKind="close" onDismiss={onClose} />
      <PersonList
        search={search}
        header={
          <View style={styles.header}>
            {notice}
            <Section title={listTitle} />
          </View>
        }
        canCreate={canCreate}
        {...listProps}
      />
      <BottomBar>
        <View style={styles.footer}>
          <InlineError message={describeWriteError(writeError ?? creationError)} />
          {canCreateFromQuery && <CreatePersonRow name={newName} onPress={handleCreate} />}
          <ButtonRow>
            <SearchField
              placeholder={placeholder ?? (canCreate ? 'Search or add' : 'Search people')}
              autoFocus={autoFocus || (canCreate && people.length === 0)}
              value={query}
              onChangeText={setQuery}
            />
            {confirmAction && (
              <Button
                label={confirmAction.label}
                // Enabled, it would appear to submit the typed name, and discard it.
                isDisabled={canCreateFromQuery && !confirmAction.hasChanges}
                onPress={confirmAction.onPress}
                style={styles.confirmButton}
              />
            )}
          </ButtonRow>
        </View>
      </BottomBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  footer: { flex: 1, gap: spacing.xs },
  confirmButton: { paddingHorizontal: spacing.md },
});
