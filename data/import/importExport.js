import {fingerprint} from '../../logic/import/fingerprint.js';
import {engagementTwins, gapsIn} from '../../logic/import/twins.js';
import {addSermons, ensureThemes} from '../database/addSermons.js';
import {addRows, saveRows} from '../database/edits.js';
import {readExportedProfile} from '../database/export.js';
import {
  findByFingerprints,
  fingerprintLibrary,
  fingerprintSermons,
} from '../database/imports/copies.js';
import {
  addUnknownRows,
  fillRows,
  fillSermon,
} from '../database/imports/fills.js';
import {recordImported} from '../database/imports/history.js';
import {
  listLiveEngagements,
  sermonsAwaitingText,
} from '../database/imports/known.js';
import {listed, raw, sql} from '../database/sql.js';

const idsOf = (rows) => rows.map(({id}) => id);

/** Brings back those of `rows` that are deleted here. Resolves to `{stored, restored}` ids. */
async function restoreDeleted(tx, table, rows, fields = {}) {
  const found = await tx.all(
    sql`SELECT id, deleted_at FROM ${raw(table)} WHERE id IN ${listed(idsOf(rows))}`,
  );
  const restored = idsOf(found.filter(({deleted_at}) => deleted_at));
  await saveRows(
    tx,
    table,
    restored.map((id) => ({...fields, id, deleted_at: null})),
  );
  return {stored: new Set(idsOf(found)), restored};
}

async function addExportedSermons(tx, job, sermons) {
  const {exportedIds, storedIds, result} = job;
  // An import must not put a sermon on a page that visitors can see.
  const privacy = job.isProfileOn ? {is_public: false} : {};
  const {stored, restored} = await restoreDeleted(
    tx,
    'sermons',
    sermons,
    privacy,
  );
  const unknown = sermons.filter(({id}) => !stored.has(id));
  const prints = new Map(unknown.map((one) => [one.id, fingerprint(one)]));
  const sameTexts = await findByFingerprints(tx, [...prints.values()]);
  const added = [];
  for (const sermon of sermons) {
    const twinId = stored.has(sermon.id)
      ? sermon.id
      : [
          sameTexts.get(prints.get(sermon.id))?.id,
          job.claimAwaiting(sermon),
        ].find((id) => id && !exportedIds.has(id));
    if (twinId) {
      exportedIds.add(twinId);
      storedIds.set(sermon.id, twinId);
      result.filled += Number(await fillSermon(tx, job.id, twinId, sermon));
    } else {
      result.keptPrivate += Number(
        Boolean(job.isProfileOn && sermon.is_public),
      );
      added.push({...sermon, ...privacy});
    }
  }
  await addSermons(tx, added);
  await fingerprintSermons(tx, added);
  await addUnknownRows(
    tx,
    'attachments',
    added.flatMap(({id, attachments}) =>
      attachments.map((file) => ({...file, sermon_id: id})),
    ),
  );
  return [...idsOf(added), ...restored];
}

async function addExportedEngagements(tx, job, engagements) {
  const {stored, restored} = await restoreDeleted(
    tx,
    'engagements',
    engagements,
  );
  const added = [];
  const fills = [];
  for (const engagement of engagements.filter(({id}) => !stored.has(id))) {
    const twin = job.claimTwin(engagement);
    const gaps = twin && gapsIn(twin, engagement);
    if (!twin) {
      added.push(engagement);
      continue;
    }
    job.storedIds.set(engagement.id, twin.id);
    if (gaps) {
      fills.push({...gaps, id: twin.id});
    }
  }
  await addRows(tx, 'engagements', added);
  await fillRows(tx, job.id, 'engagements', fills);
  job.result.filled += fills.length;
  return [...idsOf(added), ...restored];
}

async function addStep(
  tx,
  job,
  {sermons = [], engagements = [], themes = [], ...versions},
) {
  const stored = (id) => job.storedIds.get(id) ?? id;
  const linked = (row) => ({
    ...row,
    sermon_id: stored(row.sermon_id),
    engagement_id: stored(row.engagement_id),
    profile_id: tx.ownerId,
  });
  const sermonIds = await addExportedSermons(tx, job, sermons);
  const engagementIds = await addExportedEngagements(
    tx,
    job,
    engagements.map(linked),
  );
  await ensureThemes(
    tx,
    themes.map(({name}) => name),
  );
  for (const [table, rows] of Object.entries(versions)) {
    await addUnknownRows(
      tx,
      table,
      rows.map((row) => ({is_reviewed: true, ...linked(row)})),
    );
  }
  await recordImported(tx, job.id, {sermonIds, engagementIds});
  job.result.sermons += sermonIds.length;
  job.result.engagements += engagementIds.length;
}

/**
 * Adds all of our own export (see readExport.js) that the library lacks, and resolves as
 * importBatch does. It is read twice, so that a fault anywhere in it adds nothing.
 */
export async function importExport(
  db,
  {id, source},
  {signal, onProgress} = {},
) {
  const total = source.size * 2;
  const exportedIds = new Set();
  const profile = await source.eachStep(
    ({sermons = [], engagements = []}, done) => {
      [...sermons, ...engagements].forEach((row) => exportedIds.add(row.id));
      onProgress?.({done, total});
    },
  );
  await fingerprintLibrary(db);
  const ownProfile = await readExportedProfile(db);
  const engagements = await listLiveEngagements(db);
  const job = {
    id,
    exportedIds,
    // The library's own id for a row that it has under another.
    storedIds: new Map(),
    isProfileOn: Boolean(ownProfile?.enabled),
    claimAwaiting: await sermonsAwaitingText(db),
    claimTwin: engagementTwins(
      engagements.filter((one) => !exportedIds.has(one.id)),
    ),
    result: {sermons: 0, engagements: 0, filled: 0, keptPrivate: 0},
  };
  await source.eachStep(async (step, done) => {
    if (!signal?.aborted) {
      await db.write((tx) => addStep(tx, job, step));
      onProgress?.({done: source.size + done, total});
    }
  });
  const isProfileAdded = Boolean(profile && !ownProfile && !signal?.aborted);
  if (isProfileAdded) {
    // Only its owner switches a profile on. Nothing is `chosen`, so one not yet pulled stands.
    const row = {...profile, id: db.ownerId, enabled: false};
    await db.write((tx) => addUnknownRows(tx, 'public_profiles', [row], []));
  }
  return {
    ...job.result,
    isProfileAdded,
    isStopped: signal?.aborted,
    isWhole: true,
  };
}
