import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../constants/theme';
import { getFirstName } from '../../domain/names';
import type { PersonSummary } from '../../domain/types';
import { useOpenPerson } from '../people/useOpenPerson';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { Card } from '../ui/Card';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { IconButton } from '../ui/IconButton';
import { LongTextEditor } from '../ui/LongTextEditor';
import { Touchable } from '../ui/Touchable';

type Props = {
  person: PersonSummary;
  initialNote: string;
  autoFocus: boolean;
  onChangeNote(personId: string, note: string): void;
  onRemove(personId: string): void;
};

const AVATAR_SIZE = 32;

export function AttendeeCard({
  person,
  initialNote,
  autoFocus,
  onChangeNote,
  onRemove,
}: Props): ReactNode {
  const openPerson = useOpenPerson();
  const noteRef = useRef(initialNote);
  const [isConfirming, setIsConfirming] = useState(false);
  const firstName = getFirstName(person.name);

  function handleChangeNote(note: string): void {
    noteRef.current = note;
    onChangeNote(person.id, note);
  }

  function handleRemovePress(): void {
    if (noteRef.current.trim() === '') onRemove(person.id);
    else setIsConfirming(true);
  }

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Touchable
          aria-label={`Open ${person.name}`}
          onPress={() => openPerson(person.id)}
          style={[styles.row, styles.person]}
        >
          <Avatar person={person} size={AVATAR_SIZE} />
          <AppText variant="bodyStrong" numberOfLines={1} style={styles.name}>
            {person.name}
          </AppText>
        </Touchable>
        <IconButton icon="close" label={`Remove ${person.name}`} onPress={handleRemovePress} />
      </View>
      <View style={styles.note}>
        <LongTextEditor
          variant="borderless"
          label={`Note about ${person.name}`}
          placeholder={`What did you talk about with ${firstName}?`}
          initialText={initialNote}
          minHeight={sizes.touchTarget}
          autoFocus={autoFocus}
          onChangeText={handleChangeNote}
        />
      </View>
      {isConfirming && (
        <ConfirmDialog
          title={`Remove ${firstName} from this entry?`}
          message={`Your note about ${firstName} for this day is deleted too. They stay on your map.`}
          confirmLabel="Remove"
          onConfirm={() => onRemove(person.id)}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.sm, paddingBottom: 0, paddingRight: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  person: { flexShrink: 1, minHeight: sizes.touchTarget, gap: spacing.ms },
  name: { flexShrink: 1 },
  note: { marginLeft: AVATAR_SIZE + spacing.ms, marginRight: spacing.ms, marginTop: -spacing.xs },
});
