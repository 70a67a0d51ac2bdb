import { buildDeviceContact } from '../../test/contactBuilders';
import { toContactIdentity } from './contactIdentity';

it.each([
  ['only a surname', { fullName: 'Whitlock' }, 'Whitlock'],
  ['only a company', { fullName: '', company: 'Quayside Plumbing' }, 'Quayside Plumbing'],
  ['only an e-mail address', { email: 'desk@hotel.example' }, 'desk@hotel.example'],
  ['only a phone number', { fullName: ' \0', phone: '+1 202 555 0113' }, '+1 202 555 0113'],
  ['no values', {}, 'Unnamed contact'],
  ['a line break in the name', { fullName: 'Sam\nRivera' }, 'Sam Rivera'],
  ['a name of 120 characters', { fullName: 'x'.repeat(120) }, 'x'.repeat(100)],
  ['a name of 120 emoji', { fullName: '🌻'.repeat(120) }, '🌻'.repeat(100)],
])('gives a valid name to a contact with %s', (_description, values, expectedName) => {
  expect(toContactIdentity(buildDeviceContact(values)).name).toBe(expectedName);
});

it('keeps the phone, e-mail and id, but not the company', () => {
  const contact = { id: '7', fullName: 'Sam', company: 'Northwind', phone: ' 555 ', email: '' };

  expect(toContactIdentity(contact)).toEqual({
    name: 'Sam',
    phone: '555',
    email: null,
    contactRef: '7',
  });
});
