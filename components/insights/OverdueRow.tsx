import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { formatCount } from '../../domain/formatting';
import type { OverduePerson } from '../../domain/overdue';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { ProgressBar } from '../ui/ProgressBar';
import { DisclosureRow } from './DisclosureRow';

type Props = {
  item: OverduePerson;
  /** The value at which the bar is full. */
  maxElapsedDays: number;
  onPress(): void;
};

export function OverdueRow({ item, maxElapsedDays, onPress }: Props): ReactNode {
  const { person, elapsedDays } = item;
  const elapsedText = formatCount(elapsedDays, 'day');
  return (
    <DisclosureRow leading={<Avatar person={person} size={32} />} onPress={onPress}>
      <View style={styles.heading}>
        <AppText variant="bodyStrong" numberOfLines={1} style={styles.name}>
          {person.name}
        </AppText>
        <AppText variant="caption" color={colors.accent} maxFontSizeMultiplier={1.4}>
          {elapsedText}
        </AppText>
      </View>
      {person.lastMetDate === null && <AppText variant="caption">Not met yet</AppText>}
      <View aria-hidden style={styles.bar}>
        <ProgressBar label={elapsedText} progress={elapsedDays / maxElapsedDays} />
      </View>
    </DisclosureRow>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
  bar: { marginTop: 5 },
});
