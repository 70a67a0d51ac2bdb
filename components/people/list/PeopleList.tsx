import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { spacing } from '../../../constants/theme';
import type { PersonSummary } from '../../../domain/types';
import { PersonRow } from '../../search/PersonRow';
import { PickerEmptyState } from '../../search/PickerEmptyState';
import { usePersonSearch } from '../../search/usePersonSearch';
import { Divider } from '../../ui/Divider';
import { ScreenList } from '../../ui/ScreenList';
import { Section } from '../../ui/Section';
import { PeopleHeader } from './PeopleHeader';

type Props = { people: readonly PersonSummary[]; query: string };

function openPerson(personId: string): void {
  Keyboard.dismiss();
  router.push(`/person/${personId}`);
}

export function PeopleList({ people, query }: Props): ReactNode {
  const search = usePersonSearch(people, query);
  const results = search.isError ? [] : search.results;

  // The keyboard leaves little room, so results get a one-line header.
  const resultsHeader =
    results.length > 0 ? (
      <Section title="Results" count={results.length} style={styles.resultsHeader} />
    ) : null;

  return (
    <ScreenList
      data={results}
      scrollResetKey={search.terms.join(' ')}
      keyExtractor={(person) => person.id}
      renderItem={({ item: person }) => (
        <PersonRow
          person={person}
          searchTerms={search.terms}
          onPress={() => openPerson(person.id)}
        />
      )}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={search.terms.length > 0 ? resultsHeader : <PeopleHeader />}
      ListEmptyComponent={<PickerEmptyState search={search} canCreate={false} />}
    />
  );
}

const styles = StyleSheet.create({
  resultsHeader: { paddingTop: spacing.md, paddingBottom: spacing.xs },
});
