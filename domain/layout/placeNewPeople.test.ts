import fc from 'fast-check';

import { computeNeighborhoodPreservation } from '../../bench/neighborhoodPreservation';
import { DATASET_SIZES, generateSnapshot } from '../../dev/datasets/generateSnapshot';
import { buildTestGraph } from '../../test/builders';
import type { Graph } from '../graph/buildGraph';
import type { Point, Positions } from '../types';
import { computeDistance } from './geometry';
import { placeNewPeople } from './placeNewPeople';
import { completeSteps } from './steps';

type Pair = [string, string];

const createIds = (count: number, prefix = 'p') =>
  Array.from({ length: count }, (_, index) => prefix + index);
const createPath = (ids: string[]) => ids.slice(1).map((id, index): Pair => [ids[index], id]);
const createStar = ([hub, ...leaves]: string[]) => leaves.map((id): Pair => [hub, id]);
const createClique = (ids: string[]) => ids.flatMap((_, index) => createStar(ids.slice(index)));
const createMembers = (groupId: string, count: number) =>
  createIds(count, groupId).map((id) => ({ id, groupIds: [groupId] }));

function buildTypicalGraph() {
  const { people, connections } = generateSnapshot({
    ...DATASET_SIZES.typical,
    today: '2027-01-08',
  });
  return buildTestGraph(
    people.map((person) => person.id),
    connections.map(({ personAId, personBId }) => [personAId, personBId]),
  );
}

function computePositions(graph: Graph, savedPositions: Positions = {}) {
  return completeSteps(placeNewPeople(graph, savedPositions));
}

/** Returns the least distance from one of `positions` to another, or to one of `obstacles`. */
function findMinDistance(positions: Positions, obstacles: Point[] = []) {
  const points = Object.values(positions);
  const distances = points.map((point, index) =>
    Math.min(
      ...[...points.slice(0, index), ...obstacles].map((other) => computeDistance(point, other)),
    ),
  );
  return Math.min(...distances);
}

function computePreservation(graph: Graph, positions: Positions) {
  const points = graph.nodes.map((person) => positions[person.id]);
  return computeNeighborhoodPreservation(graph.adjacency, points);
}

describe('placeNewPeople without saved positions', () => {
  it('returns no positions for an empty graph', () => {
    expect(computePositions(buildTestGraph([]))).toEqual({});
  });

  it('places the first person at the origin', () => {
    expect(computePositions(buildTestGraph(['a']))).toEqual({ a: { x: 0, y: 0 } });
  });

  it('places two connected people 150 points apart', () => {
    const { a, b } = computePositions(buildTestGraph(['a', 'b'], [['a', 'b']]));

    expect(computeDistance(a, b)).toBeCloseTo(150);
  });

  it('returns equal positions for equal graphs', () => {
    expect(computePositions(buildTypicalGraph())).toEqual(computePositions(buildTypicalGraph()));
  });

  it.each([
    ['isolated people', () => buildTestGraph(createIds(200))],
    ['a path', () => buildTestGraph(createIds(200), createPath(createIds(200)))],
    ['a star', () => buildTestGraph(createIds(500), createStar(createIds(500)))],
    ['a clique', () => buildTestGraph(createIds(60), createClique(createIds(60)))],
    ['one group', () => buildTestGraph(createMembers('g', 500))],
    ['the typical dataset', buildTypicalGraph],
  ])('keeps dots 56 points apart in %s', (_, createGraph) => {
    expect(findMinDistance(computePositions(createGraph()))).toBeGreaterThanOrEqual(56);
  });

  it('places each unconnected group member nearest to a fellow member', () => {
    const people = ['a', 'b', 'c'].flatMap((groupId) => createMembers(groupId, 20));
    const ids = people.map((person) => person.id);

    const positions = computePositions(buildTestGraph(people));

    const misplacedIds = ids.filter((id) => {
      const getDistance = (other: string) => computeDistance(positions[id], positions[other]);
      const [, nearestId] = [...ids].sort(
        (first, second) => getDistance(first) - getDistance(second),
      );
      return nearestId[0] !== id[0];
    });
    expect(misplacedIds).toEqual([]);
  });

  it('preserves the neighborhoods of the typical dataset', () => {
    const graph = buildTypicalGraph();

    expect(computePreservation(graph, computePositions(graph))).toBeGreaterThan(0.24);
  });

  it('packs isolated people into a portrait shape', () => {
    const points = Object.values(computePositions(buildTestGraph(createIds(200))));

    const halfWidth = Math.max(...points.map((point) => Math.abs(point.x)));
    const halfHeight = Math.max(...points.map((point) => Math.abs(point.y)));
    expect(halfHeight / halfWidth).toBeGreaterThan(1.3);
  });

  it('reports progress that rises from 0 to 1', () => {
    const values = [...placeNewPeople(buildTypicalGraph(), {})].map((value) =>
      Math.round(value * 1000),
    );

    expect(values).toEqual([...values].sort((first, second) => first - second));
    expect([values[0], values.at(-1)]).toEqual([0, 1000]);
  });
});

