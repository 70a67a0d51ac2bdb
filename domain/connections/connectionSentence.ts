import { capitalizeFirstLetter } from '../formatting';
import { getFirstName, getNameKey } from '../names';
import type { Connection } from '../types';

type NamedPerson = { id: string; name: string };
type ConnectionLabel = Pick<Connection, 'label' | 'labelSourcePersonId'>;

/** "Sam introduced by Priya" is `subjectName`, `predicate` and `objectName`. */
export type ConnectionSentence<Person> = {
  subject: Person;
  subjectName: string;
  predicate: string;
  object: Person;
  objectName: string;
  isDirected: boolean;
};

const UNLABELED_PREDICATE = 'knows';
const RIGHT_TO_LEFT_SCRIPT = /[\u0590-\u08ff]/;
const LEFT_TO_RIGHT_MARK = '\u200e';

/** Returns the first names, or the full names if the first names are equal. */
export function getDistinctNames(first: NamedPerson, second: NamedPerson): [string, string] {
  const firstNames: [string, string] = [getFirstName(first.name), getFirstName(second.name)];
  const isAmbiguous = getNameKey(firstNames[0]) === getNameKey(firstNames[1]);
  return isAmbiguous ? [first.name, second.name] : firstNames;
}

/** Orders the two people by the label's direction. Without a direction, `first` is the subject. */
export function getConnectionSentence<Person extends NamedPerson>(
  { label, labelSourcePersonId }: ConnectionLabel,
  first: Person,
  second: Person,
): ConnectionSentence<Person> {
  const isDirected = Boolean(label) && labelSourcePersonId !== null;
  const isReversed = isDirected && labelSourcePersonId === second.id;
  const [subject, object] = isReversed ? [second, first] : [first, second];
  const [subjectName, objectName] = getDistinctNames(subject, object);
  const predicate = label || UNLABELED_PREDICATE;
  return { subject, subjectName, predicate, object, objectName, isDirected };
}

/** Returns "Sam introduced by Priya". */
export function formatConnectionSentence(sentence: ConnectionSentence<NamedPerson>): string {
  const { subjectName, predicate, objectName } = sentence;
  const text = `${subjectName} ${predicate} ${objectName}`;
  // Text takes the direction of its first letter, so an Arabic subject would be drawn last.
  const needsMark = RIGHT_TO_LEFT_SCRIPT.test(subjectName) && !RIGHT_TO_LEFT_SCRIPT.test(predicate);
  return needsMark ? LEFT_TO_RIGHT_MARK + text : text;
}

/** Returns the sentence, or only the label if it reads both ways, as in "Colleague". */
export function describeConnection(
  connection: ConnectionLabel,
  first: NamedPerson,
  second: NamedPerson,
): string {
  const sentence = getConnectionSentence(connection, first, second);
  if (connection.label && !sentence.isDirected) return capitalizeFirstLetter(connection.label);
  return formatConnectionSentence(sentence);
}
