import {
  FIELD_NAMES,
  OTHER_FIELDS,
  traitsOf,
} from '../../logic/contract/tables.js';
import {isoTime, timeAfter} from '../../logic/contract/times.js';
import {
  contestsOf,
  favourWithdrawal,
  hiddenByDelete,
  isFlag,
  isText,
  loserOf,
  meetsDelete,
  printOf,
} from './contests.js';
import {extend, markOf, UNSET} from './lineage.js';
import {withDefaults} from './readRow.js';

/*
 * The conflict rule, apart from any storage. A write, from readWrite.js, makes an
 * offer for each field: an edit, or after a restore a value that the device
 * remembers. What the server holds is `{row, lineage, purged}`.
 */

const NO_PAST = {recent: [], replaced: [], versions: []};

// A name that was given to many rows at once is nobody's writing.
const isWorthKeeping = (loser) => loser?.value && !loser.isBulk;

function markFor(write, offer, stored, epoch) {
  const {at, by, isEdit, isBulk} = offer;
  const {device, base} = write;
  const baseEpoch = write.baseEpoch ?? undefined;
  return isEdit
    ? {at, stored, by, epoch, device: device.id, base, baseEpoch, isBulk}
    : {at, stored, by, epoch: baseEpoch};
}

/** The mark of an offer that replaces a held value. */
function winningMark(write, {name, offer, mark, isConflict}, stored, epoch) {
  const next = markFor(write, offer, stored, epoch);
  const isSwitch = isFlag(write.table, name);
  if (isConflict && (isSwitch || name === 'deleted_at')) {
    // Its device has yet to see what it overruled, so cannot simply undo it.
    next.device = undefined;
    next.epoch = epoch;
  }
  if (offer.isEdit || isConflict) {
    // A publish must have seen a withdrawal, so that dates from its arrival.
    next.at = isSwitch ? stored : timeAfter(mark.at, Date.parse(offer.at));
  }
  return next;
}

function noteWrite(recent, write, offers, epoch) {
  const names = offers.filter(({isEdit}) => isEdit).map(({name}) => name);
  const {device, base, baseEpoch, row} = write;
  const sent = row.updated_at;
  return names.length
    ? extend(recent, [
        {device: device.id, base, sent, epoch: baseEpoch ?? epoch, names},
      ])
    : recent;
}

function merge(write, held, {epoch}) {
  const {table} = write;
  const contests = contestsOf(write, held, epoch).map(favourWithdrawal(table));
  const won = contests.filter(({wins}) => wins);
  const stored = timeAfter(held.row.updated_at, Date.parse(write.at));
  const row = {...held.row, updated_at: stored};
  const marks = {...held.lineage.marks};
  const replaced = [];
  function set(name, value, mark) {
    const before = {name, value: row[name], at: markOf(held, name).at};
    const isTraced = name === 'deleted_at' || isText(table, name);
    if (isFlag(table, name) || (isTraced && value !== before.value)) {
      replaced.push(printOf(table, before));
    }
    row[name] = value;
    marks[name] = mark;
  }

  for (const contest of won) {
    const mark = winningMark(write, contest, stored, epoch);
    set(contest.name, contest.offer.value, mark);
  }
  const hasMetDelete = contests.some((one) => meetsDelete(one, held));
  const {publicFlag} = traitsOf(table);
  // After a restore, a delete dated before a bulk edit would pass for one that was seen.
  const isLateDelete =
    row.deleted_at &&
    !held.row.deleted_at &&
    marks.deleted_at.at <= held.row.updated_at;
  const mustWithdraw = (hasMetDelete || isLateDelete) && publicFlag;
  if (mustWithdraw) {
    set(publicFlag, false, {at: stored, stored, epoch});
  }

  const hidden =
    hasMetDelete && row.deleted_at ? hiddenByDelete(write, held, contests) : [];
  const losers = [
    ...contests.map((contest) => loserOf(write, held, contest)),
    ...hidden.map((text) => ({...text, needsReview: true})),
  ].filter(isWorthKeeping);
  // A whole row's unchanged fields have had their effect too, as has a delete that lost.
  const arrived = write.isWholeRow
    ? write.offers
    : contests
        .filter((one) => one.wins || meetsDelete(one, held))
        .map(({offer}) => offer);
  const lineage = {
    ...held.lineage,
    marks,
    recent: noteWrite(held.lineage.recent, write, arrived, epoch),
    replaced: extend(held.lineage.replaced, replaced),
  };
  return {next: won.length || mustWithdraw ? {row, lineage} : null, losers};
}

/** A write's row where the server has none, or only the marker `held`. */
function create(write, held, {epoch}) {
  const {table, offers} = write;
  const stored =
    held?.purged === 'deleted'
      ? timeAfter(held.row.updated_at, Date.parse(write.at))
      : write.at;
  const given = {...write.row, updated_at: stored};
  offers.forEach(({name, value}) => (given[name] = value));
  const row = write.isBare ? given : withDefaults(table, given);

  const [first] = offers;
  const marks = {
    [OTHER_FIELDS]: first ? markFor(write, first, stored, epoch) : UNSET,
  };
  for (const offer of offers) {
    if (['at', 'by', 'isEdit'].some((key) => offer[key] !== first[key])) {
      marks[offer.name] = markFor(write, offer, stored, epoch);
    }
  }
  if (!write.isWholeRow) {
    FIELD_NAMES[table]
      .filter((name) => name in row && offers.every((one) => one.name !== name))
      .forEach((name) => (marks[name] = UNSET));
  }
  const past = held?.lineage ?? NO_PAST;
  const recent = noteWrite(past.recent, write, offers, epoch);
  return {
    row,
    lineage: {...past, marks, recent},
    purged: write.isBare ? 'deleted' : undefined,
  };
}

/** An entry with `fields` set by the server itself, which no device has seen. */
export function overrule({row, lineage}, fields, epoch) {
  const stored = timeAfter(row.updated_at);
  const marks = {...lineage.marks};
  Object.keys(fields).forEach(
    (name) => (marks[name] = {at: stored, stored, epoch}),
  );
  return {
    row: {...row, ...fields, updated_at: stored},
    lineage: {...lineage, marks},
  };
}

/** A purged row comes back for a later edit; for earlier text, as deleted, with 30 days of its own. */
function meetMarker(write, held, push) {
  const {table} = write;
  const contests = contestsOf(write, held, push.epoch);
  const revival = contests.find(
    ({name, offer, wins}) => name === 'deleted_at' && wins && !offer.value,
  );
  const bringsText = contests.some((contest) =>
    isWorthKeeping(loserOf(write, held, {...contest, wins: false})),
  );
  if (!revival && !bringsText) {
    return {};
  }
  if (!write.isComplete) {
    return {needsWholeRow: true};
  }
  const next = create(write, held, push);
  const {publicFlag} = traitsOf(table);
  const overruled = {
    ...(publicFlag && {[publicFlag]: false}),
    ...(!revival && {deleted_at: isoTime(push.now)}),
  };
  return {next: overrule(next, overruled, push.epoch)};
}

/**
 * Settles a write against what the server holds for the row, if anything. Gives
 * the `next` thing to hold if that changes, and the `losers` whose text must be
 * kept; or `needsWholeRow` if the write's few fields have nothing to join.
 */
export function settle(write, held, push) {
  if (held?.purged === 'deleted') {
    return meetMarker(write, held, push);
  }
  if (held && !held.purged) {
    return merge(write, held, push);
  }
  return write.isComplete
    ? {next: create(write, held, push)}
    : {needsWholeRow: true};
}
