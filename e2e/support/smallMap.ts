import type { Snapshot } from '../../domain/types';
import { buildConnection, buildPerson } from '../../test/builders';

/** Four people who fit at 100%: the chain Priya – Sam – Marta – Jon, in two groups. */
export const SMALL_MAP: Partial<Snapshot> = {
  people: [
    buildPerson({ id: 'sam', name: 'Sam Rivera', closeness: 5, x: 0, y: 0 }),
    buildPerson({ id: 'priya', name: 'Priya Nair', closeness: 4, x: 200, y: -40 }),
    buildPerson({ id: 'marta', name: 'Marta Kowal', x: 0, y: 200 }),
    buildPerson({ id: 'jon', name: 'Jon Berg', closeness: 2, x: 200, y: 240 }),
  ],
  connections: [
    buildConnection(['sam', 'priya'], { label: 'colleague' }),
    buildConnection(['sam', 'marta'], { label: 'sibling' }),
    buildConnection(['marta', 'jon'], { label: 'friend' }),
  ],
  groups: [
    { id: 'work', name: 'Work', color: '#86BDDC' },
    { id: 'hobby', name: 'Hobby', color: '#E39AA6' },
  ],
  personGroups: [
    { personId: 'sam', groupId: 'work' },
    { personId: 'priya', groupId: 'work' },
    { personId: 'marta', groupId: 'hobby' },
    { personId: 'jon', groupId: 'hobby' },
  ],
};

/** A point of the page that is free of dots and labels while `SMALL_MAP` is fitted. */
export const EMPTY_POINT = { x: 200, y: 420 };
