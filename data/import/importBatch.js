import {newId} from '../../logic/contract/ids.js';
import {recordsFor} from '../../logic/import/batchEntries.js';
import {addSermons} from '../database/addSermons.js';
import {addRows} from '../database/edits.js';
import {listChurches} from '../database/engagements.js';
import {keepFingerprints, markCopies} from '../database/imports/copies.js';
import {
  discardBatch,
  keepBatch,
  nextEntries,
  removeEntries,
  summariseEntries,
} from '../database/imports/entries.js';
import {recordImported} from '../database/imports/history.js';
import {STEP} from './stepSize.js';

// A sermon, its links and the removal of its entry share one transaction, so an
// interrupted import leaves whole sermons and can go on from where it stopped.
async function importStep(tx, batch, {after, churches}) {
  const entries = await nextEntries(tx, 'ticked', {after, most: STEP});
  const records = entries.map((entry) =>
    recordsFor(entry, batch, {now: tx.now(), churches}),
  );
  const ids = await addSermons(
    tx,
    records.map(({sermon}) => sermon),
  );
  const engagements = records.flatMap(({engagement}, index) =>
    engagement ? {...engagement, id: newId(), sermon_id: ids[index]} : [],
  );
  await addRows(tx, 'engagements', engagements);
  await keepFingerprints(
    tx,
    entries.map(({fingerprint}, index) => [ids[index], fingerprint]),
  );
  await recordImported(tx, batch.id, ids);
  const numbers = entries.map(({number}) => number);
  await removeEntries(tx, numbers);
  return {numbers, engagementCount: engagements.length};
}

/**
 * Adds the ticked entries to the library. `batch` is readBatch's, with the user's
 * answers. Resolves to `{sermons, engagements, leftOut, isWhole}`; after an abort
 * `isWhole` is false, and the rest of the batch is still there to review.
 */
export async function importBatch(db, batch, {signal, onProgress} = {}) {
  await db.write((tx) => keepBatch(tx, batch));
  // Sync may have brought some of these sermons while the batch waited.
  await markCopies(db);
  const {ticked, total} = await summariseEntries(db);
  const result = {sermons: 0, engagements: 0, leftOut: total - ticked};
  const churches = await listChurches(db);
  let after;
  while (result.sermons < ticked) {
    if (signal?.aborted) {
      return {...result, isWhole: false};
    }
    const step = await db.write((tx) =>
      importStep(tx, batch, {after, churches}),
    );
    if (!step.numbers.length) {
      break;
    }
    after = step.numbers[step.numbers.length - 1];
    result.sermons += step.numbers.length;
    result.engagements += step.engagementCount;
    onProgress?.({done: result.sermons, total: ticked});
  }
  await discardBatch(db);
  return {...result, isWhole: true};
}
