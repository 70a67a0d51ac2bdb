import { extractSnippet } from './extractSnippet';

/** Returns the snippet as text, with its matches in brackets. */
function formatSnippet(text: string, terms: string[]) {
  return extractSnippet(text, terms, 10)
    ?.map((piece) => (piece.isMatch ? `[${piece.text}]` : piece.text))
    .join('');
}

describe('extractSnippet', () => {
  it('returns null if no term occurs', () => {
    expect(extractSnippet('Harbor', ['freight'], 10)).toBeNull();
  });

  it.each([
    ['Harbor Freightworks', 'freight', 'Harbor [Freight]works'],
    ['Café Zoë', 'zoe', 'Café [Zoë]'],
    ['Cafe\u0301 Zoe\u0308!', 'zoe', 'Cafe\u0301 [Zoe\u0308]!'],
    ['Große Straße 5', 'strasse', 'Große [Straße] 5'],
    ['Maß', 's', 'Ma[ß]'],
    ['Dan O’Neil', "o'neil", 'Dan [O’Neil]'],
    ['田中花子さん', '花子', '田中[花子]さん'],
  ])('marks the original characters of %s that match %s', (text, term, expected) => {
    expect(formatSnippet(text, [term])).toBe(expected);
  });

  it('marks every term', () => {
    expect(formatSnippet('Flat white, oat', ['oat', 'flat'])).toBe('[Flat] white, [oat]');
  });

  it('starts at a word shortly before the match', () => {
    expect(formatSnippet('Training for her first marathon', ['marathon'])).toBe(
      '…her first [marathon]',
    );
  });

  it('joins lines with a space', () => {
    expect(formatSnippet('Mia\n\nswims', ['mia'])).toBe('[Mia] swims');
  });

  it('finds a match at the end of 100,000 characters', () => {
    expect(formatSnippet(`${'ß'.repeat(99_995)} cello`, ['cello'])).toBe('…[cello]');
  });

  it('truncates the text after the match', () => {
    expect(formatSnippet(`cello ${'x'.repeat(500)}`, ['cello'])).toBe(
      `[cello] ${'x'.repeat(134)}…`,
    );
  });

  it('does not split a surrogate pair', () => {
    const emoji = '🌻'.repeat(100);

    expect(formatSnippet(`${emoji}-cello${emoji}`, ['cello'])?.isWellFormed()).toBe(true);
  });
});
