import {AppError} from '../../logic/contract/AppError.js';
import {settle, withdraw} from '../../logic/contract/conflictRule.js';
import {megabytes} from '../../logic/contract/limits.js';
import {PUBLIC_FLAG} from '../../logic/contract/tables.js';
import {t} from '../../logic/wording/index.js';
import {draftVersion, findVersion} from './keepVersion.js';
import {entryOf} from './ledger.js';
import {readWrite} from './readWrite.js';
import {claimSlug} from './slugs.js';

// A delete or a withdrawal may carry unsent text with it, so it gets room past the quota.
const GRACE_BYTES = 64 * 1024 * 1024;
// What setting deleted_at adds to a row.
const DELETE_BYTES = 32;

function takesDown(table, row, held) {
  const flag = PUBLIC_FLAG[table];
  return Boolean(row.deleted_at || (held?.row[flag] && row[flag] === false));
}

function refuseOverQuota({ledger, quotaBytes}, write, held, growth) {
  const isTakingDown = takesDown(write.table, write.row, held);
  const isFree = growth <= (isTakingDown && held ? DELETE_BYTES : 0);
  const room = quotaBytes + (isTakingDown ? GRACE_BYTES : 0);
  if (!isFree && ledger.bytesUsed() + growth > room) {
    throw new AppError(
      'quota_exceeded',
      t('sync.overQuota', {limit: megabytes(quotaBytes)}),
    );
  }
}

/** What the device needs in order to hold exactly what the server now does. */
function describeResult(write, outcome, {row, purged, lineage}) {
  const isAsSent =
    outcome === 'applied' &&
    !write.isBare &&
    !lineage.is_overruled &&
    row.deleted_at === write.row.deleted_at;
  return isAsSent
    ? {outcome, updated_at: row.updated_at}
    : {outcome, row, ...(purged && {purged})};
}

async function applyWrite(push, write, held) {
  const {ledger, trx, ownerId} = push;
  const {table, row} = write;
  const settled = settle(write, held, push);
  const entry =
    settled.next &&
    entryOf(table, {...settled.next, purged: write.purged}, write.longTexts);
  const version = settled.loser && (await draftVersion(ledger, settled, push));
  const growth =
    (entry ? entry.bytes - (held?.bytes ?? 0) : 0) + (version?.bytes ?? 0);
  refuseOverQuota(push, write, held, growth);
  if (entry && table === 'public_profiles') {
    await claimSlug(trx, ownerId, entry.row);
  }

  // The version is stamped first: whoever pulls the winner has the loser already.
  if (version) {
    ledger.put(version);
    ledger.reprieve(row.id);
  }
  if (entry) {
    ledger.put(entry);
  }
  const result = describeResult(write, settled.outcome, entry ?? held);
  // A device that must give up its text gets the version of it in the same answer.
  const kept =
    version ??
    (table === 'sermons' && settled.outcome === 'superseded'
      ? await findVersion(ledger, row.id, write.print.text)
      : null);
  return kept ? {...result, version: kept.row} : result;
}

/** Applies one pushed change to the ledger. Throws an AppError to reject it. */
export async function applyChange(push, change) {
  const {table, row} = change;
  const held = push.ledger.get(table, row.id);
  try {
    return await applyWrite(push, readWrite(change, held, push.device), held);
  } catch (error) {
    // Whatever else is wrong with the row, what it takes down leaves public view.
    if (held?.row[PUBLIC_FLAG[table]] && takesDown(table, row, held)) {
      push.ledger.put(entryOf(table, withdraw(table, held, push.epoch)));
    }
    throw error;
  }
}
