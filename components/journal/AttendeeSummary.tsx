import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { formatInteger } from '../../domain/formatting';
import { getFirstName } from '../../domain/names';
import { extractSnippet } from '../../domain/search/extractSnippet';
import type { PersonSummary } from '../../domain/types';
import { SnippetText } from '../search/SnippetText';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';

type Props = { people: readonly PersonSummary[]; terms: readonly string[] };

const MAX_SHOWN_COUNT = 3;
const AVATAR_SIZE = 28;

/** One line of avatars and first names. People who match `terms` come first, by their full name. */
export function AttendeeSummary({ people, terms }: Props): ReactNode {
  const matches = people.filter((person) => extractSnippet(person.name, terms, 0) !== null);
  const shownPeople = Array.from(new Set([...matches, ...people])).slice(0, MAX_SHOWN_COUNT);
  const hiddenCount = people.length - shownPeople.length;
  const names = shownPeople
    .map((person) => (matches.includes(person) ? person.name : getFirstName(person.name)))
    .join(', ');
  const snippet = extractSnippet(names, terms, names.length);

  return (
    <View style={styles.row}>
      {shownPeople.map((person, index) => (
        // Index keys let the list recycle these views.
        <Avatar key={index} person={person} size={AVATAR_SIZE} />
      ))}
      <AppText variant="caption" numberOfLines={1} style={styles.names}>
        {snippet ? <SnippetText snippet={snippet} /> : names}
      </AppText>
      {hiddenCount > 0 && <AppText variant="caption">+{formatInteger(hiddenCount)}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  names: { flexShrink: 1, marginLeft: spacing.xs },
});
