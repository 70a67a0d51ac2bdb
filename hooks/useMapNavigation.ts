import type { PersonSet } from '../domain/map/mapFilter';
import { useAppDispatch } from '../store/hooks';
import { updateMapFilter } from '../store/mapFilter';
import { setMapFocus } from '../store/mapFocusSlice';
import { openTab } from './openTab';

type MapNavigation = {
  /** Opens the map focused on one person, even if the filter hides them. */
  showPersonOnMap(personId: string): void;
  /** Opens the map filtered to `personSet` alone. */
  showPersonSetOnMap(personSet: PersonSet): void;
};

export function useMapNavigation(): MapNavigation {
  const dispatch = useAppDispatch();
  return {
    showPersonOnMap(personId) {
      dispatch(setMapFocus({ kind: 'person', personId }));
      openTab('/');
    },
    showPersonSetOnMap(personSet) {
      dispatch(setMapFocus(null));
      dispatch(updateMapFilter({ groupIds: [], tagIds: [], personSet }));
      openTab('/');
    },
  };
}
