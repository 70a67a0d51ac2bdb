import { buildConnection } from '../../test/builders';
import { buildTestModel, TEST_FRAME } from '../../test/mapBuilders';
import { EMPTY_MAP_FILTER } from './mapFilter';
import { getFilterKey, keepContentInView } from './viewport';

const IDENTITY = { x: 0, y: 0, scale: 1 };
const DISTANT_PEOPLE = [
  { id: 'a', x: -946, y: 300 },
  { id: 'b', x: 5000, y: 300 },
];

it('moves a camera that shows nothing to the nearest person', () => {
  const model = buildTestModel(DISTANT_PEOPLE);

  expect(keepContentInView(IDENTITY, model, TEST_FRAME)).toEqual({ x: 1000, y: 0, scale: 1 });
});

it('lets the camera follow a line between two distant people', () => {
  const model = buildTestModel(DISTANT_PEOPLE, { connections: [buildConnection(['a', 'b'])] });

  expect(keepContentInView(IDENTITY, model, TEST_FRAME)).toBe(IDENTITY);
});

it('gives different keys to two person sets of equal name and size', () => {
  const [firstKey, secondKey] = [
    ['a', 'b'],
    ['c', 'd'],
  ].map((personIds) =>
    getFilterKey({
      ...EMPTY_MAP_FILTER,
      personSet: { name: 'Cluster', personIds, includesNeighbors: false },
    }),
  );

  expect(firstKey).not.toBe(secondKey);
});
