import { countDaysSince, countDaysSinceTimestamp } from './dates';
import type { LocalDate, PersonSummary } from './types';

export type OverduePerson = {
  person: PersonSummary;
  /** Days since the person was last met or, if never met, since they were added. */
  elapsedDays: number;
  thresholdDays: number;
};

/** Returns the people past their threshold: the longest overdue first, then the closest. */
export function findOverduePeople(
  people: readonly PersonSummary[],
  overdueDays: number,
  today: LocalDate,
): OverduePerson[] {
  return people
    .filter((person) => !person.isOverdueExempt)
    .map((person) => ({
      person,
      elapsedDays:
        person.lastMetDate === null
          ? countDaysSinceTimestamp(person.createdAt, today)
          : countDaysSince(person.lastMetDate, today),
      thresholdDays: person.overdueDaysOverride ?? overdueDays,
    }))
    .filter((candidate) => countExcessDays(candidate) > 0)
    .sort(
      (first, second) =>
        countExcessDays(second) - countExcessDays(first) ||
        second.person.closeness - first.person.closeness,
    );
}

function countExcessDays({ elapsedDays, thresholdDays }: OverduePerson): number {
  return elapsedDays - thresholdDays;
}
