import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { CATEGORY_ID_PROPERTIES, type CategoryKind } from '../../domain/categories/category';
import { formatPersonCount } from '../../domain/formatting';
import { isIncludingNeighbors } from '../../domain/map/mapFilter';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  selectIsMapFiltered,
  selectMapFilter,
  selectMapFilterResult,
  setFilterIncludesNeighbors,
  updateMapFilter,
} from '../../store/mapFilter';
import { CategoryChipSection } from '../categories/CategoryChipSection';
import { AppText } from '../ui/AppText';
import { SwitchRow } from '../ui/SwitchRow';

type Props = {
  /** The kinds that have at least one category. */
  usedKinds: readonly CategoryKind[];
};

export function FilterOptions({ usedKinds }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const filter = useAppSelector(selectMapFilter);
  const { dimmedCount } = useAppSelector(selectMapFilterResult);
  const isFiltered = useAppSelector(selectIsMapFiltered);
  const includesNeighbors = isIncludingNeighbors(filter);

  return (
    <View style={styles.body}>
      {usedKinds.length === 0 && (
        <AppText color={colors.textSecondary}>
          You have no groups or tags yet. Sort people into them to see one company, club or city at
          a time.
        </AppText>
      )}
      {usedKinds.map((kind) => (
        <CategoryChipSection
          key={kind}
          kind={kind}
          showsCounts
          selectedIds={filter[CATEGORY_ID_PROPERTIES[kind]]}
          onChange={(ids) => dispatch(updateMapFilter({ [CATEGORY_ID_PROPERTIES[kind]]: ids }))}
        />
      ))}
      {(usedKinds.length > 0 || isFiltered) && (
        <SwitchRow
          title="Show only links among filtered people"
          subtitle={describeNeighbors(includesNeighbors, dimmedCount)}
          isOn={!includesNeighbors}
          onChange={(isOn) => dispatch(setFilterIncludesNeighbors(!isOn))}
        />
      )}
    </View>
  );
}

function describeNeighbors(includesNeighbors: boolean, dimmedCount: number): string {
  if (!includesNeighbors) return 'Turn off to also see who they know.';
  if (dimmedCount === 0) return 'Anyone else they know shows dimmed.';
  return `Also showing ${formatPersonCount(dimmedCount)} they know, dimmed.`;
}

const styles = StyleSheet.create({
  body: { gap: spacing.sm, paddingTop: spacing.xs },
});
