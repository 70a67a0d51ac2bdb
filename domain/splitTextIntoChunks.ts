type ChunkLimits = {
  /** In UTF-16 code units. */
  maxLength: number;
  maxLineCount: number;
};

const DEFAULT_LIMITS: ChunkLimits = { maxLength: 2000, maxLineCount: 50 };

const ZERO_WIDTH_JOINER = '\u200d';
const LOW_SURROGATE = /[\udc00-\udfff]/;
/** A combining mark, variation selector, joiner, skin tone or flag tag. */
const LEADING_EXTENDER = /^(?:\p{M}|\u200d|[\u{1f3fb}-\u{1f3ff}]|[\u{e0020}-\u{e007f}])/u;
const REGIONAL_INDICATOR = /^[\u{1f1e6}-\u{1f1ff}]$/u;

/**
 * Splits `text` into chunks whose concatenation equals `text`. A chunk ends after a line break if
 * it has one, else after a sentence, else after a space, else between two grapheme clusters.
 */
export function splitTextIntoChunks(text: string, limits = DEFAULT_LIMITS): string[] {
  const chunks: string[] = [];
  let startIndex = 0;
  while (startIndex < text.length) {
    // Two more code units hold the code point that follows the longest possible chunk.
    const candidate = text.slice(startIndex, startIndex + limits.maxLength + 2);
    const chunk = candidate.slice(0, findChunkLength(candidate, limits));
    chunks.push(chunk);
    startIndex += chunk.length;
  }
  return chunks;
}

function findChunkLength(text: string, { maxLength, maxLineCount }: ChunkLimits): number {
  const lines = text.slice(0, maxLength).split('\n');
  if (text.length <= maxLength && lines.length <= maxLineCount) return text.length;

  const completeLines = lines.slice(0, -1).slice(0, maxLineCount);
  if (completeLines.length > 0) return completeLines.join('\n').length + 1;

  for (const separator of ['. ', '。', ' ']) {
    const separatorIndex = lines[0].lastIndexOf(separator);
    if (separatorIndex >= 0) return separatorIndex + separator.length;
  }
  for (let index = maxLength; index > 0; index -= 1) {
    if (isGraphemeBoundary(text, index)) return index;
  }
  // One grapheme cluster exceeds `maxLength`, so only its code points can be kept whole.
  return LOW_SURROGATE.test(text[maxLength]) ? maxLength + 1 : maxLength;
}

/** Covers emoji sequences and combining marks. Hermes has no `Intl.Segmenter`. */
function isGraphemeBoundary(text: string, index: number): boolean {
  return !(
    LOW_SURROGATE.test(text[index]) ||
    LEADING_EXTENDER.test(text.slice(index, index + 2)) ||
    text[index - 1] === ZERO_WIDTH_JOINER ||
    isInsideFlag(text, index)
  );
}

/** A flag is a pair of regional indicators, each two code units long. */
function isInsideFlag(text: string, index: number): boolean {
  const isIndicatorAt = (offset: number): boolean =>
    offset >= 0 && REGIONAL_INDICATOR.test(text.slice(offset, offset + 2));
  let precedingCount = 0;
  while (isIndicatorAt(index - 2 * (precedingCount + 1))) precedingCount += 1;
  return isIndicatorAt(index) && precedingCount % 2 === 1;
}
