import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import type { EntrySummary } from '../../domain/journal/journalRows';
import { getFirstName } from '../../domain/names';
import { extractSnippet } from '../../domain/search/extractSnippet';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { selectPeopleById } from '../../store/selectors';
import { SnippetText } from '../search/SnippetText';
import { AppText } from '../ui/AppText';
import { AttendeeSummary } from './AttendeeSummary';

type Props = { entry: EntrySummary; terms: readonly string[] };

const SNIPPET_CONTEXT_LENGTH = 24;

/** Two lines of an entry and the people met, with the matches of `terms` highlighted. */
export function EntryOverview({ entry: { preview, personIds }, terms }: Props): ReactNode {
  const peopleById = useFocusedSelector(selectPeopleById);
  const people = personIds.flatMap((personId) => peopleById.get(personId) ?? []);
  const notePerson = people.find((person) => person.id === preview?.personId);
  const snippet = preview && extractSnippet(preview.text, terms, SNIPPET_CONTEXT_LENGTH);

  return (
    <View style={styles.overview}>
      {preview === null ? (
        <AppText color={colors.textTertiary}>Nothing written yet.</AppText>
      ) : (
        <AppText numberOfLines={2}>
          {notePerson && (
            <AppText color={colors.textTertiary}>{getFirstName(notePerson.name)}: </AppText>
          )}
          {snippet ? <SnippetText snippet={snippet} /> : preview.text.replace(/\s+/g, ' ').trim()}
        </AppText>
      )}
      {people.length > 0 && <AttendeeSummary people={people} terms={terms} />}
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: spacing.sm },
});
