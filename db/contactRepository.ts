import type { ContactIdentity } from '../domain/contacts/contactIdentity';
import { removeDuplicateContacts } from '../domain/contacts/contactIndex';
import { EMPTY_PERSON_PROFILE } from '../domain/people/personProfile';
import { insertCategoryRow } from './categoryRepository';
import type { Database } from './database';
import { insertPeople } from './personRepository';
import type { SqlExecutor } from './sqlExecutor';

export type PersonIdentity = ContactIdentity & { id: string };
export type ContactImport = {
  contacts: ContactIdentity[];
  groupIds: string[];
  /** A group to create, which the imported people join as well as `groupIds`. */
  newGroupName: string | null;
};
export type ContactImportResult = { addedCount: number; skippedCount: number };

function readPersonIdentities(sql: SqlExecutor): Promise<PersonIdentity[]> {
  return sql.getJson(`
    SELECT json_group_array(json_object(
      'id', id,
      'name', name,
      'phone', phone,
      'email', email,
      'contactRef', contactRef
    ))
    FROM people WHERE coalesce(contactRef, phone, email) IS NOT NULL`);
}

/** Returns the people that a contact can match: a name alone never does. */
export function listPersonIdentities(database: Database): Promise<PersonIdentity[]> {
  return database.enqueueRead(readPersonIdentities);
}

/** Inserts a person for each contact that matches nobody, and skips the others. */
export function importContacts(
  database: Database,
  { contacts, groupIds, newGroupName }: ContactImport,
): Promise<ContactImportResult> {
  return database.enqueueTransaction(async (sql) => {
    const allGroupIds = [...groupIds];
    if (newGroupName !== null) {
      const id = database.createId();
      await insertCategoryRow(sql, { kind: 'group', id, name: newGroupName });
      allGroupIds.push(id);
    }

    const newContacts = removeDuplicateContacts(contacts, await readPersonIdentities(sql));
    const people = newContacts.map((contact) => ({
      ...EMPTY_PERSON_PROFILE,
      ...contact,
      id: database.createId(),
      groupIds: allGroupIds,
    }));
    await insertPeople(sql, people);
    return { addedCount: people.length, skippedCount: contacts.length - people.length };
  });
}
