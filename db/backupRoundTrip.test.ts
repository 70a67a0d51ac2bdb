import fc from 'fast-check';

import { createLongTextSnapshot } from '../dev/datasets/createLongTextSnapshot';
import { openNodeConnection } from '../dev/node/openNodeConnection';
import { parseBackup } from '../domain/backup/parseBackup';
import { serializeBackup } from '../domain/backup/serializeBackup';
import type { Snapshot } from '../domain/types';
import { snapshotArbitrary } from '../test/arbitraries';
import { buildBackupText } from '../test/buildBackupText';
import { buildPerson, buildSnapshot } from '../test/builders';
import { buildFullSnapshot } from '../test/buildFullSnapshot';
import { createTestDatabase } from '../test/createTestDatabase';
import { dumpTables } from '../test/dumpTables';
import type { Database } from './database';
import { getSnapshot, restoreSnapshot } from './snapshotRepository';
import { TABLE_NAMES } from './tables';

const SEED = 1;
const DERIVED_COLUMNS = ['nameKey', 'searchName', 'searchText'];

async function exportText(database: Database) {
  return serializeBackup(await getSnapshot(database), new Date(0)).text;
}

async function restoreText(database: Database, text: string) {
  return restoreSnapshot(database, parseBackup(text).snapshot);
}

async function expectLosslessRoundTrip(snapshot: Snapshot) {
  const [source, target] = [openNodeConnection(), openNodeConnection()];
  const text = await exportText(await createTestDatabase(snapshot, source));

  await restoreText(await createTestDatabase({}, target), text);

  expect(await dumpTables(target)).toEqual(await dumpTables(source));
}

it.each(TABLE_NAMES)('exports every column that the schema lists for %s', async (table) => {
  const database = await createTestDatabase(buildFullSnapshot());
  const columns = await database.enqueueRead((sql) =>
    sql.getJson<string[]>('SELECT json_group_array(name) FROM pragma_table_info(?)', [table]),
  );
  const expectedColumns = columns.filter((column) => !DERIVED_COLUMNS.includes(column));

  const [exportedRow] = JSON.parse(await exportText(database))[table];

  expect(Object.keys(exportedRow).sort()).toEqual(expectedColumns.sort());
});

it('exports any data exactly as it was entered', async () => {
  await fc.assert(
    fc.asyncProperty(snapshotArbitrary, async (snapshot) => {
      const text = await exportText(await createTestDatabase(snapshot));

      expect(parseBackup(text).snapshot).toEqual(snapshot);
    }),
    { seed: SEED, numRuns: 30 },
  );
});

it('reproduces every stored column of any data', async () => {
  await fc.assert(fc.asyncProperty(snapshotArbitrary, expectLosslessRoundTrip), {
    seed: SEED,
    numRuns: 30,
  });
});

it('reproduces a network with the longest names, labels and notes', async () => {
  await expectLosslessRoundTrip(createLongTextSnapshot('2027-01-08'));
});

it.each([
  ['x = 0 and a negative y', { x: 0, y: -1234.5678901234567 }],
  ['emoji and quotes', { name: '🧗🏽‍♀️ "Sam" O\'Neil' }],
  ['100,000 characters', { notes: 'abcdefghi\n'.repeat(10_000) }],
])('reproduces a person with %s', async (_description, overrides) => {
  const people = [buildPerson(overrides)];
  const text = await exportText(await createTestDatabase({ people }));

  const database = await restoreText(await createTestDatabase(), text);

  expect((await getSnapshot(database)).people).toEqual(people);
});

describe('a mutated backup', () => {
  /** Strings, literals and punctuation. */
  const tokens = buildBackupText().match(/"(?:\\.|[^"\\])*"|[\w.-]+|./g) ?? [];
  const replacementArbitrary = fc.oneof(
    fc.constantFrom(...tokens),
    fc.constantFrom('', 'null', 'true', '0', '3', '-1.5', '1e999', '""', '"\\u0000"', '[]', '{}'),
  );
  const mutatedTextArbitrary = fc
    .tuple(fc.noBias(fc.nat(tokens.length - 1)), replacementArbitrary)
    .map(([index, replacement]) => tokens.with(index, replacement).join(''));

  function countRows(snapshot: Snapshot) {
    return TABLE_NAMES.map((table) => snapshot[table].length);
  }

  it('is either restored whole, or refused by validation with nothing changed', async () => {
    const initialData = buildSnapshot({ people: [buildPerson({ id: 'eli' })] });
    const connection = openNodeConnection();
    const outcomes = new Set<string>();

    await fc.assert(
      fc.asyncProperty(mutatedTextArbitrary, async (text) => {
        const database = await createTestDatabase(initialData, connection);

        const [result] = await Promise.allSettled([restoreText(database, text)]);

        outcomes.add(result.status);
        if (result.status === 'fulfilled') {
          expect(countRows(await getSnapshot(database))).toEqual(countRows(JSON.parse(text)));
        } else {
          expect(result.reason.name).toMatch(/BackupError$/);
          expect(await getSnapshot(database)).toEqual(initialData);
        }
      }),
      { seed: SEED, numRuns: 400 },
    );

    expect(outcomes).toEqual(new Set(['fulfilled', 'rejected']));
  });
});
