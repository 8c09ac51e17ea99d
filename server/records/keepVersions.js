import {hash} from 'node:crypto';
import {versionsFor} from '../../logic/contract/tables.js';
import {isoTime, timeAfter} from '../../logic/contract/times.js';
import {settle} from './conflictRule.js';
import {entryOf} from './ledger.js';
import {readWrite} from './readWrite.js';

const SERVER = {id: '', name: ''};

// A UUID that comes from the text, so that a repeated push keeps it only once.
const versionId = (rowId, losers) =>
  hash(
    'sha256',
    JSON.stringify([rowId, ...losers.map(({name, value}) => [name, value])]),
  ).replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-5$3-8$4-$5');

/** One version for each device that lost text. Its other fields are as `row` has them. */
function groupLosers(losers) {
  const groups = [];
  for (const loser of losers) {
    const group = groups.find(
      (others) =>
        others[0].by === loser.by &&
        others.every(({name}) => name !== loser.name),
    );
    group ? group.push(loser) : groups.push([loser]);
  }
  return groups;
}

async function versionEntry(push, {table, parentField}, row, losers) {
  const id = versionId(row.id, losers);
  await push.ledger.load([id]);
  const earlier = push.ledger.get(table, id);
  const written_at = losers
    .map(({at}) => at)
    .sort()
    .at(-1);
  if (earlier?.row.written_at >= written_at && !earlier.row.deleted_at) {
    return earlier;
  }
  const now = earlier
    ? Date.parse(timeAfter(earlier.row.updated_at, push.now))
    : push.now;
  const version = {
    ...row,
    ...Object.fromEntries(losers.map(({name, value}) => [name, value])),
    id,
    updated_at: isoTime(now),
    deleted_at: null,
    [parentField]: row.id,
    written_at,
    device_name: losers[0].by,
    // Without a conflict the text is only a precaution, and needs no review.
    is_reviewed: !losers.some(({needsReview}) => needsReview),
  };
  const write = readWrite({table, row: version}, null, {device: SERVER, now});
  return {...entryOf(table, settle(write, null, push).next), isNew: true};
}

/** The entries that keep the text of `losers`. Those not yet in the ledger have `isNew`. */
export async function draftVersions(push, table, row, losers) {
  const entries = [];
  for (const group of groupLosers(losers)) {
    entries.push(await versionEntry(push, versionsFor(table), row, group));
  }
  return entries;
}

/** The versions that were made of a row's text after `base`. */
export async function versionsSince({ledger}, table, {lineage}, base) {
  const ids = lineage.versions
    .filter(({stored}) => stored > base)
    .map(({id}) => id);
  await ledger.load(ids);
  return ids
    .map((id) => ledger.get(versionsFor(table).table, id))
    .filter(({purged}) => !purged);
}

/**
 * Gives a version that the server has never held its 30 days on a deleted
 * sermon. If the sermon is purged, it returns to Recently deleted with that text,
 * or nobody could reach the version. Resolves to whether it returned.
 */
export async function shelterVersion(push, version, isSermonPurged) {
  const {ledger, now} = push;
  const {sermon_id: id, written_at, device_name} = version;
  ledger.reprieve(id);
  if (!isSermonPurged) {
    return false;
  }
  await ledger.load([id]);
  const held = ledger.get('sermons', id);
  if (!held.purged) {
    return false;
  }
  const row = {...version, id, updated_at: written_at, deleted_at: written_at};
  const device = {id: version.id, name: device_name};
  const write = readWrite({table: 'sermons', row}, held, {device, now});
  const {next} = settle(write, held, push);
  if (next) {
    ledger.put(entryOf('sermons', next));
  }
  return Boolean(next);
}
