import {newId} from '../../logic/contract/ids.js';
import {
  isTicked,
  planLog,
  recordsOfLog,
} from '../../logic/import/log/planLog.js';
import {addSermons} from '../database/addSermons.js';
import {addRows} from '../database/edits.js';
import {fingerprintSermons} from '../database/imports/copies.js';
import {fillRows} from '../database/imports/fills.js';
import {recordImported} from '../database/imports/history.js';
import {readKnown, readLabels} from '../database/imports/known.js';
import {readLocalValue, writeLocalValue} from '../database/localValues.js';
import {nowText} from '../database/preached.js';

const LOG = 'import_log';
const ANSWERS = 'import_log_answers';
const ROWS_A_STEP = 1000;

const keep = (db, log) =>
  db.write(async (tx) => {
    await writeLocalValue(tx, LOG, log);
    await writeLocalValue(tx, ANSWERS, null);
  });

/** Keeps a log's sheets for review, so that they wait if the app is closed. */
export const stageLog = (db, sheets) => keep(db, {id: newId(), sheets});

export const discardLog = (db) => keep(db, null);

export const keepLogAnswers = (db, answers) =>
  db.write((tx) => writeLocalValue(tx, ANSWERS, answers));

/** The log under review as `{id, sheets, answers}`, or null. */
export async function readWaitingLog(db) {
  const log = await readLocalValue(db, LOG);
  return log && {...log, answers: await readLocalValue(db, ANSWERS)};
}

async function addStep(tx, importId, {sermons, engagements, gaps}) {
  const sermonIds = await addSermons(tx, sermons);
  await fingerprintSermons(tx, sermons);
  await addRows(tx, 'engagements', engagements);
  await fillRows(tx, importId, 'engagements', gaps);
  const engagementIds = engagements.map(({id}) => id);
  await recordImported(tx, importId, {sermonIds, engagementIds});
}

/**
 * Adds the ticked `rows` of log `id`. Resolves as importBatch does. After an abort the log
 * still waits, and the rows that came in are then copies.
 */
export async function importLog(
  db,
  {id, rows, answers},
  {signal, onProgress} = {},
) {
  const now = nowText(db);
  // Sync may have brought some of these rows while the log waited.
  const items = planLog(rows, await readKnown(db), answers, now);
  const ticked = items.filter((item) => isTicked(item, answers.ticks));
  const linkedIds = ticked.flatMap(({sermon}) =>
    sermon && !sermon.isNew ? sermon.id : [],
  );
  const labels = await readLabels(db, [...new Set(linkedIds)]);
  const records = recordsOfLog(ticked, labels, now);
  const result = {sermons: 0, engagements: 0, filled: 0};
  const total = Object.values(records).flat().length;
  let done = 0;
  for (const [kind, all] of Object.entries(records)) {
    for (let at = 0; at < all.length; at += ROWS_A_STEP) {
      if (signal?.aborted) {
        return {...result, isWhole: false};
      }
      const step = all.slice(at, at + ROWS_A_STEP);
      await db.write((tx) =>
        addStep(tx, id, {sermons: [], engagements: [], gaps: [], [kind]: step}),
      );
      result[kind === 'gaps' ? 'filled' : kind] += step.length;
      done += step.length;
      onProgress?.({done, total});
    }
  }
  await discardLog(db);
  const rowsLeftOut = items.length - ticked.length;
  return {...result, rowsLeftOut, isWhole: true};
}
