import fc from 'fast-check';

import { parseBackup } from '../domain/backup/parseBackup';
import { serializeBackup } from '../domain/backup/serializeBackup';
import { LABEL_DIRECTIONS } from '../domain/connections/connectionInput';
import { EMPTY_PERSON_PROFILE } from '../domain/people/personProfile';
import type { Point, Snapshot } from '../domain/types';
import { pointArbitrary, shortTextArbitrary } from '../test/arbitraries';
import { buildFullSnapshot } from '../test/buildFullSnapshot';
import { createTestDatabase } from '../test/createTestDatabase';
import { deleteCategory, insertCategory, setCategoryMembers } from './categoryRepository';
import { deleteConnection, insertConnection } from './connectionRepository';
import type { Database } from './database';
import { saveEntry } from './entryRepository';
import { deleteFieldDef, insertFieldDef, moveFieldDef } from './fieldRepository';
import { createPerson, deletePerson, savePerson } from './personRepository';
import { savePositions } from './positionRepository';
import { getSnapshot } from './snapshotRepository';

type Step = { operationName: string; rowIndex: number; text: string; point: Point };

/** Picks one of `rows`, or sometimes an id that no longer exists, as a stale screen would. */
function pickId(rows: { id: string }[], index: number) {
  return rows[index % (rows.length + 1)]?.id ?? 'deleted';
}

function resolveArguments({ rowIndex, text, point }: Step, data: Snapshot) {
  return {
    text,
    point,
    name: `name${text}`,
    date: `2027-01-0${4 + (rowIndex % 3)}`,
    direction: LABEL_DIRECTIONS[rowIndex % LABEL_DIRECTIONS.length],
    personId: pickId(data.people, rowIndex),
    targetId: pickId(data.people, rowIndex + 1),
    connectionId: pickId(data.connections, rowIndex),
    groupId: pickId(data.groups, rowIndex),
    tagId: pickId(data.tags, rowIndex),
    fieldId: pickId(
      data.fieldDefs.filter((field) => field.type === 'text'),
      rowIndex,
    ),
  };
}

type Operation = (
  database: Database,
  args: ReturnType<typeof resolveArguments>,
) => Promise<unknown>;

const OPERATIONS: Record<string, Operation> = {
  createPerson: (database, { name }) => createPerson(database, name),
  savePerson: (database, { personId, name, text, groupId, tagId, fieldId }) =>
    savePerson(database, {
      personId,
      profile: {
        ...EMPTY_PERSON_PROFILE,
        name,
        notes: text,
        groupIds: [groupId],
        tagIds: [tagId],
        fieldValues: { [fieldId]: text },
      },
    }),
  deletePerson: (database, { personId }) => deletePerson(database, personId),
  savePosition: (database, { personId, point }) => savePositions(database, { [personId]: point }),
  insertConnection: (database, { personId, targetId, text, direction }) =>
    insertConnection(database, { sourceId: personId, targetId, label: text, direction }),
  deleteConnection: (database, { connectionId }) => deleteConnection(database, connectionId),
  insertGroup: (database, { name }) => insertCategory(database, { kind: 'group', name }),
  insertTag: (database, { name }) => insertCategory(database, { kind: 'tag', name }),
  setGroupMembers: (database, { groupId, personId }) =>
    setCategoryMembers(database, { kind: 'group', id: groupId, personIds: [personId] }),
  deleteGroup: (database, { groupId }) => deleteCategory(database, { kind: 'group', id: groupId }),
  deleteTag: (database, { tagId }) => deleteCategory(database, { kind: 'tag', id: tagId }),
  insertField: (database, { name }) => insertFieldDef(database, { name, type: 'text' }),
  moveField: (database, { fieldId }) => moveFieldDef(database, { fieldId, offset: -1 }),
  deleteField: (database, { fieldId }) => deleteFieldDef(database, fieldId),
  saveEntry: (database, { date, text, personId }) =>
    saveEntry(database, { date, content: { text, attendees: [{ personId, note: text }] } }),
  deleteEntry: (database, { date }) =>
    saveEntry(database, { date, content: { text: '', attendees: [] } }),
};

const stepArbitrary = fc.record<Step>({
  operationName: fc.constantFrom(...Object.keys(OPERATIONS)),
  rowIndex: fc.nat(11),
  text: shortTextArbitrary,
  point: pointArbitrary,
});

/** The errors with which a repository refuses a duplicate or a stale id. */
const EXPECTED_ERROR = /Duplicate\w+Error|RowNotFoundError|constraint failed/;

function assertAfterAnySequence(checkDatabase: (database: Database) => Promise<void>) {
  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 30, size: 'max' });
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const database = await createTestDatabase(buildFullSnapshot());
    for (const step of steps) {
      const args = resolveArguments(step, await getSnapshot(database));
      await OPERATIONS[step.operationName](database, args).catch((error) =>
        expect(String(error)).toMatch(EXPECTED_ERROR),
      );
    }
    await checkDatabase(database);
  });
  return fc.assert(property, { seed: 1, numRuns: 30 });
}

it('leaves no orphan row after any sequence of operations', async () => {
  await assertAfterAnySequence(async (database) => {
    const orphans = await database.enqueueRead((sql) => sql.getRows('PRAGMA foreign_key_check'));

    expect(orphans).toEqual([]);
  });
});

it('exports a valid backup after any sequence of operations', async () => {
  await assertAfterAnySequence(async (database) => {
    const snapshot = await getSnapshot(database);

    expect(parseBackup(serializeBackup(snapshot, new Date(0)).text).snapshot).toEqual(snapshot);
  });
});
