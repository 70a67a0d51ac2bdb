import { buildBackupText } from '../../test/buildBackupText';
import { buildFullSnapshot } from '../../test/buildFullSnapshot';
import type { TableName } from '../types';
import { DamagedBackupError } from './errors';
import { parseBackup } from './parseBackup';

type RowChange = [table: TableName, changes: object];

function changeFirstRow(table: TableName, changes: object) {
  const [firstRow, ...otherRows] = buildFullSnapshot()[table];
  return buildBackupText({ [table]: [{ ...firstRow, ...changes }, ...otherRows] });
}

function duplicateFirstRow(table: TableName, changes: object) {
  const rows = buildFullSnapshot()[table];
  return buildBackupText({ [table]: [...rows, { ...rows[0], ...changes }] });
}

/** Returns null if `text` is a valid backup. */
function findDamage(text: string) {
  try {
    parseBackup(text);
    return null;
  } catch (error) {
    if (error instanceof DamagedBackupError) return error.location;
    throw error;
  }
}

it.each<RowChange>([
  ['people', { id: '../sam' }],
  ['people', { id: 'constructor' }],
  ['people', { name: ' \0' }],
  ['people', { name: 'a'.repeat(101) }],
  ['people', { closeness: 6 }],
  ['people', { closeness: '3' }],
  ['people', { notes: null }],
  ['people', { phone: 5550100 }],
  ['people', { x: null }],
  ['people', { y: 1e300 }],
  ['people', { overdueDaysOverride: 366 }],
  ['people', { isOverdueExempt: 1 }],
  ['people', { createdAt: '2027-02-30T09:00:00.000Z' }],
  ['people', { updatedAt: '2027-01-01T09:00:00' }],
  ['connections', { personBId: 'sam' }],
  ['connections', { label: 'a'.repeat(61) }],
  ['connections', { labelSourcePersonId: 'eli' }],
  ['groups', { color: 'blue' }],
  ['fieldDefs', { type: 'boolean' }],
  ['fieldDefs', { order: 0.5 }],
  ['fieldValues', { value: '12,5' }],
  ['fieldValues', { personId: 'zoe', fieldId: 'birthday', value: '1989-02-29' }],
  ['entries', { date: '2027-02-29' }],
  ['entries', { date: '2027-13-01' }],
])('refuses a row of %s with the invalid value %j', (table, changes) => {
  expect(findDamage(changeFirstRow(table, changes))).toMatchObject({ section: table });
});

it.each<[TableName, string]>([
  ['connections', 'personAId'],
  ['connections', 'personBId'],
  ['personGroups', 'personId'],
  ['personGroups', 'groupId'],
  ['personTags', 'personId'],
  ['personTags', 'tagId'],
  ['fieldValues', 'personId'],
  ['fieldValues', 'fieldId'],
  ['entryPeople', 'personId'],
  ['entryPeople', 'entryId'],
])('refuses a row of %s whose %s references nothing', (table, column) => {
  const text = changeFirstRow(table, { [column]: 'missing' });

  expect(findDamage(text)).toMatchObject({ section: table });
});

it.each<RowChange>([
  ['people', { name: 'Eli' }],
  ['connections', { id: 'reversed', personAId: 'zoe', personBId: 'sam' }],
  ['groups', { id: 'other', name: ' WORK ' }],
  ['tags', { id: 'other', name: 'Buy\0er' }],
  ['fieldDefs', { id: 'other' }],
  ['entries', { id: 'other' }],
  ['personGroups', {}],
  ['personTags', {}],
  ['fieldValues', { value: '1' }],
  ['entryPeople', { note: null }],
])('refuses a duplicate row of %s that differs only in %j', (table, changes) => {
  expect(findDamage(duplicateFirstRow(table, changes))).toMatchObject({ section: table });
});

it.each([
  ['exportedAt', 'yesterday'],
  ['entries', undefined],
  ['tags', [null]],
  ['settings', undefined],
  ['settings', { reminderOn: true, reminderTime: '24:00', overdueDays: 30 }],
  ['settings', { reminderOn: true, reminderTime: '09:00', overdueDays: 0 }],
])('refuses a backup whose %s is %j', (section, value) => {
  expect(findDamage(buildBackupText({ [section]: value }))).toEqual({ section });
});

it('refuses a complete file with a syntax error', () => {
  const text = buildBackupText().replace('"closeness":5', '"closeness":NaN');

  expect(findDamage(text)).toEqual({ section: 'syntax' });
});

describe('the location of the damage', () => {
  it('names a damaged person', () => {
    expect(findDamage(changeFirstRow('people', { closeness: 0 }))?.name).toBe('Sam Rivera');
  });

  it('omits a name that is itself invalid', () => {
    const text = changeFirstRow('people', { name: 'a'.repeat(5000) });

    expect(findDamage(text)).toEqual({ section: 'people' });
  });

  it('names the remaining person of a broken connection', () => {
    const text = changeFirstRow('connections', { personAId: 'missing' });

    expect(findDamage(text)?.name).toBe('Zoë 田中');
  });

  it('has the date of a damaged entry', () => {
    expect(findDamage(changeFirstRow('entries', { text: 7 }))?.date).toBe('2027-01-05');
  });

  it('has the person and the date of a damaged attendee', () => {
    expect(findDamage(changeFirstRow('entryPeople', { note: 7 }))).toEqual({
      section: 'entryPeople',
      name: 'Sam Rivera',
      date: '2027-01-05',
    });
  });
});
