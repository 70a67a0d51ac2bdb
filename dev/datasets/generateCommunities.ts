import { groupColors } from '../../constants/theme';
import type { Random } from '../../domain/random';
import type { Person, Snapshot } from '../../domain/types';
import { generateGroupName } from './generateNames';
import { generateInteger, generateUuid, pickItem } from './generateValues';

const MIN_COMMUNITY_SIZE = 6;
const MAX_COMMUNITY_SIZE = 44;
const GROUP_MEMBER_SHARE = 0.9;
const SECOND_GROUP_SHARE = 0.06;

/** Partitions `people` into communities, within which most connections fall. */
export function generateCommunities(random: Random, people: readonly Person[]): Person[][] {
  const communities: Person[][] = [];
  for (let start = 0; start < people.length;) {
    const end = start + generateInteger(random, MIN_COMMUNITY_SIZE, MAX_COMMUNITY_SIZE);
    communities.push(people.slice(start, end));
    start = end;
  }
  return communities;
}

/** Gives each community a group with most of its members. A few members join a second group. */
export function generateGroups(
  random: Random,
  communities: readonly Person[][],
): Pick<Snapshot, 'groups' | 'personGroups'> {
  const groups = communities.map((_, index) => ({
    id: generateUuid(random),
    name: generateGroupName(index),
    color: groupColors[index % groupColors.length].color,
  }));
  const personGroups = communities.flatMap((members, index) =>
    members.flatMap((person) => {
      if (random() >= GROUP_MEMBER_SHARE) return [];
      const groupIds = new Set([groups[index].id]);
      if (random() < SECOND_GROUP_SHARE) groupIds.add(pickItem(random, groups).id);
      return Array.from(groupIds, (groupId) => ({ personId: person.id, groupId }));
    }),
  );
  return { groups, personGroups };
}
