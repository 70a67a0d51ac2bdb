import { MAX_UNIQUE_NAME_LENGTH } from '../../constants/limits';
import { groupColors } from '../../constants/theme';
import { indexById } from '../collections';
import { formatTagName } from '../formatting';
import { normalizeSearchText } from '../search/normalizeSearchText';
import type { Group, PersonSummary, Tag } from '../types';
import { createNameSchema } from '../validation';

export const CATEGORY_KINDS = ['group', 'tag'] as const;
export type CategoryKind = (typeof CATEGORY_KINDS)[number];

export type CategoryKey = { kind: CategoryKind; id: string };

/** A group or a tag. Only a group has a color. */
export type Category = CategoryKey & { name: string; color?: string; members: PersonSummary[] };

/** The property of a person or a map filter that lists the ids of each kind. */
export const CATEGORY_ID_PROPERTIES = { group: 'groupIds', tag: 'tagIds' } as const;

export const categoryNameSchema = createNameSchema(MAX_UNIQUE_NAME_LENGTH);

/** Joins `rows` with their members, keeping the order of `rows`. */
export function buildCategories(
  kind: CategoryKind,
  rows: readonly (Group | Tag)[],
  people: readonly PersonSummary[],
): Category[] {
  const categories = rows.map((row): Category => ({ ...row, kind, members: [] }));
  const categoriesById = indexById(categories);
  const idProperty = CATEGORY_ID_PROPERTIES[kind];
  people.forEach((person) => {
    person[idProperty].forEach((id) => categoriesById.get(id)?.members.push(person));
  });
  return categories;
}

/** Returns the `limit` largest categories and those in `requiredIds`, the largest first. */
export function pickLargestCategories(
  categories: readonly Category[],
  limit: number,
  requiredIds: readonly string[],
): Category[] {
  return [...categories]
    .sort((first, second) => second.members.length - first.members.length)
    .filter((category, rank) => rank < limit || requiredIds.includes(category.id));
}

/** Returns the categories whose name contains `query`, ignoring case and accents. */
export function searchCategories(categories: readonly Category[], query: string): Category[] {
  const searchText = normalizeSearchText(query.trim());
  return categories.filter(({ name }) => normalizeSearchText(name).includes(searchText));
}

/** Returns the first palette color among those that the fewest groups use. */
export function pickGroupColor(groups: readonly { color: string }[]): string {
  const useCounts = groupColors.map(
    ({ color }) => groups.filter((group) => group.color === color).length,
  );
  return groupColors[useCounts.indexOf(Math.min(...useCounts))].color;
}

export function formatCategoryName({ kind, name }: Category): string {
  return kind === 'tag' ? formatTagName(name) : name;
}

/** Removes a "#" typed before a tag's name, since `formatCategoryName` adds one. */
export function parseCategoryName(kind: CategoryKind, text: string): string {
  return kind === 'tag' ? text.replace(/^#\s*(?=\S)/, '') : text;
}
