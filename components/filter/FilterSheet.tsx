import { router } from 'expo-router';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { CATEGORY_ID_PROPERTIES, CATEGORY_KINDS } from '../../domain/categories/category';
import { formatPersonCount } from '../../domain/formatting';
import { countFilterCriteria, isIncludingNeighbors } from '../../domain/map/mapFilter';
import { selectCategoriesByKind } from '../../store/categorySelectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  clearMapFilter,
  selectMapFilter,
  selectMapFilterResult,
  setFilterIncludesNeighbors,
  updateMapFilter,
} from '../../store/mapFilter';
import { CategoryChipSection } from '../categories/CategoryChipSection';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { SwitchRow } from '../ui/SwitchRow';

type Props = { onHeightChange(height: number): void; onClose(): void };

/** Leaves part of the map in view, since each change applies at once. */
const MAX_HEIGHT_RATIO = 0.62;

export function FilterSheet({ onHeightChange, onClose }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const filter = useAppSelector(selectMapFilter);
  const { matchedCount, dimmedCount } = useAppSelector(selectMapFilterResult);
  const categoriesByKind = useAppSelector(selectCategoriesByKind);
  const usedKinds = CATEGORY_KINDS.filter((kind) => categoriesByKind[kind].length > 0);
  const isActive = countFilterCriteria(filter) > 0;
  const includesNeighbors = isIncludingNeighbors(filter);

  // The sheet also unmounts without `onClose`, when a focus replaces the filter bar.
  const handleUnmount = useEffectEvent(() => onHeightChange(0));
  useEffect(() => () => handleUnmount(), []);

  function handleOpenManager(): void {
    onClose();
    router.navigate('/categories');
  }

  return (
    <Sheet
      title="Show on the map"
      isBackdropDimmed={false}
      maxHeightRatio={MAX_HEIGHT_RATIO}
      onHeightChange={onHeightChange}
      onClose={onClose}
      headerAction={
        isActive && (
          <Button
            variant="plain"
            label="Clear"
            onPress={() => dispatch(clearMapFilter())}
            style={styles.clearButton}
          />
        )
      }
      actions={
        usedKinds.length === 0 ? (
          <Button label="Add groups and tags" onPress={handleOpenManager} />
        ) : (
          <Button label={`Show ${formatPersonCount(matchedCount)}`} onPress={onClose} />
        )
      }
    >
      <View style={styles.body}>
        {usedKinds.length === 0 && (
          <AppText color={colors.textSecondary}>
            You have no groups or tags yet. Sort people into them to see one company, club or city
            at a time.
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
        {(usedKinds.length > 0 || isActive) && (
          <SwitchRow
            title="Show only links among filtered people"
            subtitle={describeNeighbors(includesNeighbors, dimmedCount)}
            isOn={!includesNeighbors}
            onChange={(isOn) => dispatch(setFilterIncludesNeighbors(!isOn))}
          />
        )}
      </View>
    </Sheet>
  );
}

function describeNeighbors(includesNeighbors: boolean, dimmedCount: number): string {
  if (!includesNeighbors) return 'Turn off to also see who they know.';
  if (dimmedCount === 0) return 'Anyone else they know shows dimmed.';
  return `Also showing ${formatPersonCount(dimmedCount)} they know, dimmed.`;
}

const styles = StyleSheet.create({
  body: { gap: spacing.sm, paddingTop: spacing.xs },
  // The touch target overhangs the header, so the sheet keeps its height when the button appears.
  clearButton: { marginVertical: -spacing.sm, marginRight: -spacing.ms },
});
