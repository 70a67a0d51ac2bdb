import { isAfterPunctuation, isLowercase, isSentenceStart, type WordToken } from './tokenizeWords';

function createWordSet(words: string): Set<string> {
  return new Set(words.split(/\s+/));
}

/** First names that are also ordinary English words. */
const COMMON_WORD_NAMES = createWordSet(
  `amber art autumn bill bob buck can carol chase chip clay cliff crystal dawn dean do drew faith
   frank gene grace grant guy hazel he holly hope hunter iris ivy jack jade joy lane long mark max
   miles my nick olive page pat penny ray rich rob rose ruby sandy sky so sue summer sun sunny the
   van violet wade will`,
);
const MONTH_NAMES = createWordSet('jan april may june august');
const WORDS_BEFORE_DATE = createWordSet(
  'in by for from of to until since this next last early late',
);
const WORDS_BEFORE_PERSON = createWordSet('with met saw ask asked tell told call called');
const IRREGULAR_VERBS = createWordSet(
  `is will can could would should might had did said told came gave got went took made sent met
   left thought brought bought isn't wasn't hasn't doesn't didn't won't can't`,
);
/** Matches "wants" and "asked", but not "discuss", "focus", "this", "always" or "need". */
const INFLECTED_VERB = /^(?!always$).+(?:[^siu]s|[^e]ed)$/;

function isVerb({ key }: WordToken): boolean {
  return IRREGULAR_VERBS.has(key) || INFLECTED_VERB.test(key);
}

export function isFollowedByVerb(tokens: readonly WordToken[], index: number): boolean {
  const next = tokens[index + 1];
  return next !== undefined && !isAfterPunctuation(next) && isVerb(next);
}

function hasPersonContext(previous?: WordToken, next?: WordToken): boolean {
  if (previous !== undefined && WORDS_BEFORE_PERSON.has(previous.key)) return true;
  if (next === undefined) return false;
  // A possessive ("Will’s") or a heading ("Will: wants a quote").
  if (isAfterPunctuation(next)) return /^['’:]/.test(next.separator);
  return next.key === 'and' || isVerb(next);
}

/**
 * Returns whether `tokens[index]`, which is spelled like a first name, refers to a person: "Will
 * wants a quote" does, and "Will call back" and "opens in June" do not. In doubt it returns false.
 */
export function isUsedAsName(tokens: readonly WordToken[], index: number): boolean {
  const token = tokens[index];
  const previous = isSentenceStart(token) ? undefined : tokens[index - 1];
  const isPersonContext = hasPersonContext(previous, tokens[index + 1]);

  if (MONTH_NAMES.has(token.key)) {
    return !isLowercase(token) && isPersonContext && !WORDS_BEFORE_DATE.has(previous?.key ?? '');
  }
  if (COMMON_WORD_NAMES.has(token.key)) {
    return !isLowercase(token) && (isPersonContext || !isSentenceStart(token));
  }
  return !isLowercase(token) || isPersonContext;
}
