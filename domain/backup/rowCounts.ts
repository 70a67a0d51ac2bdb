import type { Snapshot } from '../types';

/** The counts by which the user compares a backup with the current data. */
export type RowCounts = { people: number; connections: number; entries: number };

export function countSnapshotRows({ people, connections, entries }: Snapshot): RowCounts {
  return { people: people.length, connections: connections.length, entries: entries.length };
}

export function hasRows(counts: RowCounts): boolean {
  return Object.values(counts).some((count) => count > 0);
}
