import { buildConnection } from '../../test/builders';
import { inferLabelDirection, listLabelUsages, suggestLabels } from './labelSuggestions';

function buildUsages(undirectedLabels: string[], directedLabels: string[] = []) {
  return listLabelUsages([
    ...undirectedLabels.map((label) => buildConnection(['a', 'b'], { label })),
    ...directedLabels.map((label) =>
      buildConnection(['a', 'b'], { label, labelSourcePersonId: 'a' }),
    ),
  ]);
}

function listSuggestions(usedLabels: string[], text = '') {
  return suggestLabels(buildUsages(usedLabels), text).map(({ label }) => label);
}

describe('suggestLabels', () => {
  it('suggests the default labels if none is in use', () => {
    expect(listSuggestions([])).toEqual([
      'introduced by',
      'colleague',
      'friend',
      'reports to',
      'client of',
      'family',
    ]);
  });

  it('ranks labels by use count, before the defaults', () => {
    const suggestions = listSuggestions(['cousin', 'neighbor', 'neighbor']);

    expect(suggestions.slice(0, 3)).toEqual(['neighbor', 'cousin', 'introduced by']);
  });

  it('merges labels that differ only in case', () => {
    expect(listSuggestions(['Friend', 'friend'], 'fri')).toEqual(['Friend']);
  });

  it('keeps the other suggestions once one is chosen', () => {
    expect(listSuggestions([], 'friend')).toHaveLength(6);
  });
});

describe('inferLabelDirection', () => {
  it.each([
    ['introduced by', 'forward'],
    ['Godparent OF', 'forward'],
    ['colleague', 'undirected'],
    ['rugby', 'undirected'],
  ])('reads the unused label "%s" as %s', (label, expectedDirection) => {
    expect(inferLabelDirection(buildUsages([]), label)).toBe(expectedDirection);
  });

  it('is directed if most uses are', () => {
    const usages = buildUsages(['mentors'], ['mentors', 'mentors']);

    expect(inferLabelDirection(usages, 'mentors')).toBe('forward');
  });

  it('is undirected if most uses are, even after a preposition', () => {
    expect(inferLabelDirection(buildUsages(['married to']), 'married to')).toBe('undirected');
  });
});
