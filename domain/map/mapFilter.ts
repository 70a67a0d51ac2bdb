/** A named selection of people, shown as a removable chip in the filter bar. */
export type PersonSet = {
  name: string;
  personIds: string[];
  /** Also shows the direct neighbors of `personIds`, dimmed, whatever the filter's own flag says. */
  includesNeighbors: boolean;
};

/** A person matches if they are in any selected group, have any selected tag, or are in the set. */
export type MapFilter = {
  groupIds: string[];
  tagIds: string[];
  personSet: PersonSet | null;
  /** Also shows the matches' direct neighbors, dimmed. */
  includesNeighbors: boolean;
};

export const EMPTY_MAP_FILTER: MapFilter = {
  groupIds: [],
  tagIds: [],
  personSet: null,
  includesNeighbors: false,
};
