import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { formatEntryDate } from '../../domain/journal/formatEntryDate';
import type { EntrySummary } from '../../domain/journal/journalRows';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Touchable } from '../ui/Touchable';
import { EntryOverview } from './EntryOverview';
import { openEntry } from './openEntry';

type Props = { entry: EntrySummary; terms: readonly string[] };

export function EntryCard({ entry, terms }: Props): ReactNode {
  return (
    <Touchable onPress={() => openEntry(entry.date)} style={styles.touchable}>
      <Card style={styles.card}>
        <View role="img" aria-label={formatEntryDate(entry.date, 'long')} style={styles.date}>
          <AppText variant="title" style={styles.day}>
            {formatEntryDate(entry.date, 'day')}
          </AppText>
          <AppText variant="label" color={colors.textTertiary} style={styles.weekday}>
            {formatEntryDate(entry.date, 'weekday')}
          </AppText>
        </View>
        <View style={styles.overview}>
          <EntryOverview entry={entry} terms={terms} />
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchable: { marginBottom: spacing.sm },
  card: { flexDirection: 'row', gap: spacing.ms, paddingLeft: spacing.ms, paddingVertical: 14 },
  date: { minWidth: 42, alignItems: 'center', marginTop: -spacing.xs },
  day: { paddingRight: 0 },
  weekday: { letterSpacing: 1 },
  overview: { flex: 1, justifyContent: 'center' },
});
