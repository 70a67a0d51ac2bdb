import { createDot } from '../drawing';
import { shortenNames } from './shortenNames';

function buildDot(name: string) {
  return createDot({ id: name, name, closeness: 3, emphasis: 'normal' }, { x: 0, y: 0 }, 1);
}

it.each([
  ['shortens unique first names', ['Sam Rivera', 'Ada Lin'], ['Sam', 'Ada']],
  ['keeps names whose first name is shared', ['Sam Rivera', 'Sam Lin'], ['Sam Rivera', 'Sam Lin']],
  ['keeps names that start with a title', ['Dr. Okafor', 'Mrs Holt'], ['Dr. Okafor', 'Mrs Holt']],
])('%s', (_, names, expectedNames) => {
  expect(shortenNames(names.map(buildDot)).map((dot) => dot.name)).toEqual(expectedNames);
});
