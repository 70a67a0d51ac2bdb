import { buildDeviceContact } from '../../test/contactBuilders';
import { findCommonCompanyName, groupContactsByCompany } from './companies';
import { buildContactList } from './contactList';

function buildContacts(companies: (string | null)[]) {
  return buildContactList(
    companies.map((company, index) => buildDeviceContact({ fullName: `c${index}`, company })),
  );
}

it('groups by company, ignoring case, the largest first', () => {
  const contacts = buildContacts(['Studio', 'Northwind', null, 'NORTHWIND ']);

  expect(groupContactsByCompany(contacts)).toEqual([
    { name: 'Northwind', contactIds: ['c1', 'c3'] },
    { name: 'Studio', contactIds: ['c0'] },
  ]);
});

it.each([
  [['Northwind', 'Northwind'], 'Northwind'],
  [['Northwind', 'Studio'], null],
  [['Northwind', null], null],
  [[], null],
])('finds that the common company of %j is %j', (companies, expectedName) => {
  expect(findCommonCompanyName(buildContacts(companies))).toBe(expectedName);
});
