import type { Closeness } from '../../domain/types';

export type SamplePerson = {
  /** First names are unique, and the other sample files refer to people by them. */
  name: string;
  closeness: Closeness;
  groups?: string[];
  tags?: string[];
  notes?: string;
  phone?: string;
  email?: string;
  fields?: Record<string, string>;
};

export const SAMPLE_PEOPLE: SamplePerson[] = [
  {
    name: 'Sam Rivera',
    closeness: 5,
    groups: ['Northwind'],
    tags: ['buyer', 'Lisbon'],
    notes: 'Runs operations for three sites. Prefers a call to e-mail, never before ten.',
    phone: '+1 202 555 0143',
    email: 'sam@northwind.example',
    fields: {
      Kids: 'Mia, 7',
      Coffee: 'Flat white, oat',
      'Contract ends': '2027-03-31',
      'Team size': '42',
    },
  },
  {
    name: 'Priya Nair',
    closeness: 4,
    groups: ['Northwind'],
    tags: ['referrer'],
    notes: 'Opened the door at Northwind. Training for her first marathon.',
    email: 'priya@northwind.example',
    fields: { Coffee: 'Masala chai' },
  },
  { name: 'Tomás Ortega', closeness: 3, groups: ['Northwind'], notes: 'Head of logistics.' },
  { name: 'Hana Sato', closeness: 2, groups: ['Northwind'], notes: 'Signs off on budgets.' },
  { name: 'Leo Brandt', closeness: 3, groups: ['Northwind'], tags: ['buyer'] },
  { name: 'Grace Mbeki', closeness: 4, groups: ['Northwind'], notes: 'Managing director.' },
  { name: 'Oskar Lind', closeness: 2, groups: ['Northwind'] },
  { name: 'Farah Aziz', closeness: 3, groups: ['Northwind'], tags: ['buyer'] },
  { name: 'Dan O’Neil', closeness: 1, groups: ['Northwind'] },
  { name: 'Yuki Mori', closeness: 3, groups: ['Northwind'], tags: ['Lisbon'] },
  {
    name: 'Noor Haddad',
    closeness: 5,
    groups: ['Studio'],
    tags: ['referrer'],
    notes: 'Founded the studio. Thinks best while walking, so suggest the river path.',
    phone: '+1 202 555 0178',
    fields: { Kids: 'Rami, 11 and Lina, 9', Coffee: 'Double espresso' },
  },
  { name: 'Inès Morel', closeness: 4, groups: ['Studio'], tags: ['Lisbon'] },
  { name: 'Wes Okafor', closeness: 2, groups: ['Studio'], tags: ['supplier'] },
  { name: 'Zoë Adler', closeness: 4, groups: ['Studio'], notes: 'Teaches the ceramics class.' },
  { name: 'Mateo Cruz', closeness: 3, groups: ['Studio'], tags: ['Lisbon'] },
  { name: 'Clara Voss', closeness: 3, groups: ['Studio'], tags: ['buyer'] },
  { name: 'Ravi Menon', closeness: 2, groups: ['Studio'], tags: ['supplier'] },
  { name: 'Bea Santos', closeness: 3, groups: ['Studio'], tags: ['Lisbon'] },
  { name: 'Émile Roy', closeness: 1, groups: ['Studio'] },
  { name: 'Marta Kowal', closeness: 4, groups: ['Climbing'], notes: 'Sam’s half-sister.' },
  { name: 'Jon Berg', closeness: 3, groups: ['Climbing'], fields: { Coffee: 'Black, no sugar' } },
  { name: 'Ada Lin', closeness: 1, groups: ['Climbing'] },
  { name: 'Finn Walsh', closeness: 5, groups: ['Climbing'], notes: 'Allergic to walnuts.' },
  { name: 'Łucja Nowak', closeness: 3, groups: ['Climbing'] },
  { name: 'Kofi Mensah', closeness: 4, groups: ['Climbing'], tags: ['referrer'] },
  { name: 'Tess Doyle', closeness: 2, groups: ['Climbing'] },
  { name: 'Ivan Petrov', closeness: 2, groups: ['Climbing'] },
  {
    name: 'Maya Cohen',
    closeness: 5,
    groups: ['Founders'],
    tags: ['mentor', 'referrer'],
    notes: 'Hosts the monthly breakfast. Sold Harbor Freightworks, now advises.',
  },
  { name: 'Arjun Rao', closeness: 4, groups: ['Founders'], fields: { 'Team size': '9' } },
  { name: 'Sofia Ricci', closeness: 3, groups: ['Founders'], tags: ['buyer'] },
  { name: 'Ben Carter', closeness: 3, groups: ['Founders'] },
  { name: 'Lena Fischer', closeness: 4, groups: ['Founders'], tags: ['mentor'] },
  { name: 'Omar Said', closeness: 2, groups: ['Founders'] },
  { name: 'June Park', closeness: 3, groups: ['Founders'] },
  { name: 'Victor Hale', closeness: 1, groups: ['Founders'] },
  { name: 'Rosa Duarte', closeness: 3, tags: ['Lisbon', 'supplier'], notes: 'Accountant.' },
  { name: 'Paul Duarte', closeness: 2, tags: ['Lisbon'] },
  { name: 'Nina Holt', closeness: 2 },
  { name: 'Eli Stone', closeness: 1, notes: 'Met on the train to Porto. Writes about food.' },
  { name: 'Carmen Ruiz', closeness: 3, notes: 'Neighbor. Has the spare key.' },
];
