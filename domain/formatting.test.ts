import { formatLastMet, formatPersonCount, formatShortDate } from './formatting';

it.each([
  [0, '0 people'],
  [1, '1 person'],
  [5000, '5,000 people'],
])('formats a count of %i as "%s"', (count, expectedText) => {
  expect(formatPersonCount(count)).toBe(expectedText);
});

it.each([
  [null, 'not met yet'],
  ['2027-01-08', 'last met today'],
  ['2027-01-07', 'last met yesterday'],
  ['2026-12-27', 'last met 12 days ago'],
])('formats a lastMetDate of %s as "%s"', (lastMetDate, expectedText) => {
  expect(formatLastMet(lastMetDate, '2027-01-08')).toBe(expectedText);
});

it.each([
  ['2026-12-27', 'Dec 27'],
  ['2026-01-05', 'Jan 5, 2026'],
])('adds the year to %s only if it would be ambiguous', (date, expectedText) => {
  expect(formatShortDate(date, '2027-01-08')).toBe(expectedText);
});
