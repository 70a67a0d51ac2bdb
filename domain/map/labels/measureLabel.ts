import { labelMetrics } from '../../../constants/mapTheme';
import type { Size } from '../../types';
import type { Label } from '../drawing';

/** Approximate advance widths in DM Sans SemiBold, the widest weight in use, in em. */
const WIDTH_CLASSES: [characters: string, width: number][] = [
  [" iíìïjlI.,:;'’|", 0.27],
  ['frtł1!()/', 0.41],
  ['szJ', 0.53],
  ['kvxFL', 0.56],
  ['aáàäeéèëgyETZ-', 0.59],
  ['chnoóöuüPRSY', 0.61],
  ['BKX', 0.65],
  ['ADHNUV0', 0.71],
  ['mwM%&#…', 0.92],
  ['W@', 1.04],
];
const WIDTHS_BY_CHARACTER = new Map(
  WIDTH_CLASSES.flatMap(([characters, width]) =>
    Array.from(characters, (character): [string, number] => [character, width]),
  ),
);

const FIRST_NON_LATIN_CHARACTER = '\u0370';
const FIRST_FULL_WIDTH_CHARACTER = '\u2100';

function estimateCharacterWidth(character: string): number {
  const isEmoji = character.length > 1;
  if (isEmoji) return 1.35;
  if (character >= FIRST_FULL_WIDTH_CHARACTER) return 1.1;
  if (character !== character.toLowerCase()) return 0.78;
  return character >= FIRST_NON_LATIN_CHARACTER ? 0.68 : 0.65;
}

/**
 * Estimates the box of a label without a layout pass. The label is drawn inside that box, so an
 * estimate that is too small truncates the text and never causes an overlap.
 */
export function measureLabel(kind: Label['kind'], text: string, textScale: number): Size {
  const { fontSize, height, letterSpacing, paddingX, maxWidth } = labelMetrics[kind];
  let width = 2 * paddingX + 1;
  for (const character of kind === 'group' ? text.toUpperCase() : text) {
    const emWidth = WIDTHS_BY_CHARACTER.get(character) ?? estimateCharacterWidth(character);
    width += emWidth * fontSize + letterSpacing;
  }
  return { width: Math.min(width, maxWidth) * textScale, height: height * textScale };
}
