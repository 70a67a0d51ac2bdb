import { useMemo, useState, type ReactNode } from 'react';

import { capitalizeFirstLetter, formatCount, formatLastMet } from '../../domain/formatting';
import { listNeighbors } from '../../domain/graph/listNeighbors';
import { getFirstName } from '../../domain/names';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { useToday } from '../../hooks/useToday';
import { selectGraph } from '../../store/selectors';
import { useOpenPerson } from '../people/useOpenPerson';
import { PersonPicker } from '../search/PersonPicker';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { ScrollBody } from '../ui/ScrollBody';
import { Section } from '../ui/Section';
import { ConnectionsSummary } from './ConnectionsSummary';
import { LastDiscussed } from './LastDiscussed';
import { NeighborList } from './NeighborList';
import { RecallSheet } from './RecallSheet';
import { useFocusedPerson } from './useFocusedPerson';
import { useMapFocusActions } from './useMapFocusActions';

type Props = {
  personId: string;
  /** Reports the collapsed height only: the expanded sheet leaves too little map to fit. */
  onHeightChange(height: number): void;
};

const MAX_HEIGHT_RATIO = 0.74;

export function FocusSheet({ personId, onHeightChange }: Props): ReactNode {
  const openPerson = useOpenPerson();
  const today = useToday();
  const person = useFocusedPerson(personId);
  const graph = useFocusedSelector(selectGraph);
  const neighbors = useMemo(() => listNeighbors(graph, personId), [graph, personId]);
  const { focusPerson, focusPath } = useMapFocusActions();
  const [expandedPersonId, setExpandedPersonId] = useState<string | null>(null);
  const [isPickingTarget, setIsPickingTarget] = useState(false);
  if (person === undefined) return null;

  const isExpanded = expandedPersonId === personId;
  const lastMet = capitalizeFirstLetter(formatLastMet(person.lastMetDate, today));
  // The no-break space keeps the number with its noun when the subtitle wraps.
  const connectionCount = formatCount(neighbors.length, 'connection').replace(' ', '\u00a0');

  function handleNeighborPress(neighborId: string): void {
    setExpandedPersonId(null);
    focusPerson(neighborId);
  }

  return (
    <>
      <RecallSheet
        title={person.name}
        subtitle={`${lastMet} · ${connectionCount}`}
        leading={<Avatar person={person} size={48} />}
        maxHeightRatio={MAX_HEIGHT_RATIO}
        onHeightChange={isExpanded ? undefined : onHeightChange}
      >
        {isExpanded ? (
          <>
            <Section
              title="Connections"
              count={neighbors.length}
              action={{ label: 'Show less', onPress: () => setExpandedPersonId(null) }}
            />
            <NeighborList
              person={person}
              neighbors={neighbors}
              onNeighborPress={handleNeighborPress}
            />
          </>
        ) : (
          <ScrollBody>
            <LastDiscussed personId={personId} numberOfLines={3} />
            <ConnectionsSummary
              person={person}
              neighbors={neighbors}
              onExpand={() => setExpandedPersonId(personId)}
            />
          </ScrollBody>
        )}
        <ButtonRow>
          <Button isFlexible label="Open" onPress={() => openPerson(personId)} />
          <Button
            isFlexible
            variant="secondary"
            label="Path to…"
            onPress={() => setIsPickingTarget(true)}
          />
        </ButtonRow>
      </RecallSheet>
      {isPickingTarget && (
        <PersonPicker
          autoFocus
          title={`From ${getFirstName(person.name)} to…`}
          excludedIds={[personId]}
          onSelect={(targetId) => focusPath(personId, targetId)}
          onClose={() => setIsPickingTarget(false)}
        />
      )}
    </>
  );
}
