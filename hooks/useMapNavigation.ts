import { router } from 'expo-router';

import type { PersonSet } from '../domain/map/mapFilter';
import { useAppDispatch } from '../store/hooks';
import { updateMapFilter } from '../store/mapFilter';
import { setMapFocus } from '../store/mapFocusSlice';

type MapNavigation = {
  /** Opens the map focused on one person, even if the filter hides them. */
  showPersonOnMap(personId: string): void;
  /** Opens the map filtered to `personSet` alone. */
  showPersonSetOnMap(personSet: PersonSet): void;
};

function openMapTab(): void {
  if (router.canDismiss()) router.dismissTo('/');
  else router.navigate('/');
}

export function useMapNavigation(): MapNavigation {
  const dispatch = useAppDispatch();
  return {
    showPersonOnMap(personId) {
      dispatch(setMapFocus({ kind: 'person', personId }));
      openMapTab();
    },
    showPersonSetOnMap(personSet) {
      dispatch(setMapFocus(null));
      dispatch(updateMapFilter({ groupIds: [], tagIds: [], personSet }));
      openMapTab();
    },
  };
}
