import { sortByName } from '../domain/collation';
import type { ConnectionSummary, Group, PersonSummary, Tag } from '../domain/types';
import type { Database } from './database';

/** Returns everyone in insertion order. */
export function listPersonSummaries(database: Database): Promise<PersonSummary[]> {
  return database.enqueueRead((sql) =>
    sql.getJson(`
      SELECT json_group_array(json_object(
        'id', id,
        'name', name,
        'closeness', closeness,
        'overdueDaysOverride', overdueDaysOverride,
        'isOverdueExempt', json(iif(isOverdueExempt, 'true', 'false')),
        'createdAt', createdAt,
        'groupIds', json((
          SELECT json_group_array(groupId) FROM personGroups WHERE personId = people.id
        )),
        'tagIds', json((SELECT json_group_array(tagId) FROM personTags WHERE personId = people.id)),
        'lastMetDate', (
          SELECT max(date) FROM entryPeople JOIN entries ON entries.id = entryId
          WHERE personId = people.id
        )
      ))
      FROM people`),
  );
}

export function listConnectionSummaries(database: Database): Promise<ConnectionSummary[]> {
  return database.enqueueRead((sql) =>
    sql.getJson(`
      SELECT json_group_array(json_object(
        'id', id,
        'personAId', personAId,
        'personBId', personBId,
        'label', label,
        'labelSourcePersonId', labelSourcePersonId
      ))
      FROM connections`),
  );
}

export function listGroups(database: Database): Promise<Group[]> {
  return database.enqueueRead(async (sql) =>
    sortByName(await sql.getRows<Group>('SELECT id, name, color FROM groups')),
  );
}

export function listTags(database: Database): Promise<Tag[]> {
  return database.enqueueRead(async (sql) =>
    sortByName(await sql.getRows<Tag>('SELECT id, name FROM tags')),
  );
}
