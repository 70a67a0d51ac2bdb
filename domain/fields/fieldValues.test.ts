import fc from 'fast-check';

import { buildPerson, buildSnapshot } from '../../test/builders';
import { parseBackup } from '../backup/parseBackup';
import { serializeBackup } from '../backup/serializeBackup';
import { FIELD_TYPES } from '../types';
import { formatFieldValue, parseFieldValue, toFieldInputText } from './fieldValues';

const separators = fc.constantFrom('.', ',', '٫');

/** The stored values of the random keystrokes that are accepted as a number. */
const storedNumbers = fc
  .tuple(fc.string({ unit: fc.constantFrom(...'0019٥-−.,٫ ') }), separators)
  .map(([text, separator]) => parseFieldValue('number', text, separator))
  .map((result) => ('value' in result ? result.value : null))
  .filter((value) => value !== null);

describe('parseFieldValue', () => {
  it.each(FIELD_TYPES)('stores no %s value for blank text', (type) => {
    expect(parseFieldValue(type, '  ', '.')).toEqual({ value: null });
  });

  it('removes only the outer spaces of a text value', () => {
    expect(parseFieldValue('text', ' Mia,  7.5 ', ',')).toEqual({ value: 'Mia,  7.5' });
  });

  it('rejects a date that does not exist', () => {
    expect(parseFieldValue('date', '2027-02-29', '.')).toEqual({
      errorMessage: 'This isn’t a date. Choose it again.',
    });
  });

  it('leaves a number unchanged when its input is saved unedited', () => {
    const property = fc.property(storedNumbers, separators, (value, separator) => {
      const text = toFieldInputText('number', value, separator);
      expect(parseFieldValue('number', text, separator)).toEqual({ value });
    });

    fc.assert(property, { seed: 1, numRuns: 500 });
  });

  it('returns only numbers that a backup can restore', () => {
    const property = fc.property(storedNumbers, (value) => {
      const snapshot = buildSnapshot({
        people: [buildPerson({ id: 'sam' })],
        fieldDefs: [{ id: 'size', name: 'Size', type: 'number', order: 0 }],
        fieldValues: [{ personId: 'sam', fieldId: 'size', value }],
      });
      expect(parseBackup(serializeBackup(snapshot, new Date(0)).text).snapshot).toEqual(snapshot);
    });

    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});

describe('formatFieldValue', () => {
  it.each([
    ['text', 'No. 5', 'No. 5'],
    ['number', '-1234.50', '-1234,50'],
    ['date', '2027-03-31', 'March 31, 2027'],
  ] as const)('formats the %s value %s as %s', (type, value, expectedText) => {
    expect(formatFieldValue(type, value, ',')).toBe(expectedText);
  });
});
