import type { Point } from '../types';
import type { DotSubject, LineSubject, Region } from './drawing';

export type MapNode = DotSubject &
  Point & {
    /** The person's index in the graph. */
    index: number;
    connectionCount: number;
    groupIds: readonly string[];
  };

export type MapLink = LineSubject & { source: MapNode; target: MapNode };

/** Everything that the map shows, in world coordinates. It does not depend on the camera. */
export type MapModel = {
  /** In descending label priority. */
  nodes: MapNode[];
  links: MapLink[];
  /** In descending size. */
  regions: Region[];
  /** The people whom the camera fits: those in focus, otherwise everyone shown. */
  framedNodes: MapNode[];
  /** Counts hidden people too, so it exceeds every `MapNode.index`. */
  personCount: number;
  hasFocus: boolean;
  /** Whether more than 300 people are shown undimmed. */
  isCrowded: boolean;
};
