import { generateSnapshot, DATASET_SIZES } from '../dev/datasets/generateSnapshot';
import { buildGraph } from '../domain/graph/buildGraph';
import { placeNewPeople } from '../domain/layout/placeNewPeople';
import { completeSteps } from '../domain/layout/steps';
import { buildMapModel } from '../domain/map/buildMapModel';
import { buildMapScene } from '../domain/map/buildMapScene';
import type { Camera } from '../domain/map/camera';
import type { MapFrame } from '../domain/map/framing';
import { applyMapFilter, EMPTY_MAP_FILTER, type MapFilter } from '../domain/map/mapFilter';
import type { MapFocus } from '../domain/map/mapFocus';
import type { MapModel } from '../domain/map/mapModel';
import type { Connection, Group, PersonSummary, Point } from '../domain/types';
import { buildPersonSummary } from './builders';

export type PlacedPerson = Partial<PersonSummary> & Point & { id: string };

type ModelOptions = {
  connections?: Connection[];
  groups?: Group[];
  filter?: Partial<MapFilter>;
  focus?: MapFocus;
};

/** The largest supported screen, with nothing covering the map. */
export const TEST_FRAME: MapFrame = {
  size: { width: 430, height: 932 },
  freeArea: { x: 0, y: 0, width: 430, height: 932 },
  obstacles: [],
};

export function buildTestModel(people: PlacedPerson[], options: ModelOptions = {}) {
  const { connections = [], groups = [], filter, focus = null } = options;
  const graph = buildGraph(
    people.map((person) => buildPersonSummary(person)),
    connections,
  );
  const positions = Object.fromEntries(people.map(({ id, x, y }) => [id, { x, y }]));
  const { visibilities } = applyMapFilter(graph, { ...EMPTY_MAP_FILTER, ...filter });
  return buildMapModel({ graph, positions, groups, visibilities, focus });
}

/** By default, world and screen coordinates are equal. */
export function buildTestScene(model: MapModel, camera: Partial<Camera> = {}) {
  return buildMapScene(model, { x: 0, y: 0, scale: 1, ...camera }, TEST_FRAME, 1);
}

/** Returns `count` people on a square lattice that starts one `spacing` from the origin. */
export function buildPersonLattice(count: number, spacing: number): PlacedPerson[] {
  const columnCount = Math.ceil(Math.sqrt(count));
  return Array.from({ length: count }, (_, index) => ({
    id: `p${index}`,
    x: spacing * (1 + (index % columnCount)),
    y: spacing * (1 + Math.floor(index / columnCount)),
  }));
}

/** Returns the model of a generated dataset, laid out by the app's own layout. */
export function buildDatasetModel(datasetName: keyof typeof DATASET_SIZES) {
  const { personCount, connectionCount, maxGroupCount } = DATASET_SIZES[datasetName];
  const snapshot = generateSnapshot({
    personCount,
    connectionCount,
    maxGroupCount,
    today: '2027-01-08',
  });
  const peopleById = new Map(
    snapshot.people.map((person) => [person.id, buildPersonSummary(person)]),
  );
  snapshot.personGroups.forEach(({ personId, groupId }) =>
    peopleById.get(personId).groupIds.push(groupId),
  );

  const graph = buildGraph([...peopleById.values()], snapshot.connections);
  const positions = completeSteps(placeNewPeople(graph, {}));
  const { visibilities } = applyMapFilter(graph, EMPTY_MAP_FILTER);
  return buildMapModel({ graph, positions, groups: snapshot.groups, visibilities, focus: null });
}
