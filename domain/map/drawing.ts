import { dotStyle } from '../../constants/mapTheme';
import { closenessStyles } from '../../constants/theme';
import type { Closeness, Point } from '../types';
import { formatPathPoint } from './pathData';
import type { Rect } from './rect';

// The parts of a drawing, in screen points. They are independent of the renderer.

export type Emphasis = 'dimmed' | 'normal' | 'highlighted';

export type DotSubject = {
  id: string;
  /** An empty name gets no label. */
  name: string;
  closeness: Closeness;
  /** A highlighted dot has a ring. */
  emphasis: Emphasis;
};

export type Dot = DotSubject &
  Point & {
    radius: number;
    /** The center as path data, formatted once for the dot and all of its lines. */
    pathPoint: string;
  };

export type LineSubject = {
  id: string;
  label: string | null;
  /** Draws an arrow at the target. */
  isDirected: boolean;
  emphasis: Emphasis;
};

export type Line = { source: Dot; target: Dot; link: LineSubject };

/** The ellipse that the members of a group occupy. */
export type Region = Point & {
  id: string;
  name: string;
  color: string;
  radiusX: number;
  radiusY: number;
};

/** `id` is that of the labeled dot, line or region. */
export type Label = { id: string; text: string; rect: Rect } & (
  | { kind: 'name'; emphasis: Emphasis; align: LabelAlignment; hasBacking: boolean }
  | { kind: 'link'; emphasis: Emphasis }
  | { kind: 'group'; color: string; isPill: boolean }
);

export type LabelAlignment = 'start' | 'center' | 'end';

export function createDot(subject: DotSubject, { x, y }: Point, dotScale: number): Dot {
  const { id, name, closeness, emphasis } = subject;
  const radius = closenessStyles[closeness].radius * dotScale;
  return { id, name, closeness, emphasis, x, y, radius, pathPoint: formatPathPoint(x, y) };
}

/** Returns the radius of `dot` including its ring. */
export function getOuterRadius(dot: Dot): number {
  return dot.emphasis === 'highlighted'
    ? dot.radius * dotStyle.ringRatio + dotStyle.ringGap
    : dot.radius;
}

/** `fraction` runs from 0 at the source of the line to 1 at its target. */
export function getPointAlong({ source, target }: Line, fraction: number): Point {
  return {
    x: source.x + (target.x - source.x) * fraction,
    y: source.y + (target.y - source.y) * fraction,
  };
}
