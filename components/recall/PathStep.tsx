import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '../../constants/theme';
import type { ConnectionSentence } from '../../domain/connections/connectionSentence';
import type { PersonSummary } from '../../domain/types';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { Touchable } from '../ui/Touchable';
import { useMapFocusActions } from './useMapFocusActions';

type Props = { sentence: ConnectionSentence<PersonSummary> };

/** One connection of a path, read in its label's direction. Pressing a person focuses them. */
export function PathStep({ sentence }: Props): ReactNode {
  return (
    <View testID="path-step" style={styles.step}>
      <StepPerson person={sentence.subject} name={sentence.subjectName} />
      <AppText color={colors.accent} style={styles.text}>
        {sentence.predicate}
      </AppText>
      <StepPerson person={sentence.object} name={sentence.objectName} />
    </View>
  );
}

function StepPerson({ person, name }: { person: PersonSummary; name: string }): ReactNode {
  const { focusPerson } = useMapFocusActions();
  return (
    <Touchable
      aria-label={person.name}
      onPress={() => focusPerson(person.id)}
      style={styles.person}
    >
      <Avatar person={person} size={28} />
      <AppText numberOfLines={1} style={styles.text}>
        {name}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  step: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingVertical: 3,
  },
  person: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  text: { flexShrink: 1 },
});
