import { getFirstName } from '../names';
import { isFollowedByVerb, isUsedAsName } from './isUsedAsName';
import {
  isAfterPunctuation,
  isCapitalized,
  isSentenceStart,
  tokenizeWords,
  type WordToken,
} from './tokenizeWords';

type Tokens = readonly WordToken[];

/** The forms of one person's name, and which of them identify the person in one entry. */
export type NamePattern = {
  fullName: Tokens;
  firstName: Tokens;
  isFullNameUnique: boolean;
  isFirstNameUnique: boolean;
  /** The names of other people, inside which a form of this name does not count. */
  otherNames: Tokens[];
};

const HAN_LETTER = /[\u3400-\u9fff]/;
const CAPITALIZED_NON_NAME = /^(i|(mon|tues|wednes|thurs|fri|satur|sun)day|c[efot]o|vp|q[1-4])$/;
const LOCATIVE_PREPOSITION = /^(at|in|near|outside|during)$/;

function tokenizeFirstName(name: string): Tokens {
  return tokenizeWords(getFirstName(name));
}

function isSameName(first: Tokens, second: Tokens): boolean {
  return first.length === second.length && isNameAt(first, 0, second);
}

export function buildNamePattern(
  name: string,
  otherAttendeeNames: readonly string[],
  similarNames: readonly string[],
): NamePattern {
  const fullName = tokenizeWords(name);
  const firstName = tokenizeFirstName(name);
  return {
    fullName,
    firstName,
    isFullNameUnique: !otherAttendeeNames.some((other) =>
      isSameName(tokenizeWords(other), fullName),
    ),
    isFirstNameUnique: !otherAttendeeNames.some((other) =>
      isSameName(tokenizeFirstName(other), firstName),
    ),
    otherNames: [...otherAttendeeNames, ...similarNames].map(tokenizeWords),
  };
}

/** Returns the first of `tokens` that begins a mention of the person. */
export function findMention(tokens: Tokens, pattern: NamePattern): WordToken | undefined {
  return tokens.find(
    (_, start) => isFullNameAt(tokens, start, pattern) || isFirstNameAt(tokens, start, pattern),
  );
}

function isNameAt(tokens: Tokens, start: number, name: Tokens): boolean {
  if (name.length === 0 || start < 0 || start + name.length > tokens.length) return false;
  return name.every((part, offset) => {
    const token = tokens[start + offset];
    const isInterrupted = offset > 0 && isAfterPunctuation(token) && !isAfterPunctuation(part);
    return token.key === part.key && !isInterrupted;
  });
}

/** A name of one word is held to the stricter rules of a first name. */
function isFullNameAt(tokens: Tokens, start: number, pattern: NamePattern): boolean {
  const { fullName, firstName, isFullNameUnique, otherNames } = pattern;
  return (
    isFullNameUnique &&
    fullName.length > firstName.length &&
    isNameAt(tokens, start, fullName) &&
    !isInsideLongerName(tokens, start, fullName.length, otherNames)
  );
}

function isFirstNameAt(tokens: Tokens, start: number, pattern: NamePattern): boolean {
  const { firstName, isFirstNameUnique, otherNames } = pattern;
  return (
    isFirstNameUnique &&
    isNameAt(tokens, start, firstName) &&
    !isInsideLongerName(tokens, start, firstName.length, otherNames) &&
    !isPrecededByOtherName(tokens, start, pattern) &&
    !isOtherSurname(tokens[start + firstName.length], pattern) &&
    isUsedAsName(tokens, start)
  );
}

function isInsideLongerName(
  tokens: Tokens,
  start: number,
  length: number,
  names: Tokens[],
): boolean {
  return names.some(
    (name) =>
      name.length > length &&
      name.some(
        (_, offset) => offset + length <= name.length && isNameAt(tokens, start - offset, name),
      ),
  );
}

/** Returns whether `next` extends the first name before it into the name of someone else. */
function isOtherSurname(
  next: WordToken | undefined,
  { fullName, firstName }: NamePattern,
): boolean {
  if (next === undefined || isAfterPunctuation(next)) return false;
  if (HAN_LETTER.test(firstName[0].text) && HAN_LETTER.test(next.text)) {
    // A Chinese full name is one word, and any character may follow it.
    const isWholeName = firstName.length > 1 && firstName.length === fullName.length;
    return !isWholeName && next.separator === '';
  }
  return isUnrelatedProperNoun(next, fullName);
}

/** Matches "Ann" in "with Mary Ann". The capital of a sentence's first word proves nothing. */
function isPrecededByOtherName(tokens: Tokens, start: number, { fullName }: NamePattern): boolean {
  if (start === 0 || isAfterPunctuation(tokens[start])) return false;
  const previous = tokens[start - 1];
  return (
    !isSentenceStart(previous) &&
    isUnrelatedProperNoun(previous, fullName) &&
    !isSubjectAfterLocation(tokens, start)
  );
}

/** Matches "Sam" in "At Northwind Sam said", but not "Ann" in "at Mary Ann’s place". */
function isSubjectAfterLocation(tokens: Tokens, start: number): boolean {
  let index = start - 1;
  while (isCapitalized(tokens[index]) && !isSentenceStart(tokens[index])) index -= 1;
  return LOCATIVE_PREPOSITION.test(tokens[index].key) && isFollowedByVerb(tokens, start);
}

function isUnrelatedProperNoun(token: WordToken, fullName: Tokens): boolean {
  const isOwnName = fullName.some(
    ({ key }, index) => token.key === key || (index > 0 && token.key === key[0]),
  );
  return isCapitalized(token) && !isOwnName && !CAPITALIZED_NON_NAME.test(token.key);
}
