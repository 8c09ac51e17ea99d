import {PUBLIC_FLAG} from './tables.js';
import {isoTime, timeAfter} from './times.js';

/*
 * The conflict rule, apart from any storage.
 *
 * A write is `{table, row, base, baseEpoch, deviceId, deviceName, print}`, where
 * `print.row` and `print.text` are fingerprints of the row and of its sermon text.
 * `baseEpoch` is set only when `base` dates from before a restore.
 *
 * What the server holds is `{row, purged, lineage}`. The lineage describes the
 * write that won, and its `history` lists `{at, row, text}` for the latest ones.
 */

const HISTORY_LENGTH = 20;

/** Whether a device is writing again from the same start, not having heard the answer. */
const followsOwnWrite = ({deviceId, base}, lineage) =>
  deviceId === lineage.device_id &&
  (base === lineage.base || base === lineage.sent_at);

const canTrustBase = ({baseEpoch}, lineage) =>
  !baseEpoch || baseEpoch === lineage.epoch;

function relate(write, {row: held, lineage}) {
  const at = write.row.updated_at;
  if (lineage.history.some(({row}) => row === write.print.row)) {
    return 'repeats';
  }
  if (canTrustBase(write, lineage) && write.base === held.updated_at) {
    if (at > held.updated_at) {
      return 'follows';
    }
  } else if (followsOwnWrite(write, lineage) && at !== lineage.sent_at) {
    return at > lineage.sent_at ? 'continues' : 'overtaken';
  }
  // Before the restore, the server put these two in order itself.
  if (write.baseEpoch === lineage.epoch) {
    if (write.base > held.updated_at && at >= write.base) {
      return 'follows';
    }
    if (at === write.base) {
      return 'precedes';
    }
  }
  return 'conflicts';
}

/** The text that the writer had in front of it, if the history still has it. */
function seenText(write, lineage, relation) {
  if (relation === 'continues') {
    return lineage.history.at(-1).text;
  }
  return canTrustBase(write, lineage)
    ? lineage.history.find(({at}) => at === write.base)?.text
    : undefined;
}

const isPublic = (table, row) =>
  Boolean(row[PUBLIC_FLAG[table]]) && !row.deleted_at;

function record(write, row, {epoch, history = [], isOverruled = false}) {
  return {
    row,
    lineage: {
      device_id: write.deviceId,
      device_name: write.deviceName,
      base: write.base,
      sent_at: write.row.updated_at,
      epoch,
      is_overruled: isOverruled,
      history: [...history, {at: row.updated_at, ...write.print}].slice(
        -HISTORY_LENGTH,
      ),
    },
  };
}

/** What the server holds, taken out of public view and otherwise unchanged. */
export function withdraw(table, {row, lineage}) {
  const updated_at = timeAfter(row.updated_at);
  return {
    row: {...row, updated_at, [PUBLIC_FLAG[table]]: false},
    lineage: {
      ...lineage,
      is_overruled: true,
      history: [
        ...lineage.history,
        {...lineage.history.at(-1), at: updated_at},
      ].slice(-HISTORY_LENGTH),
    },
  };
}

function withoutFutureTimes(row, now) {
  const latest = isoTime(now);
  const clamp = (time) => (time > latest ? latest : time);
  return {
    ...row,
    updated_at: clamp(row.updated_at),
    deleted_at: row.deleted_at && clamp(row.deleted_at),
  };
}

function win(write, row, held, {relation, epoch, seen}) {
  const {table} = write;
  const {lineage} = held;
  const missedWithdrawal =
    relation === 'conflicts' ||
    (relation === 'continues' && lineage.is_overruled);
  const isOverruled =
    missedWithdrawal && isPublic(table, row) && !isPublic(table, held.row);
  const updated_at = timeAfter(
    held.row.updated_at,
    Date.parse(row.updated_at) + Number(isOverruled),
  );
  const heldText = lineage.history.at(-1).text;
  const losesText =
    !held.purged && ![seen, write.print.text].includes(heldText);
  return {
    outcome: 'applied',
    next: record(
      write,
      {...row, updated_at, ...(isOverruled && {[PUBLIC_FLAG[table]]: false})},
      {epoch, history: lineage.history, isOverruled},
    ),
    loser: losesText
      ? {row: held.row, deviceName: lineage.device_name, text: heldText}
      : null,
  };
}

function lose(write, row, held, {relation, epoch, now, bringsText}) {
  const {table} = write;
  if (held.purged && bringsText) {
    // The delete stands, but text that nobody has seen gets its own 30 days.
    const deleted = {
      ...row,
      is_public: false,
      updated_at: timeAfter(held.row.updated_at),
      deleted_at: isoTime(now),
    };
    const next = record({...write, deviceId: null}, deleted, {
      epoch,
      history: held.lineage.history,
      isOverruled: true,
    });
    return {outcome: 'superseded', next};
  }
  const isWithdrawal =
    relation === 'conflicts' &&
    held.row[PUBLIC_FLAG[table]] &&
    !isPublic(table, row);
  return {
    outcome: 'superseded',
    next: isWithdrawal ? withdraw(table, held) : null,
    loser: bringsText
      ? {row, deviceName: write.deviceName, text: write.print.text}
      : null,
  };
}

/**
 * Settles a write against what the server holds for the row, if anything. Gives
 * the `outcome`, the `next` thing to hold if that changes, and the `loser` whose
 * text must be kept, with `isConflict` if neither writer had seen the other.
 */
export function settle(write, held, {now, epoch: currentEpoch}) {
  const row = withoutFutureTimes(write.row, now);
  const isResent = write.baseEpoch && write.base === write.row.updated_at;
  const firstEpoch = isResent ? write.baseEpoch : currentEpoch;
  if (!held || held.purged === 'with_sermon') {
    return {outcome: 'applied', next: record(write, row, {epoch: firstEpoch})};
  }

  const relation = relate(write, held);
  const latest = held.lineage.history.at(-1);
  if (relation === 'repeats' || relation === 'overtaken') {
    const stands = latest.row === write.print.row && !held.purged;
    return {outcome: stands ? 'applied' : 'superseded'};
  }

  const isConflict = relation === 'conflicts';
  const seen = seenText(write, held.lineage, relation);
  const bringsText = ![seen, latest.text].includes(write.print.text);
  const isLater = isConflict
    ? row.updated_at > held.row.updated_at
    : relation !== 'precedes';
  const deletesAgain = held.purged && row.deleted_at;
  const facts = {
    relation,
    seen,
    bringsText,
    now,
    epoch: isConflict ? currentEpoch : firstEpoch,
  };
  const settled =
    isLater && !deletesAgain
      ? win(write, row, held, facts)
      : lose(write, row, held, facts);
  return {...settled, isConflict};
}
