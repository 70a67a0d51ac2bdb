import { buildPersonSummary } from '../../test/builders';
import { sortByLastMet } from './sortByLastMet';

function sortNames(lastMetDates: Record<string, string | null>) {
  const people = Object.entries(lastMetDates).map(([id, lastMetDate]) =>
    buildPersonSummary({ id, lastMetDate }),
  );
  return sortByLastMet(people).map((person) => person.name);
}

describe('sortByLastMet', () => {
  it('sorts from most recently met to never met', () => {
    expect(sortNames({ Ada: null, Ben: '2026-12-31', Zoe: '2027-01-02' })).toEqual([
      'Zoe',
      'Ben',
      'Ada',
    ]);
  });

  it('sorts people met on the same date by name', () => {
    expect(sortNames({ Zoe: '2027-01-02', ada: '2027-01-02' })).toEqual(['ada', 'Zoe']);
  });
});
