import { buildConnection } from '../../test/builders';
import { buildTestModel, buildTestScene } from '../../test/mapBuilders';
import { detachDot } from './detachDot';

const people = [
  { id: 'a', x: 200, y: 100 },
  { id: 'b', x: 200, y: 300 },
  { id: 'c', x: 200, y: 500 },
];
const connections = [
  buildConnection(['a', 'b'], { label: 'friend' }),
  buildConnection(['b', 'c'], { label: 'sibling' }),
];
const scene = buildTestScene(buildTestModel(people, { connections }));

it('takes the lines of the dot with it', () => {
  expect(detachDot(scene, 'a').detached.lines.map((line) => line.link.id)).toEqual(['a-b']);
});

it('leaves only the labels of the other dots and lines', () => {
  expect(detachDot(scene, 'a').remainder.labels.map((label) => label.text)).toEqual([
    'b',
    'c',
    'sibling',
  ]);
});
