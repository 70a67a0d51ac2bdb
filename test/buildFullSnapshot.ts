import type { Snapshot } from '../domain/types';
import { buildConnection, buildEntry, buildPerson } from './builders';

/** Builds a snapshot in which every table has a row and every column has a value. */
export function buildFullSnapshot(): Snapshot {
  return {
    people: [
      buildPerson({
        id: 'sam',
        name: 'Sam Rivera',
        closeness: 5,
        notes: 'Says "yes" to O’Neil\'s 🧗 trips.\nC:\\notes',
        phone: '+1 555 0100',
        email: 'sam@example.com',
        contactRef: '0042',
        x: 0,
        y: -120.30000000000001,
        overdueDaysOverride: 14,
      }),
      buildPerson({ id: 'zoe', name: 'Zoë 田中', isOverdueExempt: true }),
    ],
    connections: [
      buildConnection(['sam', 'zoe'], { label: 'introduced by', labelSourcePersonId: 'sam' }),
    ],
    groups: [{ id: 'work', name: 'Work', color: '#86BDDC' }],
    tags: [{ id: 'buyer', name: 'buyer' }],
    personGroups: [{ personId: 'sam', groupId: 'work' }],
    personTags: [{ personId: 'sam', tagId: 'buyer' }],
    fieldDefs: [
      { id: 'balance', name: 'Balance', type: 'number', order: 0 },
      { id: 'birthday', name: 'Birthday', type: 'date', order: 1 },
      { id: 'kids', name: 'Kids', type: 'text', order: 2 },
    ],
    fieldValues: [
      { personId: 'sam', fieldId: 'balance', value: '-12.50' },
      { personId: 'sam', fieldId: 'birthday', value: '1988-02-29' },
      { personId: 'sam', fieldId: 'kids', value: 'Mia, 7' },
    ],
    entries: [buildEntry({ id: 'lunch', date: '2027-01-05', text: 'Lunch with Sam.' })],
    entryPeople: [{ entryId: 'lunch', personId: 'sam', note: 'Renewal moves to March.' }],
    settings: { reminderOn: true, reminderTime: '18:30', overdueDays: 45 },
  };
}
