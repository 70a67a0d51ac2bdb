import { buildPersonSummary } from '../test/builders';
import { findOverduePeople } from './overdue';

function findOverdueIds(...people) {
  return findOverduePeople(people.map(buildPersonSummary), 30, '2027-03-31').map(
    ({ person }) => person.id,
  );
}

function createLocalTimestamp(localDateTime) {
  return new Date(localDateTime).toISOString();
}

it.each([
  ['met exactly 30 days ago', { lastMetDate: '2027-03-01' }, []],
  ['met 31 days ago', { lastMetDate: '2027-02-28' }, ['sam']],
  ['never met and added 30 days ago', { createdAt: createLocalTimestamp('2027-03-01T00:10') }, []],
  [
    'never met and added 31 days ago',
    { createdAt: createLocalTimestamp('2027-02-28T23:50') },
    ['sam'],
  ],
  ['past a shorter override', { lastMetDate: '2027-03-20', overdueDaysOverride: 7 }, ['sam']],
  ['within a longer override', { lastMetDate: '2027-01-20', overdueDaysOverride: 90 }, []],
  ['exempt', { lastMetDate: '2020-01-01', isOverdueExempt: true }, []],
  ['met on a later date in another time zone', { lastMetDate: '2027-04-01' }, []],
])('evaluates a person who is %s', (_name, person, expectedIds) => {
  expect(findOverdueIds(person)).toEqual(expectedIds);
});

it('sorts by the days past each person’s own threshold', () => {
  const ids = findOverdueIds(
    { id: 'quarterly', lastMetDate: '2026-12-25', overdueDaysOverride: 90 },
    { id: 'weekly', lastMetDate: '2027-03-01', overdueDaysOverride: 7 },
  );

  expect(ids).toEqual(['weekly', 'quarterly']);
});

it('sorts equally overdue people by closeness', () => {
  const ids = findOverdueIds(
    { id: 'distant', lastMetDate: '2027-01-01', closeness: 1 },
    { id: 'close', lastMetDate: '2027-01-01', closeness: 5 },
  );

  expect(ids).toEqual(['close', 'distant']);
});
