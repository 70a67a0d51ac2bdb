import fc from 'fast-check';

import { splitTextIntoChunks } from './splitTextIntoChunks';

const LIMITS = { maxLength: 16, maxLineCount: 3 };
const GRAPHEMES = ['a', '田', 'e\u0301', '🌻', '👍🏽', '❤️', '1️⃣', '👩‍👩‍👧‍👦', '🇵🇹', '🏴󠁧󠁢󠁷󠁬󠁳󠁿'];

it.each([
  ['empty text', '', []],
  ['short text', 'One\ntwo', ['One\ntwo']],
  ['text of exactly maxLength', 'abcdefg ijklmnop', ['abcdefg ijklmnop']],
  ['many short lines', 'a\nb\nc\nd\ne', ['a\nb\nc\n', 'd\ne']],
  ['paragraphs', 'One two\nthree four five', ['One two\n', 'three four five']],
  ['sentences', 'One two. Three four five', ['One two. ', 'Three four five']],
  ['words', 'one two three four five', ['one two three ', 'four five']],
  ['an unbroken run', 'abcdefghijklmnopqrs', ['abcdefghijklmnop', 'qrs']],
])('splits %s', (_description, text, expectedChunks) => {
  expect(splitTextIntoChunks(text, LIMITS)).toEqual(expectedChunks);
});

it('splits one paragraph of 100,000 characters into 50 chunks by default', () => {
  expect(splitTextIntoChunks('x'.repeat(100_000))).toHaveLength(50);
});

it('splits a grapheme cluster that exceeds maxLength', () => {
  const chunks = splitTextIntoChunks(`e${'\u0301'.repeat(20)}`, LIMITS);

  expect(chunks.map((chunk) => chunk.length)).toEqual([16, 5]);
});

it('loses no character', () => {
  const unit = fc.constantFrom(...GRAPHEMES, ' ', '. ', '\n', '\r\n');
  const property = fc.property(fc.string({ unit, size: 'medium' }), (text) => {
    expect(splitTextIntoChunks(text, LIMITS).join('')).toBe(text);
  });

  fc.assert(property, { seed: 1 });
});

it('keeps every emoji and accented letter in one chunk', () => {
  const segmenter = new Intl.Segmenter();
  const graphemeLists = fc.array(fc.constantFrom(...GRAPHEMES), { size: 'medium' });
  const property = fc.property(graphemeLists, (graphemes) => {
    const chunks = splitTextIntoChunks(graphemes.join(''), LIMITS);
    const segments = chunks.flatMap((chunk) => Array.from(segmenter.segment(chunk)));
    expect(segments.map(({ segment }) => segment)).toEqual(graphemes);
  });

  fc.assert(property, { seed: 1 });
});
