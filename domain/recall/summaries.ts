import { getConnectionSentence } from '../connections/connectionSentence';
import { formatNameList } from '../formatNameList';
import { capitalizeFirstLetter, formatCount } from '../formatting';
import type { Neighbor } from '../graph/listNeighbors';
import { getFirstName } from '../names';
import type { PersonSummary } from '../types';

const MAX_LISTED_LABEL_COUNT = 6;

function describeLabeledConnection(person: PersonSummary, neighbor: Neighbor): string {
  const sentence = getConnectionSentence(neighbor.connection, person, neighbor.person);
  const { name } = neighbor.person;
  if (sentence.subject !== person) return `${name} ${sentence.predicate} ${sentence.objectName}`;
  return `${capitalizeFirstLetter(sentence.predicate)}${sentence.isDirected ? '' : ':'} ${name}`;
}

/** Returns the labeled connections of `person` or, if there are none, whom they know. */
export function summarizeConnections(
  person: PersonSummary,
  neighbors: readonly Neighbor[],
): string {
  if (neighbors.length === 0) return 'Not connected to anyone yet';
  const labeledNeighbors = neighbors.filter(({ connection }) => connection.label);
  if (labeledNeighbors.length === 0) {
    return `Knows ${formatNameList(neighbors.map((neighbor) => neighbor.person.name))}`;
  }
  return labeledNeighbors
    .slice(0, MAX_LISTED_LABEL_COUNT)
    .map((neighbor) => describeLabeledConnection(person, neighbor))
    .join(' · ');
}

/** Returns "3 steps, through Priya and Sam". `people` includes both ends of the path. */
export function summarizePath(people: readonly PersonSummary[]): string {
  const innerNames = people.slice(1, -1).map((person) => getFirstName(person.name));
  if (innerNames.length === 0) return 'Directly connected';
  return `${formatCount(people.length - 1, 'step')}, through ${formatNameList(innerNames)}`;
}
