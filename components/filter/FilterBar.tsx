import { useDeferredValue, useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { formatInteger } from '../../domain/formatting';
import { listFilterShortcuts } from '../../domain/categories/listFilterShortcuts';
import { countFilterCriteria } from '../../domain/map/mapFilter';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { selectCategoriesByKind } from '../../store/categorySelectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectMapFilter, updateMapFilter } from '../../store/mapFilter';
import { Chip } from '../ui/Chip';
import { FilterSheet } from './FilterSheet';
import { FilterShortcutChip } from './FilterShortcutChip';

type Props = {
  /** Reports the height that the filter sheet covers, and 0 once it has closed. */
  onSheetHeightChange(height: number): void;
};

/** Enough chips to fill a phone's width. The others mount in a background render. */
const INITIAL_SHORTCUT_COUNT = 6;

export function FilterBar({ onSheetHeightChange }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const filter = useAppSelector(selectMapFilter);
  const categoriesByKind = useFocusedSelector(selectCategoriesByKind);
  const scrollViewRef = useRef<ScrollView>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const { personSet } = filter;
  const criteriaCount = countFilterCriteria(filter);
  const isActive = criteriaCount > 0;
  const shortcuts = listFilterShortcuts(categoriesByKind, filter);
  const maxShortcutCount = useDeferredValue(Infinity, INITIAL_SHORTCUT_COUNT);
  const categoryCount = categoriesByKind.group.length + categoriesByKind.tag.length;

  // The active chips lead the bar, so its start is brought into view when they change.
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: 0, animated: false });
  }, [filter]);

  return (
    <>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.bar}
        contentContainerStyle={styles.chips}
      >
        <Chip
          icon="options-outline"
          label={isActive ? formatInteger(criteriaCount) : 'Filter'}
          accessibilityLabel={isActive ? `Filter, ${criteriaCount} selected` : 'Filter'}
          isSelected={isActive}
          onPress={() => setIsSheetOpen(true)}
        />
        {personSet && (
          <Chip
            isSelected
            label={personSet.name}
            accessibilityLabel={`Remove filter ${personSet.name}`}
            trailingIcon="close"
            onPress={() => dispatch(updateMapFilter({ personSet: null }))}
          />
        )}
        {shortcuts.slice(0, maxShortcutCount).map(({ category, isSelected }) => (
          <FilterShortcutChip
            key={`${category.kind}-${category.id}`}
            category={category}
            isSelected={isSelected}
          />
        ))}
        {shortcuts.length < categoryCount && (
          <Chip
            label="More"
            accessibilityLabel="More filters"
            trailingIcon="chevron-forward"
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </ScrollView>
      {isSheetOpen && (
        <FilterSheet onHeightChange={onSheetHeightChange} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: 6 },
});
