import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import {
  pickLargestCategories,
  type Category,
  type CategoryKind,
} from '../../domain/categories/category';
import { toggleValue } from '../../domain/collections';
import { formatInteger } from '../../domain/formatting';
import { useLatestCallback } from '../../hooks/useLatestCallback';
import { selectCategoriesByKind } from '../../store/categorySelectors';
import { useAppSelector } from '../../store/hooks';
import { Chip } from '../ui/Chip';
import { ChipList } from '../ui/ChipList';
import { Section } from '../ui/Section';
import { CategoryChip } from './CategoryChip';
import { CategoryPicker } from './CategoryPicker';
import { CATEGORY_TEXT } from './categoryText';

export type CategorySelectionProps = {
  selectedIds: readonly string[];
  onChange(selectedIds: string[]): unknown;
};

type Props = CategorySelectionProps & {
  kind: CategoryKind;
  showsCounts?: boolean;
  /** Further chips, at the end of the list. */
  children?: ReactNode;
};

const LARGEST_CATEGORY_COUNT = 8;

/** Chips for the largest and the selected categories of `kind`. A picker offers the rest. */
export function CategoryChipSection({
  kind,
  selectedIds,
  onChange,
  showsCounts,
  children,
}: Props): ReactNode {
  const categories = useAppSelector(selectCategoriesByKind)[kind];
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  // A deselected chip stays, so that no other chip moves under the finger.
  const [pressedIds, setPressedIds] = useState<string[]>([]);
  const visibleCategories = pickLargestCategories(categories, LARGEST_CATEGORY_COUNT, [
    ...selectedIds,
    ...pressedIds,
  ]);
  const { title, plural } = CATEGORY_TEXT[kind];

  function handleToggle(categoryId: string): void {
    onChange(toggleValue(selectedIds, categoryId));
  }

  // With a constant handler, only the chip that changed is rendered again.
  const handleChipPress = useLatestCallback(({ id }: Category) => {
    setPressedIds([...pressedIds, id]);
    handleToggle(id);
  });

  return (
    <Section title={title} style={styles.section}>
      <ChipList>
        {visibleCategories.map((category) => (
          <CategoryChip
            key={category.id}
            category={category}
            showsCount={showsCounts}
            isSelected={selectedIds.includes(category.id)}
            onPress={handleChipPress}
          />
        ))}
        {visibleCategories.length < categories.length && (
          <Chip
            icon="search-outline"
            label={`All ${formatInteger(categories.length)} ${plural}`}
            onPress={() => setIsPickerOpen(true)}
          />
        )}
        {children}
      </ChipList>
      {isPickerOpen && (
        <CategoryPicker
          kind={kind}
          selectedIds={selectedIds}
          onToggle={handleToggle}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
});
