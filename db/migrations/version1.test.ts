import { openNodeConnection } from '../../dev/node/openNodeConnection';
import { buildFullSnapshot } from '../../test/buildFullSnapshot';
import { createTestDatabase } from '../../test/createTestDatabase';
import { getSnapshot } from '../snapshotRepository';

/** Runs `statement` on a database in which every table has rows, and returns the resulting data. */
async function applyStatement(statement: string) {
  const connection = openNodeConnection();
  const database = await createTestDatabase(buildFullSnapshot(), connection);
  await connection.execAsync(statement);
  return getSnapshot(database);
}

it.each([
  "UPDATE people SET name = ''",
  "UPDATE people SET name = printf('%.101c', 'a')",
  'UPDATE people SET closeness = 0',
  'UPDATE people SET closeness = 6',
  'UPDATE people SET x = NULL',
  'UPDATE people SET overdueDaysOverride = 366',
  'UPDATE people SET isOverdueExempt = 2',
  'UPDATE connections SET personBId = personAId',
  'UPDATE connections SET personAId = personBId, personBId = personAId',
  "UPDATE connections SET label = printf('%.61c', 'a')",
  "UPDATE connections SET labelSourcePersonId = 'eli'",
  "UPDATE groups SET color = 'blue'",
  "UPDATE fieldDefs SET type = 'boolean'",
  "UPDATE entries SET date = '2027-02-29'",
  "UPDATE entries SET date = 'today'",
  "UPDATE settings SET reminderTime = '24:00'",
  'UPDATE settings SET overdueDays = 0',
  "INSERT INTO settings VALUES (2, 1, 0, '09:00', 30)",
])('a CHECK constraint rejects: %s', async (statement) => {
  await expect(applyStatement(statement)).rejects.toThrow('CHECK constraint failed');
});

it.each([
  "INSERT INTO connections VALUES ('other', 'sam', 'zoe', NULL, NULL, '')",
  "INSERT INTO groups VALUES ('other', 'WORK', '#000000', 'work', 'work')",
  "INSERT INTO tags VALUES ('other', 'Buyer', 'buyer', 'buyer')",
  "INSERT INTO fieldDefs VALUES ('other', 'KIDS', 'text', 3, 'kids')",
  "INSERT INTO entries VALUES ('other', '2027-01-05', '', '', '')",
  'INSERT INTO personGroups SELECT * FROM personGroups',
  'INSERT INTO personTags SELECT * FROM personTags',
  'INSERT INTO fieldValues SELECT * FROM fieldValues',
  'INSERT INTO entryPeople SELECT * FROM entryPeople',
])('a UNIQUE constraint rejects: %s', async (statement) => {
  await expect(applyStatement(statement)).rejects.toThrow('UNIQUE constraint failed');
});

it.each([
  "UPDATE connections SET personBId = 'unknown'",
  "UPDATE personGroups SET groupId = 'unknown'",
  "UPDATE personTags SET tagId = 'unknown'",
  "UPDATE fieldValues SET personId = 'unknown'",
  "UPDATE entryPeople SET entryId = 'unknown'",
])('a foreign key rejects: %s', async (statement) => {
  await expect(applyStatement(statement)).rejects.toThrow('FOREIGN KEY constraint failed');
});

it.each([
  [
    'people',
    { connections: [], personGroups: [], personTags: [], fieldValues: [], entryPeople: [] },
  ],
  ['groups', { personGroups: [] }],
  ['tags', { personTags: [] }],
  ['fieldDefs', { fieldValues: [] }],
  ['entries', { entryPeople: [] }],
])('deleting %s cascades only to the rows that reference them', async (table, emptiedTables) => {
  const snapshot = await applyStatement(`DELETE FROM ${table}`);

  expect(snapshot).toEqual({ ...buildFullSnapshot(), [table]: [], ...emptiedTables });
});

it.each(['sam', 'zoe'])('deleting %s deletes their connection', async (personId) => {
  const { connections } = await applyStatement(`DELETE FROM people WHERE id = '${personId}'`);

  expect(connections).toEqual([]);
});
