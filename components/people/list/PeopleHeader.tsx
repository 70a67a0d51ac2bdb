import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../constants/theme';
import { formatInteger, formatPersonCount } from '../../../domain/formatting';
import { findOverduePeople } from '../../../domain/overdue';
import { useDeviceValue } from '../../../hooks/useDeviceValue';
import { useFocusedSelector } from '../../../hooks/useFocusedSelector';
import { useToday } from '../../../hooks/useToday';
import { selectPeople, selectSettings } from '../../../store/selectors';
import { PEOPLE_SORT_ORDER, type PeopleSortOrder } from '../../../store/sortedPeople';
import { Chip } from '../../ui/Chip';
import { ChipList } from '../../ui/ChipList';
import { ScreenTitle } from '../../ui/ScreenTitle';

const SORT_OPTIONS: { order: PeopleSortOrder; label: string }[] = [
  { order: 'name', label: 'Name' },
  { order: 'closeness', label: 'Closeness' },
  { order: 'lastMet', label: 'Last met' },
];

function formatSubtitle(personCount: number, overdueCount: number): string {
  const total = formatPersonCount(personCount);
  return overdueCount === 0 ? total : `${total}, ${formatInteger(overdueCount)} to catch up with`;
}

export function PeopleHeader(): ReactNode {
  const today = useToday();
  const people = useFocusedSelector(selectPeople);
  const { overdueDays } = useFocusedSelector(selectSettings);
  const [sortOrder, setSortOrder] = useDeviceValue(PEOPLE_SORT_ORDER);
  const overdueCount = useMemo(
    () => findOverduePeople(people, overdueDays, today).length,
    [people, overdueDays, today],
  );

  return (
    <View style={styles.header}>
      <ScreenTitle title="People" subtitle={formatSubtitle(people.length, overdueCount)} />
      <ChipList role="radiogroup" aria-label="Sort by" style={styles.sortOptions}>
        {SORT_OPTIONS.map(({ order, label }) => (
          <Chip
            key={order}
            role="radio"
            label={label}
            isSelected={order === sortOrder}
            onPress={() => setSortOrder(order)}
          />
        ))}
      </ChipList>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm },
  sortOptions: { justifyContent: 'center' },
});
