import { buildTestGraph } from '../../test/builders';
import { buildClusterThumbnail } from './buildClusterThumbnail';

const GRAPH = buildTestGraph(
  [...'abc'],
  [
    ['a', 'b'],
    ['b', 'c'],
  ],
);
const CLUSTER = { name: 'Around b', nodeIndexes: [0, 1, 2], edgeCount: 2 };

it('scales the map positions into the square and keeps their proportions', () => {
  const positions = { a: { x: 1000, y: 0 }, b: { x: 1400, y: 0 }, c: { x: 1400, y: 200 } };

  const { linePaths } = buildClusterThumbnail(GRAPH, CLUSTER, positions, 50);

  expect(linePaths).toEqual(['M50 150L450 150M450 150L450 350']);
});

it('draws nothing before positions have loaded', () => {
  expect(buildClusterThumbnail(GRAPH, CLUSTER, {}, 50).dotBatches).toEqual([]);
});
