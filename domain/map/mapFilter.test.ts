import { buildTestGraph } from '../../test/builders';
import { applyMapFilter, EMPTY_MAP_FILTER, isEdgeVisible, type MapFilter } from './mapFilter';

const CHAIN = buildTestGraph(
  [
    { id: 'a', groupIds: ['work'], tagIds: ['buyer'] },
    { id: 'b', groupIds: ['work'] },
    { id: 'c', groupIds: ['hobby'] },
    { id: 'd', tagIds: ['buyer'] },
  ],
  [
    ['a', 'b'],
    ['b', 'c'],
    ['c', 'd'],
  ],
);

function filterChain(overrides: Partial<MapFilter>) {
  return applyMapFilter(CHAIN, { ...EMPTY_MAP_FILTER, ...overrides });
}

function buildPersonSet(personIds: string[], includesNeighbors = false) {
  return { name: 'Overdue', personIds, includesNeighbors };
}

describe('applyMapFilter', () => {
  it.each<[string, Partial<MapFilter>, string[]]>([
    ['matches everyone without criteria', {}, ['matched', 'matched', 'matched', 'matched']],
    [
      'matches the members of a group',
      { groupIds: ['work'] },
      ['matched', 'matched', 'hidden', 'hidden'],
    ],
    [
      'matches any selected group or tag',
      { groupIds: ['hobby'], tagIds: ['buyer'] },
      ['matched', 'hidden', 'matched', 'matched'],
    ],
    [
      'dims only direct neighbors',
      { groupIds: ['work'], includesNeighbors: true },
      ['matched', 'matched', 'dimmed', 'hidden'],
    ],
    [
      'adds a person set to the selected groups',
      { groupIds: ['hobby'], personSet: buildPersonSet(['a']) },
      ['matched', 'hidden', 'matched', 'hidden'],
    ],
    [
      'dims neighbors if the person set includes them',
      { personSet: buildPersonSet(['a'], true) },
      ['matched', 'dimmed', 'hidden', 'hidden'],
    ],
  ])('%s', (_title, filter, expectedVisibilities) => {
    expect(filterChain(filter).visibilities).toEqual(expectedVisibilities);
  });

  it('counts a person who matches twice once', () => {
    expect(filterChain({ groupIds: ['work'], tagIds: ['buyer'] }).matchedCount).toBe(3);
  });

  it('counts the common neighbor of two matches once', () => {
    expect(filterChain({ personSet: buildPersonSet(['a', 'c', 'd'], true) }).dimmedCount).toBe(1);
  });

  it('matches nobody for a set of deleted people', () => {
    expect(filterChain({ personSet: buildPersonSet(['deleted']) }).matchedCount).toBe(0);
  });
});

describe('isEdgeVisible', () => {
  it.each([
    ['matched', 'matched', true],
    ['matched', 'dimmed', true],
    ['dimmed', 'matched', true],
    ['dimmed', 'dimmed', false],
    ['matched', 'hidden', false],
    ['hidden', 'matched', false],
  ] as const)('from a %s to a %s node is %s', (source, target, expected) => {
    expect(isEdgeVisible(source, target)).toBe(expected);
  });
});
