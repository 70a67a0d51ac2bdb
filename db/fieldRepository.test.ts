import type { Snapshot } from '../domain/types';
import { buildPerson } from '../test/builders';
import { createTestDatabase } from '../test/createTestDatabase';
import { expectRollbackAtEachStatement } from '../test/failureInjection';
import type { Database } from './database';
import { DuplicateNameError } from './errors';
import {
  countFieldValues,
  deleteFieldDef,
  insertFieldDef,
  listFieldDefs,
  moveFieldDef,
  renameFieldDef,
} from './fieldRepository';

const DATA: Partial<Snapshot> = {
  people: [buildPerson({ id: 'sam' }), buildPerson({ id: 'eli' })],
  fieldDefs: [
    { id: 'size', name: 'Size', type: 'number', order: 9 },
    { id: 'kids', name: 'Kids', type: 'text', order: 4 },
    { id: 'birthday', name: 'Birthday', type: 'date', order: 4 },
  ],
  fieldValues: [
    { personId: 'sam', fieldId: 'kids', value: 'Mia, 7' },
    { personId: 'eli', fieldId: 'kids', value: 'None' },
    { personId: 'sam', fieldId: 'size', value: '12' },
  ],
};

async function listFieldNames(database: Database) {
  return (await listFieldDefs(database)).map((field) => field.name);
}

describe('insertFieldDef', () => {
  it('appends the field', async () => {
    const database = await createTestDatabase(DATA);

    await insertFieldDef(database, { name: 'Coffee', type: 'text' });

    expect(await listFieldNames(database)).toEqual(['Birthday', 'Kids', 'Size', 'Coffee']);
  });

  it('rejects a name that differs only in case', async () => {
    const database = await createTestDatabase(DATA);

    const result = insertFieldDef(database, { name: 'KIDS', type: 'number' });

    await expect(result).rejects.toThrow(DuplicateNameError);
  });
});

describe('renameFieldDef', () => {
  it('accepts a change of case', async () => {
    const database = await createTestDatabase(DATA);

    await renameFieldDef(database, { id: 'size', name: 'SIZE' });

    expect(await listFieldNames(database)).toEqual(['Birthday', 'Kids', 'SIZE']);
  });

  it('rejects the name of another field', async () => {
    const database = await createTestDatabase(DATA);

    const result = renameFieldDef(database, { id: 'size', name: 'Kids' });

    await expect(result).rejects.toThrow(DuplicateNameError);
  });
});

describe('moveFieldDef', () => {
  it.each([
    ['kids', -1, ['Kids', 'Birthday', 'Size']],
    ['kids', 1, ['Birthday', 'Size', 'Kids']],
    ['birthday', -1, ['Birthday', 'Kids', 'Size']],
    ['size', 1, ['Birthday', 'Kids', 'Size']],
  ] as const)('moves %s by %i to give %j', async (fieldId, offset, expectedNames) => {
    const database = await createTestDatabase(DATA);

    await moveFieldDef(database, { fieldId, offset });

    expect(await listFieldNames(database)).toEqual(expectedNames);
  });

  it('rolls back after a failure at any statement', async () => {
    await expectRollbackAtEachStatement(DATA, (database) =>
      moveFieldDef(database, { fieldId: 'kids', offset: 1 }),
    );
  });
});

describe('countFieldValues', () => {
  it('counts the values of each field', async () => {
    expect(await countFieldValues(await createTestDatabase(DATA))).toEqual({ kids: 2, size: 1 });
  });
});

describe('deleteFieldDef', () => {
  it('deletes the values of that field only', async () => {
    const database = await createTestDatabase(DATA);

    await deleteFieldDef(database, 'kids');

    expect(await countFieldValues(database)).toEqual({ size: 1 });
  });

  it('rolls back after a failure at any statement', async () => {
    await expectRollbackAtEachStatement(DATA, (database) => deleteFieldDef(database, 'kids'));
  });
});
