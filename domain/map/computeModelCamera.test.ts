import { buildConnection } from '../../test/builders';
import { buildPersonLattice, buildTestModel, TEST_FRAME } from '../../test/mapBuilders';
import { toScreenPoint } from './camera';
import { computeModelCamera } from './computeModelCamera';
import { containsPoint } from './rect';

it.each([
  ['fits a distant connection if everyone keeps their name', 3, 4000, true],
  ['leaves out a distant connection if others would lose their names', 25, 7000, false],
  ['leaves out a distant connection if the other dots would merge', 3, 20_000, false],
])('%s', (_, nearbyCount, distance, isExpectedInView) => {
  const distantPerson = { id: 'distant', x: 100, y: distance };
  const [hub, ...neighbors] = [...buildPersonLattice(nearbyCount, 100), distantPerson];
  const model = buildTestModel([hub, ...neighbors], {
    connections: neighbors.map(({ id }) => buildConnection([hub.id, id])),
    focus: { kind: 'person', personId: hub.id },
  });

  const screenPoint = toScreenPoint(computeModelCamera(model, TEST_FRAME), distantPerson);

  expect(containsPoint(TEST_FRAME.freeArea, screenPoint)).toBe(isExpectedInView);
});
