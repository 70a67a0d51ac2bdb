const SPLIT_SURROGATE_PAIR = /^[\udc00-\udfff]|[\ud800-\udbff]$/g;

/** Returns the range of `text` without outer whitespace, with an ellipsis at each end that is cut. */
export function sliceExcerpt(text: string, start: number, maxLength: number): string {
  const end = start + maxLength;
  const excerpt = text.slice(start, end).replace(SPLIT_SURROGATE_PAIR, '').trim();
  return `${start > 0 ? '…' : ''}${excerpt}${end < text.length ? '…' : ''}`;
}
