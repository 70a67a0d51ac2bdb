import { buildPersonLattice, buildTestModel } from '../../test/mapBuilders';
import { findGroupRegions } from './findGroupRegions';

const WORK = { id: 'work', name: 'Work', color: '#86BDDC' };

/** Finds the regions on a 10 × 10 lattice, given which indexes belong to the group. */
function findLatticeRegions(isMember: (index: number) => boolean) {
  const people = buildPersonLattice(100, 150).map((person, index) => ({
    ...person,
    groupIds: isMember(index) ? ['work'] : [],
  }));
  return findGroupRegions(buildTestModel(people).nodes, [WORK]);
}

it('centers a region on members who sit together', () => {
  const regions = findLatticeRegions((index) => [0, 1, 10, 11].includes(index));

  expect(regions).toEqual([{ ...WORK, x: 225, y: 225, radiusX: 150, radiusY: 150 }]);
});

it('ignores a member who is far from the others', () => {
  const regions = findLatticeRegions((index) => [0, 1, 10, 11, 99].includes(index));

  expect(regions).toEqual([{ ...WORK, x: 225, y: 225, radiusX: 150, radiusY: 150 }]);
});

it.each([
  ['a single member', (index: number) => index === 0],
  ['members in the four corners', (index: number) => [0, 9, 90, 99].includes(index)],
  ['two members at opposite ends of a row', (index: number) => [0, 9].includes(index)],
  ['many members mixed with others', (index: number) => index % 3 === 0],
])('finds no region for %s', (_, isMember) => {
  expect(findLatticeRegions(isMember)).toEqual([]);
});
