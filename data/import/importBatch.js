import {newId} from '../../logic/contract/ids.js';
import {recordsFor, repeatNotes} from '../../logic/import/batchEntries.js';
import {engagementTwins, gapsIn} from '../../logic/import/twins.js';
import {addSermons} from '../database/addSermons.js';
import {addRows} from '../database/edits.js';
import {listChurches} from '../database/churches.js';
import {
  findByFingerprints,
  keepFingerprints,
  markCopies,
} from '../database/imports/copies.js';
import {
  discardBatch,
  keepBatch,
  nextEntries,
  removeEntries,
  summariseEntries,
} from '../database/imports/entries.js';
import {fillRows, fillSermon} from '../database/imports/fills.js';
import {recordImported} from '../database/imports/history.js';
import {
  listLiveEngagements,
  sermonsAwaitingText,
} from '../database/imports/known.js';
import {holdFiles} from '../database/localFiles.js';
import {STEP} from './stageFiles.js';

/**
 * Each entry's `{entry, sermon, engagement, isNew}`. A repeat takes the sermon that
 * has its text; if that was left out, the repeat becomes it.
 */
async function planStep(tx, entries, batch, churches) {
  const repeats = entries.filter(({is_repeat}) => is_repeat);
  const sermons = await findByFingerprints(
    tx,
    repeats.map(({fingerprint}) => fingerprint),
  );
  const now = tx.now();
  return entries.flatMap((entry) => {
    const {sermon, engagement} = recordsFor(entry, batch, {now, churches});
    const same = sermons.get(entry.fingerprint);
    if (entry.is_repeat && same) {
      const notes = repeatNotes(entry, same);
      return engagement
        ? {entry, sermon: same, engagement: {...engagement, notes}}
        : [];
    }
    sermons.set(entry.fingerprint, same ?? sermon);
    return {entry, sermon, engagement, isNew: true};
  });
}

// A sermon, its links and the removal of its entry share one transaction, so an
// interrupted import leaves whole sermons and can go on from where it stopped.
async function importStep(
  tx,
  batch,
  {after, churches, claimAwaiting, claimTwin},
) {
  const entries = await nextEntries(tx, 'ticked', {after, most: STEP});
  const plans = await planStep(tx, entries, batch, churches);
  const texts = plans.filter(({isNew}) => isNew);
  // A preaching log leaves sermons that wait for their manuscripts.
  texts.forEach(({sermon}) => (sermon.id = claimAwaiting(sermon)));
  const joined = new Set(texts.filter(({sermon}) => sermon.id));
  const added = texts.filter((plan) => !joined.has(plan));
  const sermonIds = await addSermons(
    tx,
    added.map(({sermon}) => sermon),
  );
  added.forEach(({sermon}, index) => (sermon.id = sermonIds[index]));
  const rows = {engagements: [], imported_files: [], attachments: []};
  const gaps = [];
  for (const plan of plans) {
    const {entry, sermon, engagement, isNew} = plan;
    const {fingerprint, preaching, original} = entry;
    // A file's record shares its engagement's id, and goes if Undo removes that.
    const own = {id: newId(), sermon_id: sermon.id};
    rows.imported_files.push({...own, fingerprint, preaching});
    const twin = engagement && claimTwin({...engagement, ...own});
    if (twin) {
      const fields = gapsIn(twin, {...engagement, ...own});
      gaps.push(...(fields ? [{...fields, id: twin.id}] : []));
    } else if (engagement) {
      rows.engagements.push({...engagement, ...own});
    }
    const attachments =
      original && isNew ? [{...original, ...own, id: newId()}] : [];
    if (joined.has(plan)) {
      await fillSermon(
        tx,
        batch.id,
        sermon.id,
        {...sermon, attachments},
        {imported_files: [own.id]},
      );
    } else {
      rows.attachments.push(...attachments);
    }
  }
  for (const [table, tableRows] of Object.entries(rows)) {
    await addRows(tx, table, tableRows);
  }
  await fillRows(tx, batch.id, 'engagements', gaps);
  await holdFiles(
    tx,
    entries.flatMap(({original}) => original?.storage_key ?? []),
    0,
  );
  await keepFingerprints(
    tx,
    added.map(({sermon, entry}) => [sermon.id, entry.fingerprint]),
  );
  const engagementIds = rows.engagements.map(({id}) => id);
  await recordImported(tx, batch.id, {sermonIds, engagementIds});
  const numbers = entries.map(({number}) => number);
  await removeEntries(tx, numbers);
  return {
    numbers,
    used: plans.length,
    sermons: sermonIds.length,
    engagements: engagementIds.length,
    joined: joined.size,
  };
}

/** Gives one text to the sermon that waits for it, if any, and resolves to that sermon's id. */
export const joinAwaitingSermon = (db, sermon) =>
  db.write(async (tx) => {
    const id = (await sermonsAwaitingText(tx))(sermon);
    if (id) {
      const importId = newId();
      await fillSermon(tx, importId, id, sermon);
      await recordImported(tx, importId, {sermonIds: [], engagementIds: []});
    }
    return id;
  });

/**
 * Adds the ticked entries to the library. `batch` is readBatch's, with the user's
 * answers. Resolves to `{sermons, engagements, joined, leftOut, isWhole}`; after an abort
 * `isWhole` is false, and the rest of the batch is still there to review.
 */
export async function importBatch(db, batch, {signal, onProgress} = {}) {
  await db.write((tx) => keepBatch(tx, batch));
  // Sync may have brought some of these sermons while the batch waited.
  await markCopies(db);
  const {ticked, total} = await summariseEntries(db);
  const result = {sermons: 0, engagements: 0, joined: 0, leftOut: total};
  const known = {
    churches: await listChurches(db),
    claimAwaiting: await sermonsAwaitingText(db),
    claimTwin: engagementTwins(await listLiveEngagements(db)),
  };
  let after;
  let done = 0;
  while (done < ticked) {
    if (signal?.aborted) {
      return {...result, isWhole: false};
    }
    const step = await db.write((tx) =>
      importStep(tx, batch, {after, ...known}),
    );
    if (!step.numbers.length) {
      break;
    }
    after = step.numbers[step.numbers.length - 1];
    done += step.numbers.length;
    result.sermons += step.sermons;
    result.engagements += step.engagements;
    result.joined += step.joined;
    result.leftOut -= step.used;
    onProgress?.({done, total: ticked});
  }
  await discardBatch(db);
  return {...result, isWhole: true};
}
