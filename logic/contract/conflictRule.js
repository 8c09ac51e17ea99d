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
 * write that won, and its `history` lists `{at, by, row, text}` for the latest ones.
 */

const HISTORY_LENGTH = 20;

/** A row that the device has not edited, and sends again because of a restore. */
const isResent = ({baseEpoch, base, row}) =>
  Boolean(baseEpoch) && base === row.updated_at;

const isSameWrite = (write, {row, by}) =>
  row === write.print.row && (by === write.deviceId || isResent(write));

/** Whether a device is writing again from the same start, not having heard the answer. */
const followsOwnWrite = ({deviceId, base}, lineage) =>
  deviceId === lineage.history.at(-1).by &&
  (base === lineage.base || base === lineage.sent_at);

// A time names one version of a row only within one epoch.
const canTrustBase = ({baseEpoch}, lineage) =>
  !baseEpoch || baseEpoch === lineage.epoch;

function relate(write, {row: held, lineage}) {
  const at = write.row.updated_at;
  if (lineage.history.some((entry) => isSameWrite(write, entry))) {
    return 'repeats';
  }
  const isTrusted = canTrustBase(write, lineage);
  if (isTrusted && write.base === held.updated_at) {
    if (at > held.updated_at) {
      return 'follows';
    }
  } else if (
    isTrusted &&
    followsOwnWrite(write, lineage) &&
    at !== lineage.sent_at
  ) {
    return at > lineage.sent_at ? 'continues' : 'overtaken';
  }
  // Before the restore, the server put these two in order itself.
  if (write.baseEpoch === lineage.epoch) {
    if (write.base > held.updated_at && at >= write.base) {
      return 'follows';
    }
    if (isResent(write)) {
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

const hidden = (table, row) => ({...row, [PUBLIC_FLAG[table]]: false});

const extend = (history, entry) => [...history, entry].slice(-HISTORY_LENGTH);

function record(
  write,
  row,
  {epoch, isConflict, history = [], isOverruled = false},
) {
  const isAsBefore =
    isResent(write) && !isConflict && row.updated_at === write.base;
  return {
    row,
    lineage: {
      device_name: write.deviceName,
      base: write.base,
      sent_at: write.row.updated_at,
      epoch: isAsBefore ? write.baseEpoch : epoch,
      is_overruled: isOverruled,
      history: extend(history, {
        at: row.updated_at,
        by: write.deviceId,
        ...write.print,
      }),
    },
  };
}

/** What the server holds, taken out of public view and otherwise unchanged. */
export function withdraw(table, {row, lineage}, epoch) {
  const at = timeAfter(row.updated_at);
  const history = extend(lineage.history, {...lineage.history.at(-1), at});
  return {
    row: hidden(table, {...row, updated_at: at}),
    lineage: {...lineage, epoch, is_overruled: true, history},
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

function win(write, row, held, {relation, isConflict, epoch, seen}) {
  const {table} = write;
  const {history, is_overruled, device_name} = held.lineage;
  const isUnaware = isConflict || (relation === 'continues' && is_overruled);
  const isOverruled =
    isUnaware && isPublic(table, row) && !isPublic(table, held.row);
  // An overruled row gets a time of its own, as it is not the row that was sent.
  const updated_at = timeAfter(
    held.row.updated_at,
    Date.parse(row.updated_at) + Number(isOverruled),
  );
  const stored = {...(isOverruled ? hidden(table, row) : row), updated_at};
  const {text} = history.at(-1);
  const losesText = !held.purged && ![seen, write.print.text].includes(text);
  return {
    outcome: 'applied',
    next: record(write, stored, {epoch, isConflict, history, isOverruled}),
    loser: losesText ? {row: held.row, deviceName: device_name, text} : null,
  };
}

function lose(write, row, held, {isConflict, epoch, now, seen}) {
  const {table} = write;
  const {history} = held.lineage;
  const {text} = write.print;
  const bringsText = ![seen, history.at(-1).text].includes(text);
  if (held.purged && bringsText) {
    // The delete stands, but text that it never saw gets 30 days of its own.
    const deleted = hidden(table, {
      ...row,
      updated_at: timeAfter(held.row.updated_at),
      deleted_at: isoTime(now),
    });
    const next = record({...write, deviceId: null}, deleted, {
      epoch,
      history,
      isOverruled: true,
    });
    return {outcome: 'superseded', next};
  }
  // After a restore the row may look private while a publish that missed this
  // withdrawal is still unsent. A new time makes that publish a conflict.
  const flag = held.row[PUBLIC_FLAG[table]];
  const mayBePublic = flag || (flag === false && Boolean(write.baseEpoch));
  const withdraws = isConflict && mayBePublic && !isPublic(table, row);
  return {
    outcome: 'superseded',
    next: withdraws ? withdraw(table, held, epoch) : null,
    loser: bringsText ? {row, deviceName: write.deviceName, text} : null,
  };
}

/**
 * Settles a write against what the server holds for the row, if anything. Gives
 * the `outcome`, the `next` thing to hold if that changes, and the `loser` whose
 * text must be kept, with `isConflict` if neither writer had seen the other.
 */
export function settle(write, held, {now, epoch}) {
  const row = withoutFutureTimes(write.row, now);
  if (!held || held.purged === 'with_sermon') {
    return {outcome: 'applied', next: record(write, row, {epoch})};
  }

  const relation = relate(write, held);
  if (relation === 'repeats' || relation === 'overtaken') {
    const stands =
      !held.purged && isSameWrite(write, held.lineage.history.at(-1));
    return {outcome: stands ? 'applied' : 'superseded'};
  }

  const isConflict = relation === 'conflicts';
  const isLater = isConflict
    ? row.updated_at > held.row.updated_at
    : relation !== 'precedes';
  const deletesAgain = held.purged && row.deleted_at;
  const seen = seenText(write, held.lineage, relation);
  const decide = isLater && !deletesAgain ? win : lose;
  return {
    ...decide(write, row, held, {relation, isConflict, seen, now, epoch}),
    isConflict,
  };
}
