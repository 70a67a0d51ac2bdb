import { array, assert, nat, property, tuple } from 'fast-check';

import { findArticulationPoints } from './findArticulationPoints';
import { findConnectedComponents } from './findConnectedComponents';
import { findSeparatedNodes } from './findSeparatedNodes';

function buildAdjacency(nodeCount, edges) {
  const neighborSets = Array.from({ length: nodeCount }, () => new Set());
  for (const [source, target] of edges.filter(([first, second]) => first !== second)) {
    neighborSets[source].add(target);
    neighborSets[target].add(source);
  }
  return neighborSets.map((neighbors) => [...neighbors]);
}

function countSeparatedNodes(adjacency) {
  const points = findArticulationPoints(adjacency, findConnectedComponents(adjacency));
  return Object.fromEntries(points.map((point) => [point.nodeIndex, point.separatedCount]));
}

function parseEdges(text) {
  return text
    .split(' ')
    .filter(Boolean)
    .map((edge) => edge.split('-').map(Number));
}

it.each([
  ['an empty graph', 0, '', {}],
  ['an edgeless graph', 3, '', {}],
  ['a single edge', 2, '0-1', {}],
  ['a cycle', 4, '0-1 1-2 2-3 3-0', {}],
  ['a path', 5, '0-1 1-2 2-3 3-4', { 1: 1, 2: 2, 3: 1 }],
  ['a star centered on the search root', 4, '0-1 0-2 0-3', { 0: 2 }],
  ['two triangles that share a node', 5, '0-1 1-2 2-0 2-3 3-4 4-2', { 2: 2 }],
  ['two components', 6, '0-1 1-2 3-4 4-5', { 1: 1, 4: 1 }],
])('counts the separated nodes in %s', (_name, nodeCount, edges, expectedCounts) => {
  expect(countSeparatedNodes(buildAdjacency(nodeCount, parseEdges(edges)))).toEqual(expectedCounts);
});

it('agrees with removing each node in turn', () => {
  const edgeLists = array(tuple(nat(11), nat(11)), { maxLength: 20, size: 'max' });
  assert(
    property(edgeLists, (edges) => {
      const adjacency = buildAdjacency(12, edges);
      const expectedEntries = adjacency
        .map((_neighbors, node) => [node, findSeparatedNodes(adjacency, node).length])
        .filter(([, count]) => count > 0);

      expect(countSeparatedNodes(adjacency)).toEqual(Object.fromEntries(expectedEntries));
    }),
    { seed: 1 },
  );
});
