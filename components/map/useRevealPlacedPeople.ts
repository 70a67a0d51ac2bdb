import { formatCount } from '../../domain/formatting';
import type { Point, Positions } from '../../domain/types';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { useAppDispatch } from '../../store/hooks';
import { clearMapFilter, selectMapFilterResult } from '../../store/mapFilter';
import { selectMapFocus } from '../../store/mapFocusSlice';
import { selectGraph } from '../../store/selectors';
import { useToast } from '../ui/ToastHost';

/** Returns a function that brings newly placed people into view, or says why they are not. */
export function useRevealPlacedPeople(
  revealPoints: (points: readonly Point[]) => void,
): (positions: Positions) => void {
  const dispatch = useAppDispatch();
  const { showToast } = useToast();
  const graph = useFocusedSelector(selectGraph);
  const { visibilities } = useFocusedSelector(selectMapFilterResult);
  const hasFocus = useFocusedSelector(selectMapFocus) !== null;

  return (positions) => {
    const shownPoints = graph.nodes
      .filter((person, index) => positions[person.id] && visibilities[index] !== 'hidden')
      .map((person) => positions[person.id]);
    if (shownPoints.length > 0) revealPoints(shownPoints);

    const hiddenCount = Object.keys(positions).length - shownPoints.length;
    if (hiddenCount > 0 && shownPoints.length === 0 && !hasFocus) {
      showToast(`Your filter hides ${formatCount(hiddenCount, 'new person', 'new people')}`, {
        label: 'Show all',
        onPress: () => dispatch(clearMapFilter()),
      });
    }
  };
}
