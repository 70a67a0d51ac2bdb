import { useAppDispatch } from '../../store/hooks';
import { setMapFocus } from '../../store/mapFocusSlice';

type MapFocusActions = {
  focusPerson(personId: string): void;
  focusPath(sourceId: string, targetId: string): void;
  clearFocus(): void;
};

export function useMapFocusActions(): MapFocusActions {
  const dispatch = useAppDispatch();
  return {
    focusPerson: (personId) => dispatch(setMapFocus({ kind: 'person', personId })),
    focusPath: (sourceId, targetId) => dispatch(setMapFocus({ kind: 'path', sourceId, targetId })),
    clearFocus: () => dispatch(setMapFocus(null)),
  };
}
