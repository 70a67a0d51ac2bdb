import type { ReactNode } from 'react';

import { colors } from '../../../constants/theme';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { ChunkedText } from '../../ui/ChunkedText';
import { Section } from '../../ui/Section';

type Props = { notes: string; onEdit(): void };

export function NotesSection({ notes, onEdit }: Props): ReactNode {
  const hasNotes = notes.trim() !== '';
  return (
    <Section
      title="Notes"
      action={{ label: hasNotes ? 'Edit notes' : 'Add notes', onPress: onEdit }}
    >
      <Card>
        {hasNotes ? (
          <ChunkedText text={notes} />
        ) : (
          <AppText color={colors.textTertiary}>Nothing noted yet.</AppText>
        )}
      </Card>
    </Section>
  );
}
