import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, shadows, sizes, spacing } from '../../constants/theme';
import { formatEntryDate } from '../../domain/journal/formatEntryDate';
import type { EntrySummary } from '../../domain/journal/journalRows';
import type { LocalDate } from '../../domain/types';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { EntryOverview } from './EntryOverview';
import { openEntry } from './openEntry';

type Props = { today: LocalDate; entry: EntrySummary | undefined };

export function TodayCard({ today, entry }: Props): ReactNode {
  return (
    <Touchable onPress={() => openEntry(today)}>
      <Card isAccented style={styles.card}>
        <View style={styles.row}>
          <View style={styles.text}>
            <AppText variant="label">Today</AppText>
            <AppText variant="heading">{formatEntryDate(today, 'long')}</AppText>
            {!entry && <AppText variant="caption">Nothing written yet. Who did you meet?</AppText>}
          </View>
          <View style={styles.iconBadge}>
            <Icon name="create-outline" color={colors.onAccent} />
          </View>
        </View>
        {entry && <EntryOverview entry={entry} terms={[]} />}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingHorizontal: 20 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1, gap: 2 },
  iconBadge: {
    width: sizes.control,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
    boxShadow: shadows.accentGlow,
  },
});
