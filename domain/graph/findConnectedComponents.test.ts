import { findConnectedComponents } from './findConnectedComponents';

describe('findConnectedComponents', () => {
  it('returns no components for an empty graph', () => {
    expect(findConnectedComponents([])).toEqual([]);
  });

  it('returns one component per isolated node', () => {
    expect(findConnectedComponents([[], []])).toEqual([[0], [1]]);
  });

  it('separates components with interleaved indexes', () => {
    expect(findConnectedComponents([[2], [3], [0, 4], [1], [2]])).toEqual([
      [0, 2, 4],
      [1, 3],
    ]);
  });

  it('lists each node of a cycle once', () => {
    const triangle = [
      [1, 2],
      [0, 2],
      [0, 1],
    ];

    expect(findConnectedComponents(triangle)).toEqual([[0, 1, 2]]);
  });

  it('traverses a path that is deeper than the call stack', () => {
    const nodeCount = 50_000;
    const path = Array.from({ length: nodeCount }, (_, node) =>
      [node - 1, node + 1].filter((neighbor) => neighbor >= 0 && neighbor < nodeCount),
    );

    expect(findConnectedComponents(path).map((nodes) => nodes.length)).toEqual([50_000]);
  });
});
