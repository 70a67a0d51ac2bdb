import { buildTestGraph } from '../../test/builders';
import { findShortestPath } from './findShortestPath';

describe('findShortestPath', () => {
  const cycle = buildTestGraph(
    ['a', 'b', 'c', 'd', 'e', 'isolated'],
    [
      ['a', 'b'],
      ['b', 'c'],
      ['c', 'd'],
      ['d', 'e'],
      ['e', 'a'],
    ],
  );

  it('takes the shorter side of a cycle', () => {
    expect(findShortestPath(cycle, 'a', 'd')?.nodeIndexes).toEqual([0, 4, 3]);
  });

  it('lists the edges from source to target', () => {
    const path = findShortestPath(cycle, 'd', 'a');

    expect(path?.edges.map((edge) => edge.connection.id)).toEqual(['d-e', 'a-e']);
  });

  it('returns a path without edges from a node to itself', () => {
    expect(findShortestPath(cycle, 'b', 'b')).toEqual({ nodeIndexes: [1], edges: [] });
  });

  it('returns null for nodes in different components', () => {
    expect(findShortestPath(cycle, 'a', 'isolated')).toBeNull();
  });

  it('returns null for an unknown id', () => {
    expect(findShortestPath(cycle, 'a', 'deleted')).toBeNull();
  });

  it('traverses a chain of 5,000 nodes', () => {
    const ids = Array.from({ length: 5000 }, (_, index) => `${index}`);
    const chain = buildTestGraph(
      ids,
      ids.slice(1).map((id, index) => [ids[index], id]),
    );

    expect(findShortestPath(chain, '0', '4999')?.edges).toHaveLength(4999);
  });
});
