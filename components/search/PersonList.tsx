import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { PersonSummary } from '../../domain/types';
import { Divider } from '../ui/Divider';
import { ScreenList } from '../ui/ScreenList';
import { Section } from '../ui/Section';
import { PersonRow } from './PersonRow';
import { PickerEmptyState } from './PickerEmptyState';
import type { PersonSearch } from './usePersonSearch';

type Props = {
  search: PersonSearch;
  /** Shown without a query. Results get a one-line heading, as the keyboard leaves little room. */
  header: ReactElement;
  canCreate?: boolean;
  /** Makes the rows checkboxes. */
  selectedIds?: ReadonlySet<string>;
  getResultsAction?(results: readonly PersonSummary[]): ComponentProps<typeof Section>['action'];
  onPersonPress(personId: string): unknown;
};

export function PersonList({
  search,
  header,
  canCreate = false,
  selectedIds,
  getResultsAction,
  onPersonPress,
}: Props): ReactNode {
  const results = search.isError ? [] : search.results;
  const listHeader = (
    <View style={styles.header}>
      {search.terms.length > 0 ? (
        <Section title="Results" count={results.length} action={getResultsAction?.(results)} />
      ) : (
        header
      )}
    </View>
  );

  return (
    <ScreenList
      data={results}
      scrollResetKey={search.terms.join(' ')}
      keyExtractor={(person) => person.id}
      renderItem={({ item: person }) => (
        <PersonRow
          person={person}
          searchTerms={search.terms}
          isSelected={selectedIds?.has(person.id)}
          onPress={onPersonPress}
        />
      )}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={results.length > 0 ? listHeader : null}
      ListEmptyComponent={<PickerEmptyState search={search} canCreate={canCreate} />}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.md, paddingBottom: spacing.xs },
});
