import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { closenessStyles, spacing } from '../../../constants/theme';
import { formatLastMet } from '../../../domain/formatting';
import type { PersonSummary } from '../../../domain/types';
import { useToday } from '../../../hooks/useToday';
import { AppText } from '../../ui/AppText';
import { Avatar } from '../../ui/Avatar';
import { CategoryBadges } from './CategoryBadges';

type Props = { person: PersonSummary };

const MAX_DISPLAY_LENGTH = 14;
const MAX_TITLE_LENGTH = 40;

function getNameVariant(name: string): 'display' | 'title' | 'heading' {
  if (name.length <= MAX_DISPLAY_LENGTH) return 'display';
  return name.length <= MAX_TITLE_LENGTH ? 'title' : 'heading';
}

export function PersonHeader({ person }: Props): ReactNode {
  // Non-breaking spaces make the phrase wrap as a whole.
  const lastMet = formatLastMet(person.lastMetDate, useToday()).replaceAll(' ', '\u00a0');
  return (
    <View style={styles.header}>
      <View style={styles.identity}>
        <Avatar person={person} size={64} />
        <View style={styles.text}>
          <AppText variant={getNameVariant(person.name)} role="heading">
            {person.name}
          </AppText>
          <AppText variant="subtitle">
            {`${closenessStyles[person.closeness].label} · ${lastMet}`}
          </AppText>
        </View>
      </View>
      <CategoryBadges person={person} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, marginBottom: -spacing.sm },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
