import type { MapFilter } from '../map/mapFilter';
import {
  CATEGORY_ID_PROPERTIES,
  CATEGORY_KINDS,
  pickLargestCategories,
  type Category,
  type CategoryKind,
} from './category';

type FilterShortcut = { category: Category; isSelected: boolean };

const SHORTCUT_COUNT_PER_KIND = 10;

/** Returns the selected categories, followed by the largest unselected ones of each kind. */
export function listFilterShortcuts(
  categoriesByKind: Record<CategoryKind, readonly Category[]>,
  filter: MapFilter,
): FilterShortcut[] {
  const shortcuts = CATEGORY_KINDS.flatMap((kind) => {
    const selectedIds = filter[CATEGORY_ID_PROPERTIES[kind]];
    return pickLargestCategories(categoriesByKind[kind], SHORTCUT_COUNT_PER_KIND, selectedIds).map(
      (category) => ({ category, isSelected: selectedIds.includes(category.id) }),
    );
  });
  return [
    ...shortcuts.filter(({ isSelected }) => isSelected),
    ...shortcuts.filter(({ isSelected }) => !isSelected),
  ];
}
