import type { Random } from '../../domain/random';
import { pickItem } from './generateValues';

const PREDICATES = [
  'asked for advice on',
  'is excited about',
  'has doubts about',
  'shared an update on',
  'offered to help with',
  'wants a second opinion on',
  'is making progress on',
  'promised to send notes on',
  'is looking for a partner for',
  'told a long story about',
];
const TOPICS = [
  'the contract renewal',
  'the move to Lisbon',
  'hiring a designer',
  'the spring launch',
  'pricing for two more sites',
  'the kitchen renovation',
  'training for the marathon',
  'the seed round',
  'a talk for the conference',
  'the new café on the corner',
  'the trip to Osaka',
  'the school fundraiser',
  'a podcast about cities',
  'the grant application',
  'learning the cello',
  'next year’s budget',
];
const FOLLOW_UPS = [
  'Follow up next week.',
  'The decision is due in March.',
  'I said I would make an introduction.',
  'We agreed to talk again over lunch.',
  'Send the article we talked about.',
  'Ask how it went next time.',
  'Mornings are best for a call.',
];

export function generateSentence(random: Random, subject: string): string {
  return `${subject} ${pickItem(random, PREDICATES)} ${pickItem(random, TOPICS)}.`;
}

function generateParagraph(random: Random, subject: string): string {
  const sentences = [generateSentence(random, subject)];
  if (random() < 0.6) sentences.push(generateSentence(random, 'Also'));
  if (random() < 0.6) sentences.push(pickItem(random, FOLLOW_UPS));
  return sentences.join(' ');
}

/** Returns paragraphs about `subjects` in turn, `meanLength` characters long on average. */
export function generateText(
  random: Random,
  subjects: readonly string[],
  meanLength: number,
): string {
  const paragraphs: string[] = [];
  let remainingLength = meanLength * (0.2 + 1.6 * random());
  while (remainingLength > 0) {
    const paragraph = generateParagraph(random, subjects[paragraphs.length % subjects.length]);
    remainingLength -= paragraph.length + 2;
    if (remainingLength > 0 || paragraphs.length === 0) paragraphs.push(paragraph);
  }
  return paragraphs.join('\n\n');
}
