import { StaleWriteError, translateSqliteError } from './errors';
import type { SqlConnection } from './sqlConnection';
import { createSqlExecutor, type SqlExecutor } from './sqlExecutor';
import { createTaskQueue, type EnqueueTask } from './taskQueue';

type SqlTask<Result> = (sql: SqlExecutor) => Promise<Result>;

/**
 * The only access to the connection. Tasks run one at a time, because `withTransactionAsync` takes
 * no lock. A task that awaits another enqueued task deadlocks; pass its `sql` on instead.
 */
export type Database = {
  createId(): string;
  enqueueRead<Result>(task: SqlTask<Result>): Promise<Result>;
  enqueueTransaction<Result>(task: SqlTask<Result>): Promise<Result>;
  /** Runs a transaction, then truncates the write-ahead log, which still holds the deleted text. */
  enqueueDeletion<Result>(task: SqlTask<Result>): Promise<Result>;
  /**
   * Runs a transaction that replaces all data and returns the `Database` to use from then on. Once
   * it commits, this one rejects every write with `StaleWriteError`, including those already queued.
   */
  enqueueReplacement(task: SqlTask<void>): Promise<Database>;
  close(): Promise<void>;
};

export function createDatabase(
  connection: SqlConnection,
  createId: () => string,
  enqueueTask: EnqueueTask = createTaskQueue(),
): Database {
  const sql = createSqlExecutor(connection);
  let isStale = false;

  function enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    return enqueueTask(operation).catch((error) => Promise.reject(translateSqliteError(error)));
  }

  async function runTransaction<Result>(task: SqlTask<Result>): Promise<Result> {
    if (isStale) throw new StaleWriteError('The write was issued for data that was replaced');
    let result: Result | undefined;
    let taskError: unknown;
    try {
      await connection.withTransactionAsync(async () => {
        try {
          result = await task(sql);
        } catch (error) {
          taskError = error;
          throw error;
        }
      });
    } catch (error) {
      // SQLite rolls back by itself on a full disk; the failing ROLLBACK would mask that cause.
      throw taskError ?? error;
    }
    return result as Result;
  }

  async function runDeletion<Result>(task: SqlTask<Result>): Promise<Result> {
    const result = await runTransaction(task);
    // The write is committed, so it must not be reported as failed. The next deletion retries.
    await sql.runScript('PRAGMA wal_checkpoint(TRUNCATE)').catch(() => undefined);
    return result;
  }

  return {
    createId,
    enqueueRead: (task) => enqueueOperation(() => task(sql)),
    enqueueTransaction: (task) => enqueueOperation(() => runTransaction(task)),
    enqueueDeletion: (task) => enqueueOperation(() => runDeletion(task)),
    enqueueReplacement: (task) =>
      enqueueOperation(async () => {
        await runDeletion(task);
        isStale = true;
        return createDatabase(connection, createId, enqueueTask);
      }),
    close: () => enqueueTask(() => connection.closeAsync()),
  };
}
