import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { capitalizeFirstLetter, formatLastMet } from '../../domain/formatting';
import type { PersonSummary } from '../../domain/types';
import { useToday } from '../../hooks/useToday';
import { usePersonCategories } from '../people/usePersonCategories';
import { Avatar } from '../ui/Avatar';
import { AvatarPlaceholder } from '../ui/AvatarPlaceholder';
import { InlineError } from '../ui/InlineError';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';

export type EndpointField = 'sourceId' | 'targetId';

type Props = {
  source?: PersonSummary;
  target?: PersonSummary;
  errorMessage?: string | null;
  onPress(field: EndpointField): void;
};

/** The two people of a connection. */
export function EndpointFields({ source, target, errorMessage, onPress }: Props): ReactNode {
  return (
    <View style={styles.fields}>
      <RowGroup>
        <EndpointRow
          person={source}
          placeholder="Choose a person"
          onPress={() => onPress('sourceId')}
        />
        <EndpointRow
          person={target}
          placeholder="Choose who they know"
          onPress={() => onPress('targetId')}
        />
      </RowGroup>
      <InlineError message={errorMessage} />
    </View>
  );
}

type EndpointRowProps = { person?: PersonSummary; placeholder: string; onPress(): void };

function EndpointRow({ person, placeholder, onPress }: EndpointRowProps): ReactNode {
  if (person) return <SelectedPersonRow person={person} onPress={onPress} />;
  return <Row title={placeholder} leading={<AvatarPlaceholder />} onPress={onPress} />;
}

type SelectedPersonRowProps = { person: PersonSummary; onPress(): void };

function SelectedPersonRow({ person, onPress }: SelectedPersonRowProps): ReactNode {
  const { groups } = usePersonCategories(person);
  const lastMetText = formatLastMet(person.lastMetDate, useToday());
  return (
    <Row
      leading={<Avatar person={person} />}
      title={person.name}
      subtitle={groups.map((group) => group.name).join(' · ') || capitalizeFirstLetter(lastMetText)}
      numberOfLines={1}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.sm },
});
