import { getFirstName } from '../names';
import { normalizeSearchText } from '../search/normalizeSearchText';
import { sliceExcerpt } from '../search/sliceExcerpt';
import type { LocalDate } from '../types';
import { buildNamePattern, findMention, type NamePattern } from './findMention';
import { isSentenceStart, tokenizeWords } from './tokenizeWords';

/** An entry, as it concerns one of its attendees. */
export type AttendedEntry = { text: string; note: string | null; otherAttendeeNames: string[] };

/** `text` is null if no entry says anything about the person; `date` is then their latest entry. */
export type EntryExcerpt = { date: LocalDate; text: string | null; otherAttendeeCount: number };

const MAX_EXCERPT_LENGTH = 600;
/** Only a few lines are displayed, and the mention has to be among them. */
const MAX_LENGTH_BEFORE_MENTION = 80;

/** Returns the normalized text that every mention of `name` contains. */
export function getMentionKey(name: string): string {
  return tokenizeWords(getFirstName(name))[0]?.key ?? normalizeSearchText(name);
}

/**
 * Returns what `entry` says about the attendee called `name`: their own note, else the paragraphs
 * that name them, else its opening if they were the only attendee, else null. `similarNames` are
 * the names of other people, attending or not, that must not be mistaken for `name`.
 */
export function extractEntryExcerpt(
  { text, note, otherAttendeeNames }: AttendedEntry,
  name: string,
  similarNames: readonly string[] = [],
): string | null {
  const excerpt =
    note?.trim() ||
    joinMentioningParagraphs(
      text,
      name,
      buildNamePattern(name, otherAttendeeNames, similarNames),
    ) ||
    (otherAttendeeNames.length === 0 && text.trim());
  return excerpt ? sliceExcerpt(excerpt.replace(/\n\s+/g, '\n'), 0, MAX_EXCERPT_LENGTH) : null;
}

function joinMentioningParagraphs(text: string, name: string, pattern: NamePattern): string {
  const mentionKey = getMentionKey(name);
  let joinedText = '';
  for (const paragraph of text.split('\n')) {
    if (joinedText.length > MAX_EXCERPT_LENGTH) break;
    // Tokenizing costs far more than this test.
    if (!normalizeSearchText(paragraph).includes(mentionKey)) continue;
    const start = findExcerptStart(paragraph, pattern);
    if (start !== null) joinedText += `${sliceExcerpt(paragraph, start, paragraph.length)}\n`;
  }
  return joinedText.trim();
}

/** Returns the start of the paragraph, else of the mention's sentence, else of the mention. */
function findExcerptStart(paragraph: string, pattern: NamePattern): number | null {
  const tokens = tokenizeWords(paragraph);
  const mention = findMention(tokens, pattern);
  if (mention === undefined) return null;
  const earliestStart = mention.index - MAX_LENGTH_BEFORE_MENTION;
  if (earliestStart <= 0) return 0;
  const sentenceStart = tokens.findLast(
    (token) =>
      token.index >= earliestStart && token.index <= mention.index && isSentenceStart(token),
  );
  return (sentenceStart ?? mention).index;
}
