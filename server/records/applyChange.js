import {AppError} from '../../logic/contract/AppError.js';
import {FIELD_NAMES, TABLES, traitsOf} from '../../logic/contract/tables.js';
import {t} from '../../logic/wording/index.js';
import {overrule, settle} from './conflictRule.js';
import {draftVersions, versionsSince} from './keepVersions.js';
import {entryOf} from './ledger.js';
import {extend} from './lineage.js';
import {refuseOverQuota} from './quota.js';
import {readWrite} from './readWrite.js';
import {claimSlug} from './slugs.js';

function takesDown({table, row, changed}, held) {
  const flag = traitsOf(table).publicFlag;
  const sets = (name) => !Array.isArray(changed) || changed.includes(name);
  return Boolean(
    (row.deleted_at && sets('deleted_at')) ||
    (held?.row[flag] && row[flag] === false && sets(flag)),
  );
}

/** Whether the device's row is now the server's, but for its time. */
function isAsSent({table, row: sent, base, isComplete}, held, {row}) {
  return (
    (isComplete || base === held.row.updated_at) &&
    FIELD_NAMES[table].every((name) => {
      const unset = TABLES[table][name].default;
      const stored = row[name] ?? unset;
      if (name in sent) {
        return sent[name] === stored;
      }
      // The server can change a field that was not sent, as when it withdraws.
      return isComplete
        ? stored === (unset === undefined ? stored : unset)
        : row[name] === held.row[name];
    })
  );
}

/** A write is applied if anything that its user did stands. */
function outcomeOf(write, {next}, {row, purged}) {
  const stands = ({name, value}) => row[name] === value;
  const named = write.offers.filter(({name}) => write.changed?.has(name));
  if (purged) {
    return next ? 'applied' : 'superseded';
  }
  const isApplied = named.length
    ? named.some(stands)
    : write.offers.every(stands) ||
      (next && row.updated_at <= write.row.updated_at);
  return isApplied ? 'applied' : 'superseded';
}

/** What the device needs in order to hold exactly what the server now does. */
async function describeResult(push, write, {held, settled, entry, versions}) {
  const {table} = write;
  const {row, purged} = entry;
  const result = {
    outcome: outcomeOf(write, settled, entry),
    edits: write.changed ? entry.edits : undefined,
  };
  if (!purged && !write.isBare && isAsSent(write, held, entry)) {
    result.updated_at = row.updated_at;
    return result;
  }
  // A device that must give up its text gets the version of it in the same answer.
  const kept = [
    ...versions,
    ...(await versionsSince(push, table, entry, write.base)),
  ];
  const rows = [...new Map(kept.map((one) => [one.row.id, one.row])).values()];
  const knowsOneVersion = write.isWholeRow && table === 'sermons';
  return {
    ...result,
    row,
    purged,
    ...(rows.length &&
      (knowsOneVersion ? {version: rows[0]} : {versions: rows})),
  };
}

async function applyWrite(push, change, held) {
  const {ledger, trx, ownerId} = push;
  const {table} = change;
  const write = readWrite(change, held, push);
  const settled = settle(write, held, push);
  const {next, losers = []} = settled;
  if (settled.needsWholeRow) {
    throw new AppError('whole_row_needed', t('sync.wholeRowNeeded'));
  }
  const {row} = next ?? held;
  const versions = losers.length
    ? await draftVersions(push, table, row, losers)
    : [];
  if (next && versions.length) {
    next.lineage.versions = extend(
      next.lineage.versions,
      versions.map((one) => ({id: one.row.id, stored: row.updated_at})),
    );
  }
  const entry = next ? entryOf(table, next) : held;
  const added = versions.filter(({isNew}) => isNew);
  refuseOverQuota(push, {
    held,
    entry,
    added,
    isTakingDown: takesDown(change, held),
  });
  if (next && table === 'public_profiles') {
    await claimSlug(trx, ownerId, row);
  }

  // A version is stamped first: whoever pulls the winner has the loser already.
  for (const version of added) {
    ledger.put({...version, isNew: false});
    ledger.reprieve(row.id);
    push.hasUntoldChanges = true;
  }
  if (next) {
    ledger.put(entry);
  }
  return describeResult(push, write, {held, settled, entry, versions});
}

/** Applies one pushed change to the ledger. Throws an AppError to reject it. */
export async function applyChange(push, change) {
  const {table, row} = change;
  const held = push.ledger.get(table, row.id);
  try {
    return await applyWrite(push, change, held);
  } catch (error) {
    // Whatever else is wrong with the row, what it takes down leaves public view.
    const flag = traitsOf(table).publicFlag;
    if (held?.row[flag] && takesDown(change, held)) {
      const withdrawn = overrule(held, {[flag]: false}, push.epoch);
      push.ledger.put(entryOf(table, withdrawn));
    }
    throw error;
  }
}
