import { buildConnection } from '../../test/builders';
import { buildTestModel, TEST_FRAME } from '../../test/mapBuilders';
import { keepContentInView } from './viewport';

const IDENTITY = { x: 0, y: 0, scale: 1 };
const DISTANT_PEOPLE = [
  { id: 'a', x: -962, y: 300 },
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
