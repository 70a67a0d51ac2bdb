import { addDays, countDaysSince, isLocalDate, parseLocalDate, toLocalDate } from './dates';

it.each([
  ['2027-02-08', '2027-03-20', 40],
  ['2028-02-28', '2028-03-01', 2],
  ['2027-03-21', '2027-03-20', 0],
])('counts the days from %s to %s as %i', (date, today, expectedCount) => {
  expect(countDaysSince(date, today)).toBe(expectedCount);
});

it('subtracts days across a year boundary', () => {
  expect(addDays('2027-01-08', -12)).toBe('2026-12-27');
});

it('converts a date to local midnight and back', () => {
  expect(toLocalDate(parseLocalDate('2027-03-14'))).toBe('2027-03-14');
});

it.each([
  ['2028-02-29', true],
  ['2027-02-29', false],
  ['2027-13-01', false],
  ['2027-1-5', false],
  ['2027-01-05T00:00', false],
])('reports whether %s is a date: %s', (text, expectedResult) => {
  expect(isLocalDate(text)).toBe(expectedResult);
});
