import {hash} from 'node:crypto';
import {settle} from '../../logic/contract/conflictRule.js';
import {textOf} from '../../logic/contract/tables.js';
import {isoTime, timeAfter} from '../../logic/contract/times.js';
import {entryOf} from './ledger.js';
import {printOf} from './readWrite.js';

const TABLE = 'sermon_versions';

// A UUID that comes from the text, so that a repeated push keeps it only once.
const versionId = (sermonId, textPrint) =>
  hash('sha256', `${sermonId} ${textPrint}`).replace(
    /^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/,
    '$1-$2-5$3-8$4-$5',
  );

/** The version that the server has kept of this text, if there is one. */
export async function findVersion(ledger, sermonId, textPrint) {
  const id = versionId(sermonId, textPrint);
  await ledger.load([id]);
  const version = ledger.get(TABLE, id);
  return version?.purged ? undefined : version;
}

/** The entry that keeps a loser's text, or null if that has been done before. */
export async function draftVersion(ledger, {loser, isConflict}, {now, epoch}) {
  const {row: sermon, deviceName, text} = loser;
  const earlier = await findVersion(ledger, sermon.id, text);
  if (earlier?.row.written_at >= sermon.updated_at) {
    return null;
  }
  const id = versionId(sermon.id, text);
  const replaced = ledger.get(TABLE, id)?.row.updated_at;
  const row = {
    id,
    updated_at: replaced ? timeAfter(replaced, now) : isoTime(now),
    deleted_at: null,
    sermon_id: sermon.id,
    written_at: sermon.updated_at,
    device_name: deviceName,
    // Without a conflict the text is only a precaution after a restore, and needs no review.
    is_reviewed: !isConflict,
    ...textOf(sermon),
  };
  const write = {
    table: TABLE,
    row,
    base: null,
    deviceId: null,
    print: printOf(TABLE, row),
  };
  return entryOf(
    TABLE,
    settle(write, null, {now: Date.parse(row.updated_at), epoch}).next,
  );
}
