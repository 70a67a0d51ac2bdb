import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_PERSON_NAME_LENGTH } from '../../constants/limits';
import { spacing } from '../../constants/theme';
import { getNameKey } from '../../domain/names';
import type { PersonSummary } from '../../domain/types';
import { createNameSchema } from '../../domain/validation';
import { useCreatePersonMutation } from '../../store/personApi';
import { BottomBar } from '../ui/BottomBar';
import { ButtonRow } from '../ui/ButtonRow';
import { describeWriteError } from '../ui/describeWriteError';
import { Divider } from '../ui/Divider';
import { InlineError } from '../ui/InlineError';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { ScreenList } from '../ui/ScreenList';
import { SearchField } from '../ui/SearchField';
import { Section } from '../ui/Section';
import { CreatePersonRow } from './CreatePersonRow';
import { PersonRow } from './PersonRow';
import { PickerEmptyState } from './PickerEmptyState';
import { usePersonSearch } from './usePersonSearch';
import type { PickerCandidates } from './usePickerCandidates';

export type ListAction = { label: string; onPress(): void };

type Props = {
  title: string;
  candidates: PickerCandidates;
  /** Makes the rows checkboxes. */
  selectedIds?: ReadonlySet<string>;
  canCreate?: boolean;
  placeholder?: string;
  autoFocus?: boolean;
  writeError: unknown;
  /** Shown beside the search field. */
  confirmButton?: ReactNode;
  /** Returns the action shown above the results of a query. */
  getResultsAction?(results: readonly PersonSummary[]): ListAction;
  onPersonPress(personId: string): unknown;
  onPersonCreated(personId: string): unknown;
  onClose(): void;
};

const nameSchema = createNameSchema(MAX_PERSON_NAME_LENGTH);

/** The searchable list that both pickers show inside their `Overlay`. */
export function PickerScreen({
  title,
  candidates: { people, listTitle },
  selectedIds,
  canCreate = false,
  placeholder = canCreate ? 'Search or add' : 'Search people',
  autoFocus,
  writeError,
  confirmButton,
  getResultsAction,
  onPersonPress,
  onPersonCreated,
  onClose,
}: Props): ReactNode {
  const [query, setQuery] = useState('');
  const [createPerson, creation] = useCreatePersonMutation();
  const search = usePersonSearch(people, query);
  const results = search.isError ? [] : search.results;
  const newName = query.trim();

  async function handleCreate(): Promise<void> {
    const { data: personId } = await createPerson(nameSchema.cast(newName));
    if (personId === undefined) return;
    setQuery('');
    await onPersonCreated(personId);
  }

  const creationRow = canCreate && nameSchema.isValidSync(newName) && (
    <CreatePersonRow
      name={newName}
      isNameInUse={results.length > 0 && getNameKey(results[0].name) === getNameKey(newName)}
      onPress={handleCreate}
    />
  );
  const heading =
    search.terms.length > 0
      ? { title: 'Results', count: results.length, action: getResultsAction?.(results) }
      : { title: listTitle };

  return (
    <Screen>
      <ScreenHeader title={title} dismissKind="close" onDismiss={onClose} />
      <ScreenList
        data={results}
        scrollResetKey={search.terms.join(' ')}
        keyExtractor={(person) => person.id}
        renderItem={({ item: person }) => (
          <PersonRow
            person={person}
            searchTerms={search.terms}
            isSelected={selectedIds?.has(person.id)}
            onPress={() => onPersonPress(person.id)}
          />
        )}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={
          results.length > 0 ? <Section {...heading} style={styles.heading} /> : null
        }
        ListEmptyComponent={<PickerEmptyState search={search} canCreate={canCreate} />}
      />
      <BottomBar>
        <View style={styles.footer}>
          <InlineError message={describeWriteError(writeError ?? creation.error)} />
          {creationRow}
          <ButtonRow>
            <SearchField
              placeholder={placeholder}
              autoFocus={autoFocus}
              value={query}
              onChangeText={setQuery}
            />
            {confirmButton}
          </ButtonRow>
        </View>
      </BottomBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.md, paddingBottom: spacing.xs },
  footer: { flex: 1, gap: spacing.xs },
});
