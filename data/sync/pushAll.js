import {serverFieldsOf} from '../../logic/contract/fieldsByAge.js';
import {TABLES} from '../../logic/contract/tables.js';
import {t} from '../../logic/wording/index.js';
import {
  readStateForThisApp,
  rejectChange,
  takePushAnswer,
} from '../database/sync/answers.js';
import {countUnsent, readUnsent} from '../database/sync/outbox.js';
import {readSyncState} from '../database/sync/syncState.js';

// Switching the profile off goes first. A sermon follows its parts, so that it
// is whole when it shows on another device, and comes before the end of its draft.
const PLACES = {public_profiles: -1, sermons: 1, sermon_drafts: 2};
const PUSH_ORDER = Object.keys(TABLES).sort(
  (one, other) => (PLACES[one] ?? 0) - (PLACES[other] ?? 0),
);

/** Sends one page. Resolves to null if it has to be sent again in smaller ones. */
async function pushPage({db, link, device}, page, epoch) {
  const {changes} = page;
  let answer;
  try {
    answer = await link.push(
      {device_id: device.id, device_name: device.name, epoch, changes},
      page,
    );
  } catch (error) {
    if ((error.status ?? error.proxyStatus) !== 413) {
      throw error;
    }
    if (changes.length > 1) {
      link.noteRefusedSize(page.bytes);
      return null;
    }
    await rejectChange(db, changes[0], {
      code: 'too_large',
      message: t('sync.rowTooLarge'),
    });
    return {};
  }
  const results = answer.results.map((result, index) => ({
    ...result,
    sent: changes[index],
  }));
  return takePushAnswer(db, {...answer, results});
}

/** Offers each unsent row once, in pages. Resolves to whether there is more to push. */
export async function pushAll(run) {
  const {db, link, device, progress} = run;
  const stored = serverFieldsOf(await readStateForThisApp(db, device));
  const counts = (await countUnsent(db)).filter(
    ({table_name}) => stored[table_name],
  );
  let tables = PUSH_ORDER.filter((table) =>
    counts.some(({table_name}) => table_name === table),
  );
  let after = '';
  let maxBytes = link.pageBytes();
  let mustPush = false;
  progress.expect(counts.reduce((total, {count}) => total + count, 0));

  while (tables.length) {
    const {page, epoch} = await db.read(async (reader) => {
      const state = await readSyncState(reader);
      const wanted = {tables, after, maxBytes};
      return {
        page: await readUnsent(reader, state, wanted),
        epoch: state.epoch,
      };
    });
    const last = page.changes.at(-1);
    const taken = last ? await pushPage(run, page, epoch) : {};
    if (taken?.mustRestart) {
      return true;
    }
    maxBytes = taken ? link.pageBytes() : page.bytes / 2;
    if (taken) {
      mustPush ||= taken.mustPush;
      progress.advance(page.changes.length);
      tables = page.hasMore ? tables.slice(tables.indexOf(last.table)) : [];
      after = last?.row.id;
    }
  }
  return mustPush;
}
