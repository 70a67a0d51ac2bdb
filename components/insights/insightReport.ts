import type { ReactNode } from 'react';

import type { PersonSet } from '../../domain/map/mapFilter';
import type { PersonSummary, Positions } from '../../domain/types';

export type InsightRowProps = { positions: Positions; onPress(): void };

/** One card of the Insights tab. Rows and sets are built on demand: there may be thousands. */
export type InsightReport = {
  title: string;
  description: string;
  emptyMessage: string;
  itemCount: number;
  renderRow(index: number, props: InsightRowProps): ReactNode;
  /** The people whom the map shows for one item. */
  getItemSet(index: number): PersonSet;
  /** The people whom the map shows for the whole card. */
  getCombinedSet(): PersonSet;
};

export function createPersonSet(
  name: string,
  people: readonly PersonSummary[],
  { includesNeighbors = false } = {},
): PersonSet {
  return { name, personIds: [...new Set(people.map((person) => person.id))], includesNeighbors };
}

export function createNeighborhoodSet(person: PersonSummary): PersonSet {
  return createPersonSet(person.name, [person], { includesNeighbors: true });
}
