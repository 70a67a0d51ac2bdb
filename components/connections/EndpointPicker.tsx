import { useMemo, type ReactNode } from 'react';

import { suggestEndpointIds } from '../../domain/connections/suggestEndpointIds';
import { useAppSelector } from '../../store/hooks';
import { selectGraph } from '../../store/selectors';
import { PersonPicker } from '../search/PersonPicker';
import { Notice } from '../ui/Notice';

type Props = {
  /** The person at the connection's other end. It is empty until one is chosen. */
  oppositeId: string;
  /** Confirms the connection that was saved just before the picker opened. */
  savedMessage?: string;
  onSelect(personId: string): unknown;
  onClose(): void;
};

export function EndpointPicker({ oppositeId, savedMessage, ...pickerProps }: Props): ReactNode {
  const graph = useAppSelector(selectGraph);
  const suggestedIds = useMemo(() => suggestEndpointIds(graph, oppositeId), [graph, oppositeId]);
  return (
    <PersonPicker
      title="Choose a person"
      canCreate
      excludedIds={[oppositeId]}
      pinnedIds={suggestedIds}
      notice={
        savedMessage !== undefined && (
          <Notice icon="checkmark-circle-outline" title={savedMessage} />
        )
      }
      {...pickerProps}
    />
  );
}
