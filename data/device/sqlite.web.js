import {derivedId} from '../../logic/contract/ids.js';
import {tuneConnection} from './tuneConnection.js';

// After a reload, the old page's worker holds the files until its statement ends.
const FILES_IN_USE = 'NoModificationAllowedError';
const MOST_TRIES = 20;
const BETWEEN_TRIES_MS = 250;

const waiting = new Map();
let lastId = 0;
let worker = null;

/** A worker that failed to start stays failed, so the next request gets a new one. */
function dropWorker(error) {
  worker.terminate();
  worker = null;
  waiting.forEach(({reject}) => reject(error));
  waiting.clear();
}

function takeAnswer({data: {id, rows, error, hasFailedToStart}}) {
  const failure = error && Object.assign(new Error(), error);
  if (hasFailedToStart) {
    dropWorker(failure);
  } else if (failure) {
    waiting.get(id).reject(failure);
  } else {
    waiting.get(id).resolve({rows});
  }
  waiting.delete(id);
}

function startWorker() {
  const started = new Worker(
    new URL('./sqliteWorker.web.js', import.meta.url),
    {type: 'module'},
  );
  started.onmessage = takeAnswer;
  started.onerror = ({message = 'SQLite did not load'}) =>
    dropWorker(new Error(message));
  return started;
}

const ask = (request) =>
  new Promise((resolve, reject) => {
    lastId += 1;
    waiting.set(lastId, {resolve, reject});
    worker ??= startWorker();
    worker.postMessage({...request, id: lastId});
  });

const markFor = (name) =>
  Math.floor(parseInt(derivedId('database', name).slice(0, 8), 16) / 2);

async function askAboutFile(action, name, tries = 1) {
  try {
    return await ask({action, name, mark: markFor(name)});
  } catch (error) {
    if (error.name !== FILES_IN_USE || tries === MOST_TRIES) {
      throw error;
    }
    await new Promise((resolve) => setTimeout(resolve, BETWEEN_TRIES_MS));
    return askAboutFile(action, name, tries + 1);
  }
}

export async function openConnection(name) {
  // Asks the browser not to evict unsent work when the disk runs low.
  navigator.storage.persist?.().catch(() => {});
  await askAboutFile('open', name);
  return tuneConnection({
    execute: (sql, values) => ask({action: 'execute', name, sql, values}),
    closeAsync: () => ask({action: 'close', name}),
  });
}

export const removeDatabase = (name) => askAboutFile('remove', name);
