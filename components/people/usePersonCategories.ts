import { sortByName } from '../../domain/collation';
import type { Group, PersonSummary, Tag } from '../../domain/types';
import { useAppSelector } from '../../store/hooks';
import { selectGroupsById, selectTagsById } from '../../store/selectors';

/** Returns the groups and the tags of `person`, each sorted by name. */
export function usePersonCategories(person: PersonSummary): { groups: Group[]; tags: Tag[] } {
  const groupsById = useAppSelector(selectGroupsById);
  const tagsById = useAppSelector(selectTagsById);
  return {
    groups: sortByName(person.groupIds.flatMap((groupId) => groupsById.get(groupId) ?? [])),
    tags: sortByName(person.tagIds.flatMap((tagId) => tagsById.get(tagId) ?? [])),
  };
}
