import {baseToKeep, changedFields} from '../../logic/sermons/sermonForm.js';
import {writeDraft} from '../database/drafts.js';

const SHORTEST_REST_MS = 150;
const CHARACTERS_PER_REST_MS = 500;

const pick = (values, fields) =>
  Object.fromEntries(fields.map((name) => [name, values[name]]));

/**
 * Keeps the Editor's values in SQLite while the user types. A change is written
 * at once; those that follow wait out a rest, which grows with the manuscript.
 * `onSettled(error, hasDraft)` follows each write.
 */
export function createDraftKeeper({db, id, origin, base, source, onSettled}) {
  let keptBase = null;
  let lastStored = null;
  let unwritten = null;
  let lastWrite = Promise.resolve();
  let restTimer = null;
  let isFinished = false;

  function draftOf(values) {
    const fields = changedFields(values, base);
    keptBase ??= baseToKeep(base);
    return {
      id,
      origin,
      source,
      title: values.title.trim(),
      typed: pick(values, fields),
      base: pick(keptBase, fields),
    };
  }

  async function writeLatest() {
    const values = unwritten;
    if (!values || isFinished) {
      return;
    }
    const draft = draftOf(values);
    const hasDraft = Object.keys(draft.typed).length > 0;
    try {
      await writeDraft(db, draft, lastStored);
      lastStored = draft;
      source = null;
      unwritten = unwritten === values ? null : unwritten;
      onSettled(null, hasDraft);
    } catch (error) {
      onSettled(error, hasDraft);
    }
  }

  function flush() {
    lastWrite = lastWrite.then(writeLatest);
    return lastWrite;
  }

  function writeThenRest() {
    const values = unwritten;
    flush();
    restTimer = setTimeout(
      () => {
        restTimer = null;
        if (unwritten && unwritten !== values) {
          writeThenRest();
        }
      },
      SHORTEST_REST_MS + values.manuscript.length / CHARACTERS_PER_REST_MS,
    );
  }

  return {
    flush,
    note(values) {
      unwritten = {...values};
      if (!restTimer) {
        writeThenRest();
      }
    },
    /** The whole draft if some of it has not reached SQLite yet, or else null. */
    unwrittenDraft: () =>
      unwritten && !isFinished ? draftOf(unwritten) : null,
    /** Runs the save or discard, `work({base, source})`, that ends the draft. If that fails, the draft goes on. */
    async finish(work) {
      await flush();
      isFinished = true;
      try {
        await lastWrite;
        await work({base, source});
      } catch (error) {
        isFinished = false;
        flush();
        throw error;
      }
    },
    /** After a save of `saved`, begins the next draft with whatever was typed meanwhile. */
    startFrom(saved) {
      [origin, base] = ['saved', saved];
      source = keptBase = lastStored = null;
      isFinished = false;
      flush();
    },
  };
}
