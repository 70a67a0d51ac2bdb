import { getConnectionSentence } from '../../domain/connections/connectionSentence';
import type { Neighbor } from '../../domain/graph/listNeighbors';
import { getFirstName } from '../../domain/names';
import type { RadialLayout } from '../../domain/recall/computeRadialLayout';
import type { PersonSummary, Point } from '../../domain/types';
import type { DrawingLink, DrawingNode } from '../map/GraphDrawing';

/** `nodes[0]` is the person in the center. */
type RadialDrawing = { nodes: DrawingNode[]; links: DrawingLink[]; unnamedNodes: DrawingNode[] };

function createNode({ id, closeness }: PersonSummary, name: string, point: Point): DrawingNode {
  return { id, name, closeness, emphasis: 'normal', ...point };
}

function getLabelLength({ connection }: Neighbor): number {
  return connection.label?.length ?? 0;
}

export function buildRadialDrawing(
  person: PersonSummary,
  neighbors: readonly Neighbor[],
  { center, namedPoints, unnamedPoints, isSparse }: RadialLayout,
): RadialDrawing {
  const namedNeighbors = neighbors.slice(0, namedPoints.length);
  if (isSparse)
    namedNeighbors.sort((first, second) => getLabelLength(second) - getLabelLength(first));
  const firstNames = namedNeighbors.map((neighbor) => getFirstName(neighbor.person.name));

  const namedNodes = namedNeighbors.map((neighbor, index) => {
    const firstName = firstNames[index];
    const isShared = firstNames.indexOf(firstName) !== firstNames.lastIndexOf(firstName);
    const name = isSparse || isShared ? neighbor.person.name : firstName;
    return createNode(neighbor.person, name, namedPoints[index]);
  });
  const links = namedNeighbors.map(({ person: other, connection }, index): DrawingLink => {
    const { subject, isDirected } = getConnectionSentence(connection, person, other);
    const [sourceIndex, targetIndex] = subject === person ? [0, index + 1] : [index + 1, 0];
    const label = isSparse ? connection.label : null;
    return {
      id: connection.id,
      sourceIndex,
      targetIndex,
      label,
      isDirected: isSparse && isDirected,
      emphasis: 'normal',
    };
  });
  const centerNode = createNode(person, isSparse ? getFirstName(person.name) : '', center);

  return {
    nodes: [{ ...centerNode, emphasis: 'highlighted' }, ...namedNodes],
    links,
    unnamedNodes: unnamedPoints.map((point, index) =>
      createNode(neighbors[namedPoints.length + index].person, '', point),
    ),
  };
}
