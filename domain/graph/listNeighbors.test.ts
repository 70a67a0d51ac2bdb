import { buildTestGraph } from '../../test/builders';
import { listMutualNeighbors, listNeighbors } from './listNeighbors';

const graph = buildTestGraph(
  ['sam', 'noor', 'wes', 'ada', { id: 'zoe', closeness: 5 }, 'eli'],
  [
    ['sam', 'wes'],
    ['sam', 'ada'],
    ['sam', 'zoe'],
    ['noor', 'wes'],
    ['noor', 'zoe'],
    ['noor', 'eli'],
  ],
);

describe('listNeighbors', () => {
  it('sorts by closeness, then by name', () => {
    expect(listNeighbors(graph, 'sam').map(({ person }) => person.id)).toEqual([
      'zoe',
      'ada',
      'wes',
    ]);
  });

  it('pairs a neighbor with the connection to them', () => {
    expect(listNeighbors(graph, 'eli')).toMatchObject([
      { person: { id: 'noor' }, connection: { id: 'eli-noor' } },
    ]);
  });

  it('returns no neighbors for an unknown id', () => {
    expect(listNeighbors(graph, 'deleted')).toEqual([]);
  });
});

describe('listMutualNeighbors', () => {
  it('returns only the people connected to both', () => {
    expect(listMutualNeighbors(graph, 'sam', 'noor').map(({ id }) => id)).toEqual(['zoe', 'wes']);
  });
});
