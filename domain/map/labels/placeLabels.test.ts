import { buildConnection } from '../../../test/builders';
import {
  buildPersonLattice,
  buildTestModel,
  buildTestScene,
  type PlacedPerson,
} from '../../../test/mapBuilders';
import type { Connection } from '../../types';
import { getCenter, intersectsRect } from '../rect';

const SAM = { id: 'sam', name: 'Sam Rivera', x: 200, y: 300 };

function findLabel(id: string, people: PlacedPerson[], connections: Connection[] = []) {
  return buildTestScene(buildTestModel(people, { connections })).labels.find(
    (label) => label.id === id,
  );
}

describe('a name', () => {
  it('goes below its dot', () => {
    expect(findLabel('sam', [SAM]).rect.y).toBeGreaterThan(310);
  });

  it('goes above its dot when a line leaves it downward', () => {
    const people = [SAM, { id: 'ada', x: 200, y: 500 }];

    expect(findLabel('sam', people, [buildConnection(['sam', 'ada'])]).rect.y).toBeLessThan(290);
  });

  it('stays on the screen when its dot is at the edge', () => {
    expect(findLabel('sam', [{ ...SAM, x: 12 }]).rect.x).toBeGreaterThanOrEqual(0);
  });

  it('is at most 140 points wide', () => {
    expect(findLabel('sam', [{ ...SAM, name: 'W'.repeat(100) }]).rect.width).toBe(140);
  });

  it('goes to the closest person when there are more people than labels', () => {
    const people = buildPersonLattice(144, 32);
    people[143].closeness = 5;

    expect(findLabel('p143', people)).toMatchObject({ kind: 'name' });
  });
});

describe('among small dots that leave no free side', () => {
  const people = buildPersonLattice(81, 70).map((person) =>
    ['p40', 'p41'].includes(person.id)
      ? { ...person, name: 'Valjean', closeness: 5 as const }
      : person,
  );
  const { labels } = buildTestScene(buildTestModel(people), { x: 100, y: 100, scale: 0.3 });

  it('names the people of highest priority', () => {
    expect(labels.map((label) => label.id)).toEqual(expect.arrayContaining(['p40', 'p41']));
  });

  it('keeps all labels apart', () => {
    const overlappingLabels = labels.filter((label) =>
      labels.some((other) => other !== label && intersectsRect(label.rect, other.rect)),
    );

    expect(overlappingLabels).toEqual([]);
  });
});

describe('a link label', () => {
  const connections = [buildConnection(['ada', 'sam'], { label: 'introduced by' })];

  it('sits on the middle of its line', () => {
    const { rect } = findLabel('ada-sam', [SAM, { id: 'ada', x: 200, y: 500 }], connections);

    expect(getCenter(rect)).toEqual({ x: expect.closeTo(200), y: 400 });
  });

  it('sits above a line that is too short for it', () => {
    const { rect } = findLabel('ada-sam', [SAM, { id: 'ada', x: 300, y: 300 }], connections);

    expect(rect.y + rect.height).toBeLessThan(300);
  });
});
