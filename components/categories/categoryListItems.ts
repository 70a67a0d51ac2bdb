import {
  CATEGORY_KINDS,
  searchCategories,
  type Category,
  type CategoryKind,
} from '../../domain/categories/category';

export type CategoryListItem = { key: string } & (
  | { type: 'header'; kind: CategoryKind; rowCount: number }
  | { type: 'row'; category: Category; isFirst: boolean; isLast: boolean }
);

/** Flattens both kinds into one list. While searching, a kind without matches is left out. */
export function buildCategoryListItems(
  categoriesByKind: Record<CategoryKind, Category[]>,
  query: string,
): CategoryListItem[] {
  return CATEGORY_KINDS.flatMap((kind): CategoryListItem[] => {
    const categories = searchCategories(categoriesByKind[kind], query);
    if (categories.length === 0 && query !== '') return [];

    const rows = categories.map((category, index): CategoryListItem => ({
      key: `${kind}-${category.id}`,
      type: 'row',
      category,
      isFirst: index === 0,
      isLast: index === categories.length - 1,
    }));
    return [{ key: kind, type: 'header', kind, rowCount: rows.length }, ...rows];
  });
}
