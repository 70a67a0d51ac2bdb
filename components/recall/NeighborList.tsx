import type { ReactNode } from 'react';

import { describeConnection } from '../../domain/connections/connectionSentence';
import type { Neighbor } from '../../domain/graph/listNeighbors';
import type { PersonSummary } from '../../domain/types';
import { Avatar } from '../ui/Avatar';
import { Row } from '../ui/Row';
import { SheetList } from './SheetList';

type Props = {
  person: PersonSummary;
  neighbors: readonly Neighbor[];
  onNeighborPress(personId: string): void;
};

export function NeighborList({ person, neighbors, onNeighborPress }: Props): ReactNode {
  return (
    <SheetList
      testID="neighbor-list"
      data={neighbors}
      keyExtractor={({ connection }) => connection.id}
      renderItem={({ item: { person: neighbor, connection } }) => (
        <Row
          title={neighbor.name}
          subtitle={connection.label && describeConnection(connection, person, neighbor)}
          numberOfLines={3}
          leading={<Avatar person={neighbor} size={32} />}
          onPress={() => onNeighborPress(neighbor.id)}
        />
      )}
    />
  );
}
