import {AppError} from '../../logic/contract/AppError.js';
import {t} from '../../logic/wording/index.js';
import {tuplesOf} from './sql.js';
import {storageError} from './storageError.js';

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

  /** `statement` is a piece made by `sql`, or plain text if it binds nothing. */
  async function all(statement) {
    const {text = statement, values} = statement;
    try {
      return (
        await connection.execute(text, values?.length ? values : undefined)
      ).rows;
    } catch (error) {
      throw storageError(error);
    }
  }
  const get = async (statement) => (await all(statement))[0] ?? null;
  const reader = {...context, all, get};

  /** Runs `statementFor(tuples)` for many rows of values in few statements. */
  async function runForRows(statementFor, rows) {
    const step = Math.floor(MOST_VALUES_PER_STATEMENT / (rows[0]?.length ?? 1));
    for (let start = 0; start < rows.length; start += step) {
      await all(statementFor(tuplesOf(rows.slice(start, start + step))));
    }
  }

  const announce = (change) =>
    listeners.forEach((listener) => listener(change));

  async function transact(work) {
    const tx = {...reader, run: all, runForRows, hasEdits: false};
    let result;
    await all('BEGIN IMMEDIATE');
    try {
      result = await work(tx);
      await all('COMMIT');
    } catch (error) {
      // After a full disk SQLite has rolled back already, and refuses to again.
      await all('ROLLBACK').catch(() => {});
      throw error;
    }
    if (!tx.isQuiet) {
      announce({hasEdits: tx.hasEdits, hasTyping: tx.hasTyping});
    }
    return result;
  }

  return {
    ...context,
    all: (statement) => share(() => all(statement)),
    get: (statement) => share(() => get(statement)),
    /** Several reads with no write between them. Use only the reader it hands over. */
    read: (work) => share(() => work(reader)),
    /** One transaction. Use only the `tx` it hands over: `db` would wait for ever. */
    write: (work) => runAlone(() => transact(work)),
    /**
     * Calls `listener({hasEdits, hasTyping})` after each commit that did not set `tx.isQuiet`.
     * `hasEdits` says that it left something new to send, and `hasTyping` a draft.
     */
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    /** Tells the listeners of a change that no write made. */
    announceChange: () => announce({hasEdits: false}),
    close: () =>
      runAlone(() => {
        isClosed = true;
        listeners.clear();
        return connection.close();
      }),
  };
}
