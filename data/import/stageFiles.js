import {fromBase64, toBase64} from '@exodus/bytes/base64.js';
import {AppError} from '../../logic/contract/AppError.js';
import {newId} from '../../logic/contract/ids.js';
import {entryFor} from '../../logic/import/batchEntries.js';
import {readSermonFile} from '../../logic/import/index.js';
import {readListedFile} from '../../logic/import/listFiles.js';
import {sentences} from '../../logic/import/phrases.js';
import {previewEncoding} from '../../logic/import/previewEncoding.js';
import {t} from '../../logic/wording/index.js';
import {markCopies, matchLongerTexts} from '../database/imports/copies.js';
import {
  discardBatch,
  keepBatch,
  nextEntries,
  stageEntries,
} from '../database/imports/entries.js';

/**
 * The most that one step of an import holds in memory and writes in one
 * transaction. The screen gets its turn between steps.
 */
export const STEP = {count: 100, length: 2_000_000};

const PREVIEWED_FILES = 3;

/** A file's `{entry, bytes}`. One that waits for its encoding holds its bytes as its text. */
async function readEntry(file, encoding) {
  let bytes;
  try {
    bytes = await readListedFile(file);
    const proposal = await readSermonFile({name: file.name, bytes, encoding});
    return {entry: entryFor(proposal), bytes};
  } catch (error) {
    const {code, message} =
      error instanceof AppError
        ? error
        : {code: 'unreadable', message: t('importFiles.unexpected')};
    const isWaiting = code === 'encoding_unknown';
    const text = isWaiting ? toBase64(bytes) : '';
    return {
      entry: {is_ticked: false, problem_code: code, note: message, text},
      bytes: isWaiting && bytes,
    };
  }
}

/**
 * Reads `files` (from listFiles) into a new batch for review. Nothing enters the
 * library. Aborting `signal` leaves no batch. `keepOriginal(db, {name, bytes})`
 * stores a file for attaching, if that is wanted.
 */
export async function stageFiles(db, files, options = {}) {
  const {signal, onProgress, keepOriginal} = options;
  await discardBatch(db);
  let waiting = [];
  let length = 0;
  for (const [number, file] of files.entries()) {
    const {entry, bytes} = await readEntry(file);
    if (signal?.aborted) {
      return discardBatch(db);
    }
    const original = bytes
      ? await keepOriginal?.(db, {name: file.name, bytes})
      : null;
    waiting.push({...entry, number, file_name: file.name, original});
    length += entry.text.length;
    const isLast = number === files.length - 1;
    if (isLast || waiting.length >= STEP.count || length >= STEP.length) {
      await stageEntries(db, waiting);
      waiting = [];
      length = 0;
    }
    onProgress?.({done: number + 1, total: files.length});
  }
  await matchLongerTexts(db);
  await markCopies(db);
  return signal?.aborted
    ? discardBatch(db)
    : db.write((tx) => keepBatch(tx, {id: newId()}));
}

/** The first few files whose encoding is unknown, as `[{name, bytes}]`. */
export async function sampleUndecoded(db) {
  const most = {...STEP, count: PREVIEWED_FILES};
  return (await nextEntries(db, 'undecoded', {most})).map((entry) => ({
    name: entry.file_name,
    bytes: fromBase64(entry.text),
  }));
}

async function decodeEntry({number, file_name, original, text}, encoding) {
  const bytes = fromBase64(text);
  const file = {name: file_name, size: bytes.length, read: () => bytes};
  const {entry} = await readEntry(file, encoding);
  // Every such file shows some of its words, in case the batch mixes encodings.
  const preview =
    entry.is_ticked &&
    t('importing.encoding.readAs', {words: previewEncoding(bytes, encoding)});
  const note = sentences(entry.note, preview);
  return {...entry, number, file_name, original, note, needs_look: true};
}

/** Reads every file whose encoding was unknown in `encoding`. One that it does not fit keeps waiting. */
export async function applyEncoding(db, encoding) {
  let after;
  for (;;) {
    const stored = await nextEntries(db, 'undecoded', {after, most: STEP});
    if (!stored.length) {
      await matchLongerTexts(db);
      return markCopies(db);
    }
    await stageEntries(
      db,
      await Promise.all(stored.map((entry) => decodeEntry(entry, encoding))),
    );
    after = stored[stored.length - 1].number;
  }
}
