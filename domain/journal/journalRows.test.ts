import { buildJournalRows } from './journalRows';

it('starts each month of each year with a heading', () => {
  const dates = ['2027-01-07', '2027-01-01', '2026-01-31'];

  const rows = buildJournalRows(dates.map((date) => ({ date, personIds: [], preview: null })));

  expect(rows.map((row) => `${row.kind} ${row.date}`)).toEqual([
    'monthHeading 2027-01-07',
    'entry 2027-01-07',
    'entry 2027-01-01',
    'monthHeading 2026-01-31',
    'entry 2026-01-31',
  ]);
});
