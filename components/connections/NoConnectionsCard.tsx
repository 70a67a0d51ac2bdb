import type { ReactNode } from 'react';

import { getFirstName } from '../../domain/names';
import type { PersonSummary } from '../../domain/types';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { openNewConnection } from './openNewConnection';

type Props = { person: PersonSummary };

export function NoConnectionsCard({ person }: Props): ReactNode {
  return (
    <RowGroup>
      <Row
        icon="git-network-outline"
        title="No connections yet"
        subtitle={`Who else does ${getFirstName(person.name)} know?`}
        onPress={() => openNewConnection(person.id)}
      />
    </RowGroup>
  );
}
