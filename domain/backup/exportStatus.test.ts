import { isExportOverdue } from './exportStatus';

const JANUARY_1 = new Date(2027, 0, 1, 12).toISOString();

it.each([
  ['2027-01-30', false],
  ['2027-01-31', true],
])('on %s, reports a change of January 1 as overdue: %s', (today, expected) => {
  const status = { lastExportedAt: null, firstUnexportedChangeAt: JANUARY_1 };

  expect(isExportOverdue(status, today)).toBe(expected);
});

it('is not overdue if nothing has changed since an old export', () => {
  const status = { lastExportedAt: JANUARY_1, firstUnexportedChangeAt: null };

  expect(isExportOverdue(status, '2028-01-01')).toBe(false);
});
