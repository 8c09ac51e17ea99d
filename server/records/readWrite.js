import {LIMITS} from '../../logic/contract/limits.js';
import {FIELD_NAMES, ofField, traitsOf} from '../../logic/contract/tables.js';
import {isoTime, START_OF_TIME, timeAfter} from '../../logic/contract/times.js';
import {invalidRow, readRow, readTimeField} from './readRow.js';

export const shortName = (name) =>
  [...(name ?? '').slice(0, 2 * LIMITS.shortText)]
    .slice(0, LIMITS.shortText)
    .join('');

const earlier = (one, other) => (one < other ? one : other);

function readChanged(changed) {
  if (!Array.isArray(changed) && (changed ?? null) !== null) {
    throw invalidRow('changed must be a list of the names of fields.');
  }
  return changed && new Set(changed);
}

/** Sets what a simple client leaves unsaid, in `row` and in `changed`. */
function addImplied({table, row, changed, isBare}, held) {
  const {publicFlag} = traitsOf(table);
  if (isBare && publicFlag && held && !held.purged) {
    row[publicFlag] = false;
  }
  const before = held?.row.status;
  const isArchiving =
    row.status === 'archived' && before && before !== row.status;
  if (isArchiving && !('status_before_archive' in row)) {
    row.status_before_archive = before;
    if (changed?.has('status')) {
      changed.add('status_before_archive');
    }
  }
}

/**
 * What a write says of each of `names`: `{name, value, isEdit, isBulk, sent, at, by}`.
 * `sent` is the edit's time as the device gave it, and `at` is never in the future.
 */
function readOffers(write, edits, names, latest) {
  const {row, changed, device, isResent} = write;
  const times = new Map([[undefined, row.updated_at]]);
  return names.map((name) => {
    const edit = ofField(edits, name);
    if (!times.has(edit?.at)) {
      const time = readTimeField('edits', edit.at);
      times.set(edit.at, earlier(time, row.updated_at));
    }
    const sent = times.get(edit?.at);
    const isEdit = changed ? changed.has(name) : !isResent;
    const rememberedBy = typeof edit?.by === 'string' ? edit.by : '';
    const value = row[name];
    return {
      name,
      value: name === 'deleted_at' ? value && earlier(value, latest) : value,
      isEdit,
      isBulk: (isEdit && write.isBulk) || undefined,
      sent,
      at: isEdit ? earlier(sent, latest) : sent,
      by: isEdit ? device.name : shortName(rememberedBy),
    };
  });
}

/** Whoever edits a sermon, an engagement or the profile means it to exist, unless it was one of many. */
function withWishToKeep({table, row, changed}, offers) {
  const edits = offers.filter(({isEdit, isBulk}) => isEdit && !isBulk);
  if (!changed || !edits.length || row.deleted_at || traitsOf(table).partOf) {
    return offers;
  }
  const last = edits.reduce((one, other) =>
    other.sent > one.sent ? other : one,
  );
  return [
    ...offers.filter(({name}) => name !== 'deleted_at'),
    {...last, name: 'deleted_at', value: null},
  ];
}

/** A pushed change as a write for the conflict rule. Throws `invalid_row`. */
export function readWrite(change, held, {device, now}) {
  const {table, base_updated_at, base_epoch} = change;
  const row = readRow(table, change.row);
  const changed = readChanged(change.changed);
  const isNew = (base_updated_at ?? null) === null;
  const base = isNew
    ? START_OF_TIME
    : readTimeField('base_updated_at', base_updated_at);
  const baseEpoch =
    typeof base_epoch === 'string' ? base_epoch.slice(0, 64) : null;
  // Before a restore the server's own times may have run ahead of its clock.
  const latest = baseEpoch ? timeAfter(base, now) : isoTime(now);
  const isResent = Boolean(baseEpoch) && base === row.updated_at;
  const givenNames = () => FIELD_NAMES[table].filter((name) => name in row);
  const write = {
    table,
    row,
    changed,
    base,
    baseEpoch,
    device,
    isResent,
    at: isResent ? row.updated_at : earlier(row.updated_at, latest),
    isWholeRow: !changed,
    isBulk: Boolean(changed) && change.bulk === true,
    // A delete may leave out the row's content.
    isBare: !changed && Boolean(row.deleted_at) && givenNames().length === 1,
    isComplete:
      !changed ||
      isNew ||
      Boolean(baseEpoch || change.whole) ||
      givenNames().length === FIELD_NAMES[table].length,
  };
  addImplied(write, held);

  // Other fields count only where the server may have forgotten them.
  const isForgotten = baseEpoch || (!isNew && (!held || held.purged));
  const names = givenNames().filter(
    (name) => !changed || isForgotten || changed.has(name),
  );
  const offers = readOffers(write, change.edits, names, latest);
  write.offers = withWishToKeep(write, offers);
  return write;
}
