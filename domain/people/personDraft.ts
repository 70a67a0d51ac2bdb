import type { PersonFormValues } from './personForm';

type PersonFormContent = PersonFormValues & { notes: string };

/** Holds only the changed inputs, so restoring it keeps what has since been changed elsewhere. */
export type PersonDraft = Partial<PersonFormContent>;

/** Returns the device value key of a draft. `personId` is null for a new person. */
export function getPersonDraftKey(personId: string | null): string {
  return `personDraft:${personId ?? 'new'}`;
}

/** The order of a list of ids has no meaning. */
function serializeValue(value: unknown): string {
  if (typeof value === 'string') return value;
  return JSON.stringify(Array.isArray(value) ? [...value].sort() : value);
}

/** Returns the properties of `current` that differ from `saved`, or null if there are none. */
export function findChanges<Values extends PersonDraft>(
  saved: Values,
  current: Values,
): PersonDraft | null {
  const changedEntries = Object.entries(current).filter(
    ([key, value]) => serializeValue(value) !== serializeValue(saved[key as keyof Values]),
  );
  return changedEntries.length > 0 ? Object.fromEntries(changedEntries) : null;
}

type IdLookup = { has(id: string): boolean };

/** Returns `draft` without the groups and tags that were deleted after it was stored. */
export function removeDeletedCategories(
  draft: PersonDraft,
  groups: IdLookup,
  tags: IdLookup,
): PersonDraft {
  return {
    ...draft,
    ...(draft.groupIds && { groupIds: draft.groupIds.filter((id) => groups.has(id)) }),
    ...(draft.tagIds && { tagIds: draft.tagIds.filter((id) => tags.has(id)) }),
  };
}
