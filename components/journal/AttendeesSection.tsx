import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';

import { addAttendees, removeAttendee, setAttendeeNote } from '../../domain/journal/entryContent';
import { useAppSelector } from '../../store/hooks';
import { selectPeopleById } from '../../store/selectors';
import { MultiPersonPicker } from '../search/MultiPersonPicker';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';
import { AttendeeCard } from './AttendeeCard';
import type { EntryDraft } from './useEntryDraft';

type Props = { draft: EntryDraft; requestedPersonId?: string };

/** Below more cards than this, the section's own action has scrolled out of view. */
const MAX_VISIBLE_CARD_COUNT = 4;

export function AttendeesSection({ draft, requestedPersonId }: Props): ReactNode {
  const { renderedContent, revision, updateText, updateAttendees } = draft;
  const { attendees } = renderedContent;
  const peopleById = useAppSelector(selectPeopleById);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [focusRequest, setFocusRequest] = useState({ personId: requestedPersonId, revision });
  // A later revision remounts the notes, which must not open the keyboard again.
  const autoFocusPersonId = focusRequest.revision === revision ? focusRequest.personId : undefined;
  const hasAttendees = attendees.length > 0;

  const attachPerson = useEffectEvent((personId: string) => {
    if (peopleById.has(personId)) updateAttendees((content) => addAttendees(content, [personId]));
  });
  useEffect(() => {
    if (requestedPersonId !== undefined) attachPerson(requestedPersonId);
  }, [requestedPersonId]);

  function openPicker(): void {
    setIsPickerOpen(true);
  }

  function handlePickerConfirm(personIds: string[]): void {
    setFocusRequest({ personId: personIds.length === 1 ? personIds[0] : undefined, revision });
    updateAttendees((content) => addAttendees(content, personIds));
  }

  function handleChangeNote(personId: string, note: string): void {
    updateText((content) => setAttendeeNote(content, personId, note));
  }

  function handleRemove(personId: string): void {
    updateAttendees((content) => removeAttendee(content, personId));
  }

  return (
    <Section
      title="People you met"
      count={hasAttendees ? attendees.length : undefined}
      action={hasAttendees ? { label: 'Add people', onPress: openPicker } : undefined}
    >
      {attendees.map(({ personId, note }) => {
        const person = peopleById.get(personId);
        return (
          person && (
            <AttendeeCard
              key={`${revision}:${personId}`}
              person={person}
              initialNote={note}
              autoFocus={personId === autoFocusPersonId}
              onChangeNote={handleChangeNote}
              onRemove={handleRemove}
            />
          )
        );
      })}
      {attendees.length > MAX_VISIBLE_CARD_COUNT && (
        <RowGroup>
          <Row icon="person-add-outline" title="Add more people" onPress={openPicker} />
        </RowGroup>
      )}
      {!hasAttendees && (
        <RowGroup>
          <Row
            aria-label="Add people"
            icon="person-add-outline"
            title="Add people"
            subtitle="Each gets a note of their own."
            onPress={openPicker}
          />
        </RowGroup>
      )}
      {isPickerOpen && (
        <MultiPersonPicker
          canCreate
          title="Who did you meet?"
          excludedIds={attendees.map((attendee) => attendee.personId)}
          onConfirm={handlePickerConfirm}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Section>
  );
}
