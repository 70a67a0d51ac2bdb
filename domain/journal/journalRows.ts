import type { LocalDate } from '../types';

/** A slice of an entry's text or, if `personId` is set, of that attendee's note. */
type EntryPreview = { personId: string | null; text: string };

export type EntrySummary = { date: LocalDate; personIds: string[]; preview: EntryPreview | null };

export type JournalRow =
  | { kind: 'monthHeading'; date: LocalDate }
  | { kind: 'entry'; date: LocalDate; entry: EntrySummary };

/** Inserts a heading before the first entry of each month. `entries` must be sorted by date. */
export function buildJournalRows(entries: readonly EntrySummary[]): JournalRow[] {
  return entries.flatMap((entry, index): JournalRow[] => {
    const { date } = entry;
    const entryRow: JournalRow = { kind: 'entry', date, entry };
    const startsMonth = index === 0 || getMonth(entries[index - 1].date) !== getMonth(date);
    return startsMonth ? [{ kind: 'monthHeading', date }, entryRow] : [entryRow];
  });
}

function getMonth(date: LocalDate): string {
  return date.slice(0, 'YYYY-MM'.length);
}
