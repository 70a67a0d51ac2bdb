import { router } from 'expo-router';
import { useDeferredValue, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { formatInteger } from '../../domain/formatting';
import { listNeighbors } from '../../domain/graph/listNeighbors';
import { useAppSelector } from '../../store/hooks';
import { selectGraph, selectPeopleById } from '../../store/selectors';
import { RadialMap } from '../recall/RadialMap';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';
import { ConnectionRow } from './ConnectionRow';
import { NoConnectionsCard } from './NoConnectionsCard';
import { openNewConnection } from './openNewConnection';

type Props = { personId: string };

/** A longer list continues on a virtualized screen of its own. */
const MAX_INLINE_ROW_COUNT = 10;
/** Later rows are below the first screenful, and mount in a background render. */
const INITIAL_ROW_COUNT = 2;

export function ConnectionsSection({ personId }: Props): ReactNode {
  const person = useAppSelector(selectPeopleById).get(personId);
  const graph = useAppSelector(selectGraph);
  const neighbors = useMemo(() => listNeighbors(graph, personId), [graph, personId]);
  const rowCount = useDeferredValue(MAX_INLINE_ROW_COUNT, INITIAL_ROW_COUNT);
  if (person === undefined) return null;

  return (
    <Section
      title="Connections"
      count={neighbors.length || undefined}
      action={{ label: 'Add connection', onPress: () => openNewConnection(personId) }}
    >
      {neighbors.length === 0 ? (
        <NoConnectionsCard person={person} />
      ) : (
        <RowGroup>
          <View style={styles.radialMap}>
            <RadialMap personId={personId} />
          </View>
          {neighbors.slice(0, rowCount).map(({ person: neighbor, connection }) => (
            <ConnectionRow
              key={connection.id}
              connection={connection}
              person={person}
              neighbor={neighbor}
            />
          ))}
          {neighbors.length > MAX_INLINE_ROW_COUNT && (
            <Row
              title={`All ${formatInteger(neighbors.length)} connections`}
              onPress={() =>
                router.push({ pathname: '/person/[id]/connections', params: { id: personId } })
              }
            />
          )}
        </RowGroup>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  radialMap: { marginHorizontal: -spacing.md },
});
