import type { ConnectionSummary } from '../types';
import type { LabelDirection } from './connectionInput';

export type LabelUsage = {
  label: string;
  /** Equal for labels that differ only in case and outer whitespace. */
  key: string;
  useCount: number;
  directedCount: number;
};

const DEFAULT_LABELS = [
  'introduced by',
  'colleague',
  'friend',
  'reports to',
  'client of',
  'family',
];
const MAX_SUGGESTION_COUNT = 6;
const TRAILING_PREPOSITION = /\s(by|for|from|of|to)$/;

/** Returns the labels in use, the most used first, followed by the unused default labels. */
export function listLabelUsages(connections: readonly ConnectionSummary[]): LabelUsage[] {
  const usagesByKey = new Map<string, LabelUsage>();

  function getOrCreateUsage(label: string): LabelUsage {
    const key = getLabelKey(label);
    const usage = usagesByKey.get(key) ?? { label, key, useCount: 0, directedCount: 0 };
    usagesByKey.set(key, usage);
    return usage;
  }

  connections.forEach(({ label, labelSourcePersonId }) => {
    if (!label) return;
    const usage = getOrCreateUsage(label);
    usage.useCount += 1;
    if (labelSourcePersonId !== null) usage.directedCount += 1;
  });
  DEFAULT_LABELS.forEach(getOrCreateUsage);
  return [...usagesByKey.values()].sort((first, second) => second.useCount - first.useCount);
}

/**
 * Returns the labels that contain `text`. If `text` is one of the most used labels, all of those
 * are returned, so that choosing a suggestion leaves the others available.
 */
export function suggestLabels(usages: readonly LabelUsage[], text: string): LabelUsage[] {
  const textKey = getLabelKey(text);
  const topUsages = usages.slice(0, MAX_SUGGESTION_COUNT);
  if (topUsages.some(({ key }) => key === textKey)) return topUsages;
  return usages.filter(({ key }) => key.includes(textKey)).slice(0, MAX_SUGGESTION_COUNT);
}

/** Follows most uses of `label`. An unused label is directed if it ends in a preposition. */
export function inferLabelDirection(usages: readonly LabelUsage[], label: string): LabelDirection {
  const labelKey = getLabelKey(label);
  const usage = usages.find(({ key, useCount }) => key === labelKey && useCount > 0);
  const isDirected = usage
    ? usage.directedCount >= usage.useCount / 2
    : TRAILING_PREPOSITION.test(labelKey);
  return isDirected ? 'forward' : 'undirected';
}

/** Unlike `getNameKey`, it skips `normalize`, which would cross JNI per connection on Android. */
export function getLabelKey(label: string): string {
  return label.trim().toLowerCase();
}
