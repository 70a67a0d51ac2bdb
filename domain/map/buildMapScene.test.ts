import { buildConnection } from '../../test/builders';
import { buildPersonLattice, buildTestModel, buildTestScene } from '../../test/mapBuilders';

const PAIR = [
  { id: 'a', x: 100, y: 300 },
  { id: 'b', x: 300, y: 300 },
];

it('keeps the dots in the overscan and culls those beyond it', () => {
  const model = buildTestModel([
    { id: 'near', x: -100, y: 0 },
    { id: 'far', x: -120, y: 0 },
  ]);

  expect(buildTestScene(model).dots.map((dot) => dot.id)).toEqual(['near']);
});

it('keeps a line that crosses the view between two culled dots', () => {
  const people = [
    { id: 'a', x: -2000, y: 300 },
    { id: 'b', x: 2000, y: 400 },
  ];

  const scene = buildTestScene(
    buildTestModel(people, { connections: [buildConnection(['a', 'b'])] }),
  );

  expect(scene.lines).toHaveLength(1);
});

it('batches dots into one path per closeness', () => {
  const people = buildPersonLattice(20, 60).map((person, index) => ({
    ...person,
    closeness: index % 2 === 0 ? (5 as const) : (1 as const),
  }));

  const { dotBatches } = buildTestScene(buildTestModel(people)).shapes.layers.normal;

  expect(dotBatches.map((batch) => batch.closeness)).toEqual([1, 5]);
});

it.each([
  ['a', 'L2850 3000L'],
  ['b', 'L1150 3000L'],
])(
  'points the arrow away from %s when that person is the subject of the label',
  (subjectId, expectedTip) => {
    const connections = [
      buildConnection(['a', 'b'], { label: 'mentors', labelSourcePersonId: subjectId }),
    ];

    const scene = buildTestScene(buildTestModel(PAIR, { connections }));

    expect(scene.shapes.layers.normal.arrowPath).toContain(expectedTip);
  },
);

it('draws no arrow for a label that reads both ways', () => {
  const connections = [buildConnection(['a', 'b'], { label: 'friend' })];

  expect(buildTestScene(buildTestModel(PAIR, { connections })).shapes.layers.normal.arrowPath).toBe(
    '',
  );
});

it.each([
  [301, 0.49, false],
  [301, 0.5, true],
  [300, 0.49, true],
])('with %i people at the zoom %p, shows labels: %p', (personCount, scale, areLabelsExpected) => {
  const scene = buildTestScene(buildTestModel(buildPersonLattice(personCount, 150)), { scale });

  expect(scene.labels.length > 0).toBe(areLabelsExpected);
});

it('labels a focused person in the far view of a crowded map', () => {
  const model = buildTestModel(buildPersonLattice(400, 150), {
    focus: { kind: 'person', personId: 'p42' },
  });

  expect(buildTestScene(model, { scale: 0.2 }).labels.map((label) => label.id)).toEqual(['p42']);
});

it('names a group in the far view of a crowded map', () => {
  const people = buildPersonLattice(400, 150).map((person) => ({ ...person, groupIds: ['work'] }));
  const model = buildTestModel(people, {
    groups: [{ id: 'work', name: 'Work', color: '#86BDDC' }],
  });

  expect(buildTestScene(model, { scale: 0.1 }).labels.map((label) => label.text)).toEqual(['Work']);
});

it('does not name a group whose members are all out of view', () => {
  const people = buildPersonLattice(25, 100).map((person) => ({ ...person, groupIds: ['work'] }));
  const model = buildTestModel(people, {
    groups: [{ id: 'work', name: 'Work', color: '#86BDDC' }],
  });

  const { labels } = buildTestScene(model, { y: -540 });

  expect(labels.map((label) => label.text)).not.toContain('Work');
});

it('names a focused connection who is out of view where their line leaves it', () => {
  const model = buildTestModel([PAIR[0], { id: 'b', name: 'Ada Lin', x: 100, y: 5000 }], {
    connections: [buildConnection(['a', 'b'])],
    focus: { kind: 'person', personId: 'a' },
  });

  const label = buildTestScene(model).labels.find(({ text }) => text === 'to Ada Lin');

  expect(label.rect.y + label.rect.height / 2).toBeCloseTo(918);
});
