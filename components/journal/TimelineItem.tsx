import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../../constants/theme';
import { formatCount, formatShortDate } from '../../domain/formatting';
import type { EntryExcerpt } from '../../domain/recall/extractEntryExcerpt';
import { useToday } from '../../hooks/useToday';
import { AppText } from '../ui/AppText';
import { pickStyles } from '../ui/pickStyles';
import { Touchable } from '../ui/Touchable';
import { openEntry } from './openEntry';

type Props = { excerpt: EntryExcerpt; isLast: boolean };

export function TimelineItem({ excerpt, isLast }: Props): ReactNode {
  const { date, text, otherAttendeeCount } = excerpt;
  const today = useToday();

  return (
    <Touchable
      accessibilityHint="Opens the journal entry"
      onPress={() => openEntry(date)}
      style={styles.item}
    >
      <View style={styles.axis}>
        <View style={styles.marker} />
        {!isLast && <View style={styles.line} />}
      </View>
      <View style={pickStyles(styles, 'content', { separated: !isLast })}>
        <View style={styles.header}>
          <AppText variant="captionStrong" color={colors.accent}>
            {formatShortDate(date, today)}
          </AppText>
          {otherAttendeeCount > 0 && (
            <AppText variant="caption">with {formatCount(otherAttendeeCount, 'other')}</AppText>
          )}
        </View>
        <AppText numberOfLines={4} color={text === null ? colors.textTertiary : undefined}>
          {text ?? 'Nothing written about them.'}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: { minHeight: sizes.touchTarget, flexDirection: 'row', gap: spacing.ms },
  axis: { alignItems: 'center', gap: spacing.xs, paddingTop: spacing.xs },
  marker: {
    width: 9,
    height: 9,
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.accent,
  },
  line: { flex: 1, width: 1, backgroundColor: colors.accentDivider },
  content: { flex: 1, gap: 2 },
  separated: { paddingBottom: spacing.md },
  header: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
