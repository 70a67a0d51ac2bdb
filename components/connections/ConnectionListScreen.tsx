import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../constants/theme';
import { listNeighbors } from '../../domain/graph/listNeighbors';
import { useAppSelector } from '../../store/hooks';
import { selectGraph, selectPeopleById } from '../../store/selectors';
import { PersonNotFoundScreen } from '../people/PersonNotFoundScreen';
import { CardSegment } from '../ui/CardSegment';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { ScreenList } from '../ui/ScreenList';
import { Section } from '../ui/Section';
import { ConnectionRow } from './ConnectionRow';
import { NoConnectionsCard } from './NoConnectionsCard';
import { openNewConnection } from './openNewConnection';

type Props = { personId: string };

export function ConnectionListScreen({ personId }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const person = useAppSelector(selectPeopleById).get(personId);
  const graph = useAppSelector(selectGraph);
  const neighbors = useMemo(() => listNeighbors(graph, personId), [graph, personId]);
  if (person === undefined) return <PersonNotFoundScreen />;

  return (
    <Screen>
      <ScreenHeader title={person.name} />
      <ScreenList
        data={neighbors}
        keyExtractor={({ connection }) => connection.id}
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === neighbors.length - 1}>
            <ConnectionRow connection={item.connection} person={person} neighbor={item.person} />
          </CardSegment>
        )}
        ListHeaderComponent={
          <Section
            title="Connections"
            count={neighbors.length}
            action={{ label: 'Add connection', onPress: () => openNewConnection(personId) }}
            style={styles.heading}
          />
        }
        ListEmptyComponent={<NoConnectionsCard person={person} />}
        ListFooterComponent={<View style={{ height: insets.bottom }} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.lg, paddingBottom: spacing.ms },
});
