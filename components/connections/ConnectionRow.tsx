import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { describeConnection } from '../../domain/connections/connectionSentence';
import type { ConnectionSummary, PersonSummary } from '../../domain/types';
import { useOpenPerson } from '../people/useOpenPerson';
import { Avatar } from '../ui/Avatar';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';

type Props = { connection: ConnectionSummary; person: PersonSummary; neighbor: PersonSummary };

/** One connection of `person`. The row opens `neighbor`; its button edits the connection. */
export function ConnectionRow({ connection, person, neighbor }: Props): ReactNode {
  const openPerson = useOpenPerson();
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <Row
          leading={<Avatar person={neighbor} size={36} />}
          title={neighbor.name}
          subtitle={describeConnection(connection, person, neighbor)}
          numberOfLines={3}
          trailing={null}
          onPress={() => openPerson(neighbor.id)}
        />
      </View>
      <IconButton
        icon="create-outline"
        label={`Edit connection with ${neighbor.name}`}
        color={colors.textTertiary}
        onPress={() => router.push({ pathname: '/connection/[id]', params: { id: connection.id } })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.ms },
  row: { flex: 1 },
});
