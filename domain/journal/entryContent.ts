export type Attendee = { personId: string; note: string };

/** What the user edits of an entry. `attendees` are in the order in which they were attached. */
export type EntryContent = { text: string; attendees: Attendee[] };

export const EMPTY_ENTRY_CONTENT: EntryContent = { text: '', attendees: [] };

export function isEntryEmpty({ text, attendees }: EntryContent): boolean {
  return attendees.length === 0 && text.trim() === '';
}

/** Appends those of `personIds` that are not attached yet. */
export function addAttendees(content: EntryContent, personIds: readonly string[]): EntryContent {
  const attachedIds = new Set(content.attendees.map((attendee) => attendee.personId));
  const newAttendees = personIds
    .filter((personId) => !attachedIds.has(personId))
    .map((personId) => ({ personId, note: '' }));
  return { ...content, attendees: [...content.attendees, ...newAttendees] };
}

export function removeAttendee(content: EntryContent, personId: string): EntryContent {
  const attendees = content.attendees.filter((attendee) => attendee.personId !== personId);
  return { ...content, attendees };
}

export function setAttendeeNote(
  content: EntryContent,
  personId: string,
  note: string,
): EntryContent {
  const attendees = content.attendees.map((attendee) =>
    attendee.personId === personId ? { personId, note } : attendee,
  );
  return { ...content, attendees };
}
