import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import type { RowCounts } from '../../domain/backup/rowCounts';
import { formatInteger } from '../../domain/formatting';
import { AppText } from '../ui/AppText';
import { RowGroup } from '../ui/RowGroup';

type Props = { currentCounts?: RowCounts; backupCounts: RowCounts };

const ROWS: { table: keyof RowCounts; label: string }[] = [
  { table: 'people', label: 'People' },
  { table: 'connections', label: 'Connections' },
  { table: 'entries', label: 'Journal entries' },
];

/** Beyond this scale, three columns do not fit on a narrow phone. */
const MAX_FONT_SCALE = 1.2;

export function RowCountTable({ currentCounts, backupCounts }: Props): ReactNode {
  const columns = [
    ...(currentCounts ? [{ heading: 'Now', counts: currentCounts }] : []),
    { heading: 'Backup', counts: backupCounts },
  ];

  function describeCounts(table: keyof RowCounts): string {
    return columns.map(({ heading, counts }) => `${heading} ${counts[table]}`).join(', ');
  }

  return (
    <RowGroup role="list" style={styles.table}>
      <View aria-hidden style={styles.row}>
        {columns.map(({ heading }) => (
          <AppText
            key={heading}
            variant="label"
            align="right"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.count}
          >
            {heading}
          </AppText>
        ))}
      </View>
      {ROWS.map(({ table, label }) => (
        <View
          key={table}
          accessible
          role="listitem"
          aria-label={`${label}: ${describeCounts(table)}`}
          style={styles.row}
        >
          <AppText
            color={colors.textSecondary}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.label}
          >
            {label}
          </AppText>
          {columns.map(({ heading, counts }) => (
            <AppText
              key={heading}
              align="right"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={styles.count}
            >
              {formatInteger(counts[table])}
            </AppText>
          ))}
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  table: { backgroundColor: colors.background },
  row: { flexDirection: 'row', justifyContent: 'flex-end', paddingVertical: spacing.sm + 2 },
  label: { flex: 1 },
  count: { width: 68 },
});
