import { buildConnection } from '../../test/builders';
import { buildPersonLattice, buildTestModel } from '../../test/mapBuilders';

/** The chain a – b – c – d, of which a and b are in the group "work". */
const CHAIN = [
  { id: 'a', x: 0, y: 0, groupIds: ['work'] },
  { id: 'b', x: 100, y: 0, groupIds: ['work'] },
  { id: 'c', x: 200, y: 0 },
  { id: 'd', x: 300, y: 0 },
];
const connections = [
  buildConnection(['a', 'b']),
  buildConnection(['b', 'c']),
  buildConnection(['c', 'd']),
];

function getEmphases(items: { id: string; emphasis: string }[]) {
  return Object.fromEntries(items.map(({ id, emphasis }) => [id, emphasis]));
}

describe('with a filter', () => {
  it('keeps only the links between matches', () => {
    const model = buildTestModel(CHAIN, { connections, filter: { groupIds: ['work'] } });

    expect(getEmphases(model.links)).toEqual({ 'a-b': 'normal' });
  });

  it('dims the neighbors of matches', () => {
    const filter = { groupIds: ['work'], includesNeighbors: true };

    const model = buildTestModel(CHAIN, { connections, filter });

    expect(getEmphases(model.nodes)).toEqual({ a: 'normal', b: 'normal', c: 'dimmed' });
  });
});

describe('with a focused person', () => {
  const focus = { kind: 'person', personId: 'd' } as const;

  it('lights up their links and dims the rest', () => {
    const model = buildTestModel(CHAIN, { connections, focus });

    expect(getEmphases(model.links)).toEqual({
      'a-b': 'dimmed',
      'b-c': 'dimmed',
      'c-d': 'highlighted',
    });
  });

  it('shows them and their connections although the filter hides them', () => {
    const model = buildTestModel(CHAIN, { connections, focus, filter: { groupIds: ['work'] } });

    expect(getEmphases(model.nodes)).toEqual({
      a: 'dimmed',
      b: 'dimmed',
      c: 'normal',
      d: 'highlighted',
    });
  });

  it('frames only them and their connections', () => {
    const model = buildTestModel(CHAIN, { connections, focus });

    expect(model.framedNodes.map((node) => node.id)).toEqual(['d', 'c']);
  });

  it('ignores the focus once they are deleted', () => {
    expect(buildTestModel(CHAIN.slice(0, 3), { connections, focus }).hasFocus).toBe(false);
  });
});

describe('with a focused path', () => {
  const focus = { kind: 'path', sourceId: 'a', targetId: 'c' } as const;

  it('lights up the links of the shortest path', () => {
    const model = buildTestModel(CHAIN, { connections, focus });

    expect(getEmphases(model.links)).toEqual({
      'a-b': 'highlighted',
      'b-c': 'highlighted',
      'c-d': 'dimmed',
    });
  });

  it('highlights both ends when no path joins them', () => {
    const model = buildTestModel(CHAIN, { focus });

    expect(getEmphases(model.nodes)).toEqual({
      a: 'highlighted',
      b: 'dimmed',
      c: 'highlighted',
      d: 'dimmed',
    });
  });
});

it('orders nodes by closeness and connection count', () => {
  const people = CHAIN.map((person) =>
    person.id === 'd' ? { ...person, closeness: 5 as const } : person,
  );

  const model = buildTestModel(people, { connections });

  expect(model.nodes.map((node) => node.id)).toEqual(['d', 'b', 'c', 'a']);
});

it('ranks a distant person with many connections above a close one with few', () => {
  const hub = { id: 'hub', x: 0, y: 0, closeness: 1 as const };
  const neighbors = buildPersonLattice(20, 100).map((person) => ({
    ...person,
    closeness: 5 as const,
  }));

  const model = buildTestModel([...neighbors, hub], {
    connections: neighbors.map(({ id }) => buildConnection(['hub', id])),
  });

  expect(model.nodes[0].id).toBe('hub');
});

it('dims the long links of a crowded map', () => {
  const model = buildTestModel(buildPersonLattice(301, 150), {
    connections: [buildConnection(['p0', 'p1']), buildConnection(['p0', 'p9'])],
  });

  expect(getEmphases(model.links)).toEqual({ 'p0-p1': 'normal', 'p0-p9': 'dimmed' });
});
