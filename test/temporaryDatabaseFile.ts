import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { SqlConnection } from '../db/sqlConnection';
import { openNodeConnection } from '../dev/node/openNodeConnection';
import type { Snapshot, TableName } from '../domain/types';
import { createTestDatabase } from './createTestDatabase';

/** Gives each test of the enclosing block its own database file, and deletes it afterwards. */
export function setUpTemporaryDatabaseFile() {
  let directory: string;
  const connections: SqlConnection[] = [];

  beforeEach(() => {
    directory = mkdtempSync(path.join(tmpdir(), 'kithmap-'));
  });

  afterEach(async () => {
    await Promise.allSettled(connections.splice(0).map((connection) => connection.closeAsync()));
    rmSync(directory, { recursive: true });
  });

  function getPath() {
    return path.join(directory, 'kithmap.db');
  }

  function openConnection() {
    const connection = openNodeConnection(getPath());
    connections.push(connection);
    return connection;
  }

  async function writeData(data: Partial<Snapshot>) {
    const connection = openConnection();
    await createTestDatabase(data, connection);
    await connection.closeAsync();
  }

  /** Returns the bytes of the database and of its write-ahead log. */
  function readBytes() {
    const files = readdirSync(directory, { withFileTypes: true }).filter((entry) => entry.isFile());
    return Buffer.concat(files.map(({ name }) => readFileSync(path.join(directory, name))));
  }

  /** Overwrites the root page of `table`. */
  async function corruptTable(table: TableName | 'deviceValues') {
    const connection = openConnection();
    const [{ start, end }] = await connection.getAllAsync<{ start: number; end: number }>(
      `SELECT (rootpage - 1) * page_size AS start, rootpage * page_size AS end
       FROM sqlite_schema, pragma_page_size WHERE name = ?`,
      [table],
    );
    await connection.closeAsync();
    writeFileSync(getPath(), readFileSync(getPath()).fill(0xff, start, end));
  }

  return { getPath, openConnection, writeData, readBytes, corruptTable };
}
