import { EMPTY_PERSON_PROFILE } from '../domain/people/personProfile';
import { buildPerson } from '../test/builders';
import { buildContactIdentity } from '../test/contactBuilders';
import { createTestDatabase } from '../test/createTestDatabase';
import { expectRollbackAtEachStatement } from '../test/failureInjection';
import { importContacts, type ContactImport } from './contactRepository';
import { listGroups, listPersonSummaries } from './networkRepository';
import { getPersonProfile } from './personRepository';

const SAM = buildContactIdentity({ phone: '+1 202 555 0143', email: 'sam@northwind.example' });
const PRIYA = buildContactIdentity({ name: 'Priya Nair', contactRef: '2' });
const WORK_GROUP = { id: 'work', name: 'Work', color: '#86BDDC' };

function buildImport(overrides: Partial<ContactImport> = {}): ContactImport {
  return { contacts: [SAM, PRIYA], groupIds: [], newGroupName: null, ...overrides };
}

it('stores the name, phone, e-mail and id of a contact', async () => {
  const database = await createTestDatabase();

  await importContacts(database, buildImport({ contacts: [SAM] }));

  const [{ id }] = await listPersonSummaries(database);
  expect(await getPersonProfile(database, id)).toEqual({ ...EMPTY_PERSON_PROFILE, ...SAM });
});

it('adds the imported people to groupIds', async () => {
  const database = await createTestDatabase({ groups: [WORK_GROUP] });

  await importContacts(database, buildImport({ groupIds: ['work'] }));

  expect(await listPersonSummaries(database)).toMatchObject([
    { groupIds: ['work'] },
    { groupIds: ['work'] },
  ]);
});

it('adds the imported people to a group created from newGroupName', async () => {
  const database = await createTestDatabase();

  await importContacts(database, buildImport({ contacts: [SAM], newGroupName: 'Northwind' }));

  const [{ groupIds }] = await listPersonSummaries(database);
  expect(await listGroups(database)).toMatchObject([{ id: groupIds[0], name: 'Northwind' }]);
});

it('skips a contact that was imported before', async () => {
  const database = await createTestDatabase({ people: [buildPerson(SAM)] });

  expect(await importContacts(database, buildImport())).toEqual({ addedCount: 1, skippedCount: 1 });
});

it('skips a second address book entry for the same person', async () => {
  const contacts = [SAM, { ...SAM, contactRef: '99' }];

  const result = await importContacts(await createTestDatabase(), buildImport({ contacts }));

  expect(result).toEqual({ addedCount: 1, skippedCount: 1 });
});

it('imports a contact whose id equals the contactRef of a different person', async () => {
  const database = await createTestDatabase({
    people: [buildPerson({ name: 'Eli Stone', contactRef: '1' })],
  });

  expect(await importContacts(database, buildImport())).toEqual({ addedCount: 2, skippedCount: 0 });
});

it('changes nothing if any statement fails', () =>
  expectRollbackAtEachStatement({ groups: [WORK_GROUP] }, (database) =>
    importContacts(database, buildImport({ groupIds: ['work'], newGroupName: 'Northwind' })),
  ));
