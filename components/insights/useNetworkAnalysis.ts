import { createSelector } from '@reduxjs/toolkit';

import { analyzeNetwork, type NetworkAnalysis } from '../../domain/insights/analyzeNetwork';
import type { LocalDate } from '../../domain/types';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { useToday } from '../../hooks/useToday';
import type { RootState } from '../../store/rootReducer';
import { selectGraph, selectGroups, selectSettings } from '../../store/selectors';

const selectNetworkAnalysis = createSelector(
  [
    selectGraph,
    selectGroups,
    (state: RootState) => selectSettings(state).overdueDays,
    (_state: RootState, today: LocalDate) => today,
  ],
  (graph, groups, overdueDays, today) => analyzeNetwork({ graph, groups, overdueDays, today }),
);

/** Returns the analysis of the current data. It is not recomputed while the screen is hidden. */
export function useNetworkAnalysis(): NetworkAnalysis {
  const today = useToday();
  return useFocusedSelector((state) => selectNetworkAnalysis(state, today));
}
