import { splitSearchQuery } from './splitSearchQuery';

describe('splitSearchQuery', () => {
  it.each([
    ['', []],
    [' \n ', []],
    ['  Zoë   ADLER ', ['zoe', 'adler']],
    ['sam Sam', ['sam']],
    ['田中\u3000花子', ['田中', '花子']],
    ['\0', []],
  ])('splits %j into %j', (query, expectedTerms) => {
    expect(splitSearchQuery(query)).toEqual(expectedTerms);
  });
});
