import { buildDeviceContact } from '../../test/contactBuilders';
import { buildContactList, searchContacts, type ListedContact } from './contactList';

const contacts = buildContactList([
  buildDeviceContact({ phone: '+1 202 555 0113' }),
  buildDeviceContact({ fullName: 'Zara O’Neil', company: 'Harbor Freightworks' }),
  buildDeviceContact({ fullName: 'Émile', company: 'Harbor Freightworks' }),
  buildDeviceContact({ fullName: 'adam' }),
]);

function listNames(listedContacts: ListedContact[]) {
  return listedContacts.map(({ identity }) => identity.name);
}

it('sorts by name, ignoring case and accents, with phone numbers last', () => {
  expect(listNames(contacts)).toEqual(['adam', 'Émile', 'Zara O’Neil', '+1 202 555 0113']);
});

it.each([
  ['emile', ['Émile']],
  ["o'neil", ['Zara O’Neil']],
  ['freight', ['Émile', 'Zara O’Neil']],
  [' harbor  ZARA ', ['Zara O’Neil']],
  ['.*', []],
])('finds the contacts that match %j', (query, expectedNames) => {
  expect(listNames(searchContacts(contacts, query))).toEqual(expectedNames);
});

it('returns every contact for a blank query', () => {
  expect(searchContacts(contacts, ' ')).toHaveLength(4);
});
