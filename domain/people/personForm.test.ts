import { toPersonFormValues, toPersonProfile, type FieldContext } from './personForm';
import { createPersonFormSchema } from './personFormSchema';
import { EMPTY_PERSON_PROFILE } from './personProfile';

const CONTEXT: FieldContext = {
  fieldDefs: [{ id: 'rate', name: 'Rate', type: 'number', order: 0 }],
  decimalSeparator: ',',
};
const PROFILE = { ...EMPTY_PERSON_PROFILE, name: 'Sam' };
const VALUES = toPersonFormValues(PROFILE, CONTEXT);

describe('toPersonProfile', () => {
  it.each([
    { fieldValues: { rate: '-12.50' } },
    { overdueDaysOverride: 14 },
    { isOverdueExempt: true },
    { phone: '555', email: 'sam@a.example', contactRef: '7' },
  ])('restores %j from its form values', (overrides) => {
    const profile = { ...PROFILE, ...overrides };

    expect(toPersonProfile(toPersonFormValues(profile, CONTEXT), '', CONTEXT)).toEqual(profile);
  });

  it('stores nothing for blank inputs', () => {
    const values = { ...VALUES, phone: ' ', email: ' ', fieldTexts: { rate: ' ' } };

    expect(toPersonProfile(values, '', CONTEXT)).toEqual(PROFILE);
  });

  it('reads an interval in Arabic-Indic digits', () => {
    const values = { ...VALUES, overdueMode: 'custom' as const, overdueDaysText: '١٤' };

    expect(toPersonProfile(values, '', CONTEXT).overdueDaysOverride).toBe(14);
  });

  it('ignores the interval unless the mode is custom', () => {
    const profile = toPersonProfile({ ...VALUES, overdueDaysText: '14' }, '', CONTEXT);

    expect(profile.overdueDaysOverride).toBeNull();
  });
});

describe('createPersonFormSchema', () => {
  const schema = createPersonFormSchema(CONTEXT);

  it.each([
    { name: '🌻'.repeat(100) },
    { email: ' ирина@почта.example ' },
    { fieldTexts: { rate: ' 12,5 ' } },
    { overdueMode: 'custom', overdueDaysText: '1' },
    { overdueMode: 'custom', overdueDaysText: '365' },
    { overdueMode: 'custom', overdueDaysText: '١٤' },
    { overdueMode: 'never', overdueDaysText: '999' },
  ])('accepts %j', (overrides) => {
    expect(schema.isValidSync({ ...VALUES, ...overrides })).toBe(true);
  });

  it.each([
    [{ name: '  ' }, 'name'],
    [{ name: 'x'.repeat(101) }, 'name'],
    [{ email: 'sam at home' }, 'email'],
    [{ fieldTexts: { rate: 'high' } }, 'fieldTexts.rate'],
    [{ overdueMode: 'custom', overdueDaysText: '' }, 'overdueDaysText'],
    [{ overdueMode: 'custom', overdueDaysText: '0' }, 'overdueDaysText'],
    [{ overdueMode: 'custom', overdueDaysText: '1.5' }, 'overdueDaysText'],
    [{ overdueMode: 'custom', overdueDaysText: '366' }, 'overdueDaysText'],
  ])('rejects %j at %s', async (overrides, path) => {
    await expect(schema.validate({ ...VALUES, ...overrides })).rejects.toMatchObject({ path });
  });
});
