import type { ReactNode } from 'react';

import { LongTextEditor } from '../ui/LongTextEditor';
import { Section } from '../ui/Section';
import { AttendeesSection } from './AttendeesSection';
import { DeleteEntryButton } from './DeleteEntryButton';
import type { EntryDraft } from './useEntryDraft';

type Props = { draft: EntryDraft; personId?: string };

const MIN_EDITOR_HEIGHT = 216;

export function EntryForm({ draft, personId }: Props): ReactNode {
  return (
    <>
      <AttendeesSection draft={draft} requestedPersonId={personId} />
      <Section title="The day">
        <LongTextEditor
          key={draft.revision}
          variant="borderless"
          label="The day"
          placeholder="What do you want to remember?"
          initialText={draft.renderedContent.text}
          minHeight={MIN_EDITOR_HEIGHT}
          onChangeText={(text) => draft.updateText((content) => ({ ...content, text }))}
        />
      </Section>
      {(draft.loadStatus === 'found' || !draft.isEmpty) && (
        <DeleteEntryButton onDelete={draft.deleteEntry} />
      )}
    </>
  );
}
