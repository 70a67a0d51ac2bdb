import { buildConnection, buildPersonSummary } from '../../test/builders';
import type { Connection } from '../types';
import { summarizeConnections, summarizePath } from './summaries';

describe('summarizeConnections', () => {
  const sam = buildPersonSummary({ id: 'sam', name: 'Sam Rivera' });

  function buildNeighbor(id: string, overrides?: Partial<Connection>) {
    return {
      person: buildPersonSummary({ id }),
      connection: buildConnection(['sam', id], overrides),
    };
  }

  it.each([
    ['reports to', 'sam', 'Reports to Priya Nair'],
    ['reports to', 'Priya Nair', 'Priya Nair reports to Sam'],
    ['colleague', null, 'Colleague: Priya Nair'],
  ])('reads "%s" with labelSourcePersonId %s', (label, labelSourcePersonId, expected) => {
    const neighbors = [
      buildNeighbor('Leo'),
      buildNeighbor('Priya Nair', { label, labelSourcePersonId }),
    ];

    expect(summarizeConnections(sam, neighbors)).toBe(expected);
  });

  it.each([
    [[], 'Not connected to anyone yet'],
    [['Ada'], 'Knows Ada'],
    [['Ada', 'Bea', 'Cleo', 'Dev'], 'Knows Ada, Bea, Cleo and Dev'],
    [['Ada', 'Bea', 'Cleo', 'Dev', 'Eli'], 'Knows Ada, Bea, Cleo and 2 others'],
  ])('lists the unlabeled neighbors %j', (names, expected) => {
    expect(
      summarizeConnections(
        sam,
        names.map((name) => buildNeighbor(name)),
      ),
    ).toBe(expected);
  });
});

describe('summarizePath', () => {
  it.each([
    [['Hana', 'Noor'], 'Directly connected'],
    [['Hana', 'Priya Nair', 'Sam Rivera', 'Noor'], '3 steps, through Priya and Sam'],
  ])('summarizes %j', (names, expected) => {
    expect(summarizePath(names.map((id) => buildPersonSummary({ id })))).toBe(expected);
  });
});
