// The thread that checkpointInBackground.js starts.
import {parentPort, workerData} from 'node:worker_threads';
import {connectToSqlite} from './connectToSqlite.js';

// A quarter of what makes SQLite copy the log during a commit.
const MOST_WAITING_PAGES = 250;

const database = connectToSqlite(workerData);

function checkpointIfDue() {
  const [{log, checkpointed}] = database.pragma('wal_checkpoint(noop)');
  if (log - checkpointed >= MOST_WAITING_PAGES) {
    database.pragma('wal_checkpoint(passive)');
  }
}

parentPort.on('message', (message) => {
  if (message === 'stop') {
    database.close();
    parentPort.close();
    return;
  }
  try {
    checkpointIfDue();
  } catch {
    // On a full disk, say. The rows are safe in the log, and the next write tries again.
  }
});
