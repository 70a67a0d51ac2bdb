import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors } from '../../constants/theme';
import { countDaysSince } from '../../domain/dates';
import { formatDaysAgo, formatLastMet } from '../../domain/formatting';
import { findOverduePeople } from '../../domain/overdue';
import type { PersonSummary } from '../../domain/types';
import { useToday } from '../../hooks/useToday';
import { useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/selectors';
import { AppText } from '../ui/AppText';

type Props = { person: PersonSummary };

/** Shows when `person` was last met, in the accent color if they are overdue. */
export function LastMetLabel({ person }: Props): ReactNode {
  const today = useToday();
  const { overdueDays } = useAppSelector(selectSettings);
  const isOverdue = findOverduePeople([person], overdueDays, today).length > 0;
  return (
    <AppText
      variant="caption"
      align="right"
      color={isOverdue ? colors.accent : undefined}
      maxFontSizeMultiplier={1.4}
      style={styles.label}
    >
      {person.lastMetDate === null
        ? formatLastMet(null, today)
        : `last met\n${formatDaysAgo(countDaysSince(person.lastMetDate, today))}`}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { maxWidth: '36%' },
});
