import {AppError} from '../../logic/contract/AppError.js';
import {t} from '../../logic/wording/index.js';
import {storageError} from './storageError.js';

const WRITTEN_TABLE =
  /\b(?:INSERT(?: OR \w+)? INTO|UPDATE(?! SET)(?: OR \w+)?|DELETE FROM)\s+(\w+)/i;
const MOST_VALUES_PER_STATEMENT = 8000;

/**
 * Puts every use of a connection through one queue, because a statement sent
 * during someone else's transaction would join it and be rolled back with it.
 * `context` (the owner's id and the clock) is also set on each transaction.
 */
export function queueConnection(connection, context) {
  const listeners = new Set();
  let lastWrite = Promise.resolve();
  let allJobs = lastWrite;
  let isClosed = false;

  function runAfter(earlier, job) {
    const result = earlier.then(() => {
      if (isClosed) {
        throw new AppError('library_closed', t('common.signedOut'));
      }
      return job();
    });
    const before = allJobs;
    const finish = () => before;
    allJobs = result.then(finish, finish);
    return result;
  }

  // Reads overlap, so that a screen's statements travel to SQLite's thread together.
  const share = (job) => runAfter(lastWrite, job);

  function runAlone(job) {
    const result = runAfter(allJobs, job);
    lastWrite = allJobs;
    return result;
  }

  async function all(sql, values) {
    try {
      return (
        await connection.execute(sql, values?.length ? values : undefined)
      ).rows;
    } catch (error) {
      throw storageError(error);
    }
  }
  const get = async (sql, values) => (await all(sql, values))[0] ?? null;
  const reader = {...context, all, get};

  function startTransaction(changedTables) {
    async function run(sql, values) {
      const table = WRITTEN_TABLE.exec(sql)?.[1];
      if (table) {
        changedTables.add(table);
      }
      return all(sql, values);
    }
    /** Runs `sqlFor("(?, ?), (?, ?)")` for many rows of values in few statements. */
    async function runForRows(sqlFor, rows) {
      const width = rows[0]?.length ?? 1;
      const tuple = `(${Array(width).fill('?')})`;
      const step = Math.floor(MOST_VALUES_PER_STATEMENT / width);
      for (let start = 0; start < rows.length; start += step) {
        const batch = rows.slice(start, start + step);
        await run(
          sqlFor(Array(batch.length).fill(tuple).join()),
          [].concat(...batch),
        );
      }
    }
    return {...reader, run, runForRows};
  }

  async function transact(work) {
    const changedTables = new Set();
    let result;
    await all('BEGIN IMMEDIATE');
    try {
      result = await work(startTransaction(changedTables));
      await all('COMMIT');
    } catch (error) {
      // After a full disk SQLite has rolled back already, and refuses to again.
      await all('ROLLBACK').catch(() => {});
      throw error;
    }
    if (changedTables.size) {
      listeners.forEach((listener) => listener(changedTables));
    }
    return result;
  }

  return {
    ...context,
    all: (sql, values) => share(() => all(sql, values)),
    get: (sql, values) => share(() => get(sql, values)),
    /** Several reads with no write between them. Use only the reader it hands over. */
    read: (work) => share(() => work(reader)),
    /** One transaction. Use only the `tx` it hands over: `db` would wait for ever. */
    write: (work) => runAlone(() => transact(work)),
    /** Calls `listener` with the set of table names after each commit. */
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close: () =>
      runAlone(() => {
        isClosed = true;
        listeners.clear();
        return connection.close();
      }),
  };
}
