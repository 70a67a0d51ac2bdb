import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { describeConnection } from '../../domain/connections/connectionSentence';
import type { ConnectionSummary, PersonSummary } from '../../domain/types';
import { Notice } from '../ui/Notice';

type Props = { connection: ConnectionSummary; source: PersonSummary; target: PersonSummary };

export const DUPLICATE_CONNECTION_MESSAGE = 'Already connected';

export function DuplicateNotice({ connection, source, target }: Props): ReactNode {
  function handleEdit(): void {
    router.replace({ pathname: '/connection/[id]', params: { id: connection.id } });
  }

  return (
    <Notice
      icon="link-outline"
      title={DUPLICATE_CONNECTION_MESSAGE}
      message={describeConnection(connection, source, target)}
      action={{ label: 'Edit this connection', onPress: handleEdit }}
    />
  );
}
