import { getPersonDraftKey } from '../domain/people/personDraft';
import { EMPTY_PERSON_PROFILE, type PersonProfile } from '../domain/people/personProfile';
import type { Database } from './database';
import { deleteEntriesWithOnlyPerson } from './entryRepository';
import { insertRows, updateRow } from './rowWriter';
import type { SqlExecutor } from './sqlExecutor';

/** `personId` is null for a new person. */
export type PersonSubmission = { personId: string | null; profile: PersonProfile };

type IdentifiedProfile = PersonProfile & { id: string };

const CHILD_TABLES = ['personGroups', 'personTags', 'fieldValues'] as const;

/** Returns null if no person has `personId`. */
export function getPersonProfile(
  database: Database,
  personId: string,
): Promise<PersonProfile | null> {
  return database.enqueueRead((sql) =>
    sql.getJson(
      `SELECT ifnull((
         SELECT json_object(
           'name', name,
           'closeness', closeness,
           'notes', notes,
           'phone', phone,
           'email', email,
           'contactRef', contactRef,
           'overdueDaysOverride', overdueDaysOverride,
           'isOverdueExempt', json(iif(isOverdueExempt, 'true', 'false')),
           'groupIds', json((
             SELECT json_group_array(groupId) FROM personGroups WHERE personId = people.id
           )),
           'tagIds', json((
             SELECT json_group_array(tagId) FROM personTags WHERE personId = people.id
           )),
           'fieldValues', json((
             SELECT json_group_object(fieldId, value) FROM fieldValues WHERE personId = people.id
           ))
         )
         FROM people WHERE id = ?
       ), 'null')`,
      [personId],
    ),
  );
}

/** Inserts or updates a person, deletes the form's draft and returns the id. Keeps x and y. */
export function savePerson(
  database: Database,
  { personId, profile }: PersonSubmission,
): Promise<string> {
  const person = { ...profile, id: personId ?? database.createId() };
  return database.enqueueDeletion(async (sql) => {
    if (personId === null) await insertPeople(sql, [person]);
    else await updatePerson(sql, person);
    await deleteDraft(sql, personId);
    return person.id;
  });
}

/** Inserts a person with `name` and default values, and returns the id. */
export function createPerson(database: Database, name: string): Promise<string> {
  const person = { ...EMPTY_PERSON_PROFILE, id: database.createId(), name: name.trim() };
  return database.enqueueTransaction(async (sql) => {
    await insertPeople(sql, [person]);
    return person.id;
  });
}

/** Foreign keys cascade to connections, memberships, field values and entry attachments. */
export function deletePerson(database: Database, personId: string): Promise<void> {
  return database.enqueueDeletion(async (sql) => {
    await deleteEntriesWithOnlyPerson(sql, personId);
    await sql.runStatement('DELETE FROM people WHERE id = ?', [personId]);
    await deleteDraft(sql, personId);
  });
}

/** Inserts `people` without positions; the map places them when it is next shown. */
export async function insertPeople(
  sql: SqlExecutor,
  people: readonly IdentifiedProfile[],
): Promise<void> {
  const createdAt = new Date().toISOString();
  await insertRows(
    sql,
    'people',
    people.map((person) => ({ ...person, x: null, y: null, createdAt, updatedAt: createdAt })),
  );
  await insertChildRows(sql, people);
}

async function updatePerson(sql: SqlExecutor, person: IdentifiedProfile): Promise<void> {
  const { id, ...changes } = person;
  await updateRow(sql, 'people', { id }, { ...changes, updatedAt: new Date().toISOString() });
  for (const table of CHILD_TABLES) {
    await sql.runStatement(`DELETE FROM ${table} WHERE personId = ?`, [id]);
  }
  await insertChildRows(sql, [person]);
}

async function insertChildRows(
  sql: SqlExecutor,
  people: readonly IdentifiedProfile[],
): Promise<void> {
  const personGroups = people.flatMap(({ id, groupIds }) =>
    groupIds.map((groupId) => ({ personId: id, groupId })),
  );
  const personTags = people.flatMap(({ id, tagIds }) =>
    tagIds.map((tagId) => ({ personId: id, tagId })),
  );
  const fieldValueRows = people.flatMap(({ id, fieldValues }) =>
    Object.entries(fieldValues).map(([fieldId, value]) => ({ personId: id, fieldId, value })),
  );
  await insertRows(sql, 'personGroups', personGroups);
  await insertRows(sql, 'personTags', personTags);
  await insertRows(sql, 'fieldValues', fieldValueRows);
}

async function deleteDraft(sql: SqlExecutor, personId: string | null): Promise<void> {
  await sql.runStatement('DELETE FROM deviceValues WHERE key = ?', [getPersonDraftKey(personId)]);
}