describe('placeNewPeople with saved positions', () => {
  const saved = { west: { x: -3000, y: 0 }, east: { x: 3000, y: 0 } };

  it('returns positions for the new people only', () => {
    const graph = buildTestGraph(['west', 'east', 'added'], [['west', 'added']]);

    expect(Object.keys(computePositions(graph, saved))).toEqual(['added']);
  });

  it('places a person near their group', () => {
    const graph = buildTestGraph([
      'west',
      { id: 'east', groupIds: ['g'] },
      { id: 'added', groupIds: ['g'] },
    ]);

    expect(computeDistance(computePositions(graph, saved).added, saved.east)).toBeLessThan(160);
  });

  it('places a person near their connection rather than their group', () => {
    const graph = buildTestGraph(
      [{ id: 'west', groupIds: ['g'] }, 'east', { id: 'added', groupIds: ['g'] }],
      [['east', 'added']],
    );

    expect(computeDistance(computePositions(graph, saved).added, saved.east)).toBeLessThan(160);
  });

  it('follows a connection through another new person', () => {
    const graph = buildTestGraph(['west', 'east', 'a', 'b'], createPath(['a', 'b', 'east']));

    expect(computeDistance(computePositions(graph, saved).a, saved.east)).toBeLessThan(320);
  });

  it.each([
    ['no connections', []],
    ['two distant connections', createStar(['added', 'west', 'east'])],
  ])('places a person with %s beside someone, not midway', (_, pairs) => {
    const positions = computePositions(buildTestGraph(['west', 'east', 'added'], pairs), saved);

    expect(findMinDistance(positions, Object.values(saved))).toBeLessThan(220);
  });

  it('lays out a large batch by its own connections', () => {
    const cliques = ['a', 'b', 'c', 'd'].map((prefix) => createIds(8, prefix));
    const graph = buildTestGraph(
      ['west', 'east', ...cliques.flat()],
      [...cliques.flatMap(createClique), ...createPath(['east', 'a0', 'b0', 'c0', 'd0'])],
    );

    const positions = { ...saved, ...computePositions(graph, saved) };

    expect(computePreservation(graph, positions)).toBeGreaterThan(0.7);
  });

  it('terminates when a saved coordinate is too large to offset', () => {
    const graph = buildTestGraph(['far', 'a', 'b'], [['far', 'a']]);

    const positions = computePositions(graph, { far: { x: 1e300, y: -1e300 } });

    expect(findMinDistance(positions)).toBeGreaterThanOrEqual(56);
  });

  it('places everyone 56 points from all others on any map', () => {
    const coordinate = fc.integer({ min: -300, max: 300 });
    const person = fc.record({
      point: fc.option(fc.record({ x: coordinate, y: coordinate })),
      groupIds: fc.subarray(['g', 'h']),
      neighbors: fc.uniqueArray(fc.nat(24), { maxLength: 4 }),
    });

    const property = fc.property(fc.array(person, { maxLength: 25, size: 'max' }), (people) => {
      const graph = buildTestGraph(
        people.map(({ groupIds }, index) => ({ id: `p${index}`, groupIds })),
        people.flatMap(({ neighbors }, index) =>
          createStar(
            [index, ...neighbors.filter((other) => other < index)].map((node) => `p${node}`),
          ),
        ),
      );
      const savedPositions: Positions = Object.fromEntries(
        people.flatMap(({ point }, index) => (point ? [[`p${index}`, point]] : [])),
      );

      const positions = computePositions(graph, savedPositions);

      expect(Object.keys(positions)).toHaveLength(people.filter(({ point }) => !point).length);
      expect(findMinDistance(positions, Object.values(savedPositions))).toBeGreaterThanOrEqual(56);
    });
    fc.assert(property, { seed: 1 });
  });
});

it('does not put the first three people in a row when they are added one at a time', () => {
  const positions: Positions = {};
  for (const count of [1, 2, 3]) {
    Object.assign(positions, computePositions(buildTestGraph(createIds(count), []), positions));
  }

  const { p0, p1, p2 } = positions;
  const crossProduct = (p2.x - p1.x) * (p0.y - p1.y) - (p2.y - p1.y) * (p0.x - p1.x);
  const distanceToLine = Math.abs(crossProduct) / computeDistance(p1, p2);
  expect(distanceToLine).toBeGreaterThan(30);
});
