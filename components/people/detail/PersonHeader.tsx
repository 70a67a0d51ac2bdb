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

/** A longer name is set in smaller type. */
const MAX_DISPLAY_NAME_LENGTH = 14;

export function PersonHeader({ person }: Props): ReactNode {
  const today = useToday();
  const nameVariant = person.name.length > MAX_DISPLAY_NAME_LENGTH ? 'title' : 'display';
  return (
    <View style={styles.header}>
      <View style={styles.identity}>
        <Avatar person={person} size={64} />
        <View style={styles.text}>
          <AppText variant={nameVariant} role="heading">
            {person.name}
          </AppText>
          <AppText variant="subtitle">
            {`${closenessStyles[person.closeness].label} · ${formatLastMet(person.lastMetDate, today)}`}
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
