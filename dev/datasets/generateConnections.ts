import type { Random } from '../../domain/random';
import type { Connection, Person } from '../../domain/types';
import { generateUuid, pickItem, pickSkewedItem } from './generateValues';

const ISOLATED_SHARE = 0.03;
const LEAF_SHARE = 0.06;
const INTER_COMMUNITY_SHARE = 0.08;
const LABELED_SHARE = 0.3;
const MAX_ATTEMPTS_PER_CONNECTION = 100;

const UNDIRECTED_LABELS = ['colleague', 'friend', 'sibling', 'partner', 'neighbor', 'classmate'];
const DIRECTED_LABELS = ['introduced by', 'client of', 'reports to', 'mentor of'];
const LABELS = [...UNDIRECTED_LABELS, ...DIRECTED_LABELS];

function generateConnection(random: Random, source: Person, target: Person): Connection {
  const label = random() < LABELED_SHARE ? pickItem(random, LABELS) : null;
  const [personAId, personBId] = [source.id, target.id].sort();
  return {
    id: generateUuid(random),
    personAId,
    personBId,
    label,
    labelSourcePersonId: label !== null && DIRECTED_LABELS.includes(label) ? source.id : null,
    createdAt: source.createdAt > target.createdAt ? source.createdAt : target.createdAt,
  };
}

/** Generates a planted partition graph with hubs, a few leaves and a few isolated people. */
export function generateConnections(
  random: Random,
  communities: readonly Person[][],
  connectionCount: number,
): Connection[] {
  const connectionsByPair = new Map<string, Connection>();
  const addConnection = (source: Person, target: Person): void => {
    if (source === target || connectionsByPair.size === connectionCount) return;
    const connection = generateConnection(random, source, target);
    connectionsByPair.set(connection.personAId + connection.personBId, connection);
  };

  const cores = communities.map(([hub, ...members]) => {
    const core = [hub];
    members.forEach((person) => {
      const sample = random();
      if (sample >= ISOLATED_SHARE) addConnection(person, pickSkewedItem(random, core));
      if (sample >= ISOLATED_SHARE + LEAF_SHARE) core.push(person);
    });
    return core;
  });

  const sources = cores.flatMap((core) => core.map((person) => ({ person, core })));
  for (let attempt = 0; connectionsByPair.size < connectionCount; attempt++) {
    if (sources.length < 2 || attempt > connectionCount * MAX_ATTEMPTS_PER_CONNECTION) {
      throw new RangeError(
        `connectionCount ${connectionCount} is too high for ${sources.length} connectable people`,
      );
    }
    const { person, core } = pickItem(random, sources);
    const targetCore = random() < INTER_COMMUNITY_SHARE ? pickItem(random, cores) : core;
    addConnection(person, pickSkewedItem(random, targetCore));
  }
  return Array.from(connectionsByPair.values());
}
