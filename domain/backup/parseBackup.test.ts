import { buildBackupText } from '../../test/buildBackupText';
import { buildFullSnapshot } from '../../test/buildFullSnapshot';
import { NewerBackupError, TruncatedBackupError, UnrecognizedBackupError } from './errors';
import { parseBackup } from './parseBackup';
import { isJsonObject } from './predicates';

const CLEAN_TEXT = buildBackupText();
const INDENTED_TEXT = JSON.stringify(JSON.parse(CLEAN_TEXT), null, 2);

type Entries = [string, unknown][];

/** Returns the clean text with the entries of every object transformed. */
function transformObjects(transformEntries: (entries: Entries) => Entries) {
  return JSON.stringify(JSON.parse(CLEAN_TEXT), (_key, value) =>
    isJsonObject(value) ? Object.fromEntries(transformEntries(Object.entries(value))) : value,
  );
}

it('returns the time of the export', () => {
  expect(parseBackup(CLEAN_TEXT).exportedAt).toBe('2026-12-30T11:00:00.000Z');
});

it.each([
  ['no whitespace', CLEAN_TEXT],
  ['a byte order mark', `\uFEFF${CLEAN_TEXT}`],
  ['indentation', INDENTED_TEXT],
  ['CRLF line endings', `${INDENTED_TEXT}\n`.replaceAll('\n', '\r\n')],
  ['reversed keys', transformObjects((entries) => entries.toReversed())],
  ['unknown keys', transformObjects((entries) => [...entries, ['nickname', 'Sammy']])],
  ['absent optional keys', CLEAN_TEXT.replace(/"\w+":null,|"isOverdueExempt":false,/g, '')],
  [
    'a null isOverdueExempt',
    CLEAN_TEXT.replace('"isOverdueExempt":false', '"isOverdueExempt":null'),
  ],
  ['a reversed pair', CLEAN_TEXT.replace('"sam","personBId":"zoe"', '"zoe","personBId":"sam"')],
])('reads the same data from a file with %s', (_variant, text) => {
  expect(parseBackup(text).snapshot).toStrictEqual(buildFullSnapshot());
});

it('accepts rows in any order', () => {
  const people = buildFullSnapshot().people.toReversed();
  const fieldDefs = buildFullSnapshot().fieldDefs.toReversed();

  const { snapshot } = parseBackup(buildBackupText({ people, fieldDefs }));

  expect(snapshot).toEqual({ ...buildFullSnapshot(), people, fieldDefs });
});

it('counts the length of a name in code points', () => {
  const name = '🧗'.repeat(100);

  const { snapshot } = parseBackup(CLEAN_TEXT.replace('Sam Rivera', name));

  expect(snapshot.people[0].name).toBe(name);
});

it.each([
  ['plain text', 'name,phone\nSam,555'],
  ['binary data', '\x89PNG\r\n\x1a\n\0\0'],
  ['rich text', '{\\rtf1 Sam}'],
  ['JSON null', 'null'],
  ['a JSON array', '[]'],
  ['JSON without a schemaVersion', '{"people":[]}'],
  ['another format that has a schemaVersion', '{"schemaVersion":2,"layers":[]}'],
])('refuses %s as unrecognized', (_kind, text) => {
  expect(() => parseBackup(text)).toThrow(UnrecognizedBackupError);
});

it('refuses an empty file as truncated', () => {
  expect(() => parseBackup('')).toThrow(TruncatedBackupError);
});

it('refuses every prefix that includes the first key as truncated', () => {
  for (let length = '{"schemaVersion"'.length; length < CLEAN_TEXT.length; length++) {
    expect(() => parseBackup(CLEAN_TEXT.slice(0, length))).toThrow(TruncatedBackupError);
  }
});

it('ignores braces in text when it decides that a file is truncated', () => {
  expect(() => parseBackup('{"people":[{"notes":"\\"}}')).toThrow(TruncatedBackupError);
});

it('refuses a newer schemaVersion before it checks any row', () => {
  const text = buildBackupText({ schemaVersion: 2, people: [{ fullName: 'Sam' }] });

  expect(() => parseBackup(text)).toThrow(NewerBackupError);
});
