import { buildTestGraph } from '../../test/builders';
import { analyzeNetwork } from './analyzeNetwork';

const GROUPS = [
  { id: 'work', name: 'Work', color: '#86BDDC' },
  { id: 'club', name: 'Club', color: '#C1AAD8' },
];

/** `edges` lists pairs of one-letter ids, as in "ab bc". */
function analyzeGraph(people, edges = '') {
  const pairs = edges
    .split(' ')
    .filter(Boolean)
    .map((edge) => [...edge]);
  return analyzeNetwork({
    graph: buildTestGraph(people, pairs),
    groups: GROUPS,
    overdueDays: 30,
    today: '2027-01-31',
  });
}

function buildMember(id, ...groupIds) {
  return { id, groupIds };
}

describe('clusters', () => {
  it('leaves out components of fewer than three people', () => {
    expect(analyzeGraph([...'abc'], 'ab').clusters).toEqual([]);
  });

  it('lists the largest cluster first, with its edge count', () => {
    const { clusters } = analyzeGraph([...'abcdefg'], 'ab bc de ef fg gd');

    expect(clusters.map(({ nodeIndexes, edgeCount }) => [nodeIndexes.length, edgeCount])).toEqual([
      [4, 4],
      [3, 2],
    ]);
  });

  it('is named after the group of most of its people', () => {
    const people = [buildMember('a', 'work'), buildMember('b', 'work'), buildMember('c', 'club')];

    expect(analyzeGraph(people, 'ab bc').clusters[0].name).toBe('Work');
  });

  it('is named after its best-connected person if no group has a majority', () => {
    const people = [buildMember('a', 'work'), buildMember('b', 'work'), 'c', 'd'];

    expect(analyzeGraph(people, 'ac bc cd').clusters[0].name).toBe('Around c');
  });

  it('gives the name of a group only to its largest cluster', () => {
    const people = [...'abcdefg'].map((id) => buildMember(id, 'work'));

    const { clusters } = analyzeGraph(people, 'ab bc de ef fg');

    expect(clusters.map(({ name }) => name)).toEqual(['Work', 'Around b']);
  });
});

describe('degree', () => {
  it('finds the people without a connection', () => {
    expect(analyzeGraph([...'abc'], 'ab').isolatedIndexes).toEqual([2]);
  });

  it('finds the people with one connection, the closest first', () => {
    expect(analyzeGraph(['a', 'b', { id: 'c', closeness: 5 }], 'ab bc').leafIndexes).toEqual([
      2, 0,
    ]);
  });
});

describe('disconnected groups', () => {
  it.each([
    ['reports a group with only internal links', ['c'], 'ab', [['work', false]]],
    ['marks a group linked only to ungrouped people', ['c'], 'ac', [['work', true]]],
    ['omits groups linked to each other', [buildMember('c', 'club')], 'ac', []],
    [
      'does not count a link to a member of both groups as leaving the shared group',
      [buildMember('c', 'club', 'work')],
      'ac',
      [['work', false]],
    ],
  ])('%s', (_name, otherPeople, edges, expectedGroups) => {
    const people = [buildMember('a', 'work'), buildMember('b', 'work'), ...otherPeople];

    const { disconnectedGroups } = analyzeGraph(people, edges);

    expect(disconnectedGroups.map((item) => [item.group.id, item.hasUngroupedNeighbor])).toEqual(
      expectedGroups,
    );
  });

  it('omits empty groups', () => {
    expect(analyzeGraph(['a']).disconnectedGroups).toEqual([]);
  });
});

it.each([
  ['2027-01-01', 1],
  ['2026-12-31', 0],
  [null, 0],
])('counts a person last met on %s as recently met %i times', (lastMetDate, expectedCount) => {
  expect(analyzeGraph([{ id: 'a', lastMetDate }]).recentlyMetCount).toBe(expectedCount);
});

it('analyzes a chain of 5,000 people without overflowing the stack', () => {
  const ids = Array.from({ length: 5000 }, (_, index) => `person-${index}`);
  const graph = buildTestGraph(
    ids,
    ids.slice(1).map((id, index) => [ids[index], id]),
  );

  const analysis = analyzeNetwork({ graph, groups: [], overdueDays: 30, today: '2027-01-31' });

  expect(analysis.articulationPoints).toHaveLength(4998);
});

it('ranks articulation points by the number of people they separate', () => {
  const { articulationPoints } = analyzeGraph([...'abcde'], 'ab bc cd de');

  expect(articulationPoints.map((point) => point.nodeIndex)).toEqual([2, 1, 3]);
});
