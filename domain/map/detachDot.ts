import { batchShapes } from './batchShapes';
import type { MapScene } from './buildMapScene';
import type { Dot, Label, Line } from './drawing';

/** A dot that is drawn apart from its scene while it is dragged. */
export type DetachedDot = { dot: Dot; lines: Line[]; nameLabel: Label | undefined };

/**
 * Splits one dot, with its lines and their labels, from `scene`. All other labels stay where they
 * are. Returns null if the dot is not in the scene.
 */
export function detachDot(
  scene: MapScene,
  dotId: string,
): { detached: DetachedDot; remainder: MapScene } | null {
  const dot = scene.dots.find(({ id }) => id === dotId);
  if (!dot) return null;

  const isIncident = (line: Line): boolean => line.source === dot || line.target === dot;
  const incidentLines = scene.lines.filter(isIncident);
  const incidentIds = new Set(incidentLines.map((line) => line.link.id));
  const nameLabel = scene.labels.find(({ kind, id }) => kind === 'name' && id === dotId);

  const dots = scene.dots.filter((other) => other !== dot);
  const lines = scene.lines.filter((line) => !isIncident(line));
  const labels = scene.labels.filter(
    (label) => label !== nameLabel && !(label.kind === 'link' && incidentIds.has(label.id)),
  );
  return {
    detached: { dot, lines: incidentLines, nameLabel },
    remainder: { ...scene, dots, lines, labels, shapes: batchShapes(dots, lines) },
  };
}
