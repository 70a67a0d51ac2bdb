/** What the map highlights: one person with their connections, or the path between two. */
export type MapFocus =
  { kind: 'person'; personId: string } | { kind: 'path'; sourceId: string; targetId: string };
