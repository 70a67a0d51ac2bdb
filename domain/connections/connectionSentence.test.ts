import { describeConnection, getDistinctNames } from './connectionSentence';

const SAM = { id: 'sam', name: 'Sam Rivera' };
const PRIYA = { id: 'priya', name: 'Priya Nair' };

describe('describeConnection', () => {
  it.each([
    ['subject', SAM, PRIYA],
    ['object', PRIYA, SAM],
  ])(
    'starts a directed label with its subject when the %s is passed first',
    (_role, first, second) => {
      const connection = { label: 'introduced by', labelSourcePersonId: 'sam' };

      expect(describeConnection(connection, first, second)).toBe('Sam introduced by Priya');
    },
  );

  it('marks an English sentence with an Arabic subject as left-to-right', () => {
    const connection = { label: 'mentors', labelSourcePersonId: 'noor' };
    const noor = { id: 'noor', name: 'نور' };

    expect(describeConnection(connection, noor, SAM)).toBe(`\u200e${noor.name} mentors Sam`);
  });

  it('returns an undirected label without names', () => {
    const connection = { label: 'colleague', labelSourcePersonId: null };

    expect(describeConnection(connection, SAM, PRIYA)).toBe('Colleague');
  });

  it.each([null, ''])('reads the label %p as "knows", from the first person', (label) => {
    const connection = { label, labelSourcePersonId: 'priya' };

    expect(describeConnection(connection, SAM, PRIYA)).toBe('Sam knows Priya');
  });
});

describe('getDistinctNames', () => {
  it('returns full names if the first names are equal, ignoring case', () => {
    expect(getDistinctNames(SAM, { id: 'lee', name: 'sam Lee' })).toEqual([
      'Sam Rivera',
      'sam Lee',
    ]);
  });
});
