import {hash} from 'node:crypto';
import {OTHER_FIELDS, versionsFor} from '../../logic/contract/tables.js';
import {START_OF_TIME} from '../../logic/contract/times.js';

/*
 * A lineage is what the server remembers of a row's past:
 * - `marks`, by field: the edit that gave it its value. `at` is when it was made and
 *   `stored` the row's `updated_at` once it had arrived; `by` names the device, and
 *   `device`, `base`, `baseEpoch` and `epoch` say who sent it from where.
 * - `recent`: the latest writes, so that a repeat is known for one.
 * - `replaced`: fingerprints of values that have given way, so that a stale copy is
 *   not taken for new work.
 * - `versions`: those made lately, for a device whose text they hold.
 */

const MOST_REMEMBERED = 20;

export const extend = (list, entries) =>
  [...list, ...entries].slice(-MOST_REMEMBERED);

export const fingerprint = (name, value) =>
  hash('sha256', `${name} ${value}`, 'base64url').slice(0, 16);

/** Fingerprints of the text in a row, of those tables that keep versions. */
export const textPrints = (table, row) =>
  (versionsFor(table)?.texts ?? [])
    .filter((name) => row[name])
    .map((name) => fingerprint(name, row[name]));

/** The mark of a field that nobody has set, which any edit follows. */
export const UNSET = {at: START_OF_TIME, stored: START_OF_TIME};

/** A row that was stored before a field was added lacks it. */
export const markOf = ({row, lineage: {marks}}, name) =>
  marks[name] ?? (name in row ? marks[OTHER_FIELDS] : UNSET);

/** A time names one state of a row only within one epoch. */
export function hasSeen({base, baseEpoch}, mark) {
  if (mark.at === START_OF_TIME) {
    return true;
  }
  return baseEpoch
    ? mark.epoch === baseEpoch && base >= mark.at
    : base >= mark.stored;
}

/** Whether a device is writing over its own edit, not having heard the answer. */
export const isOwn = ({device, base}, mark) =>
  mark.device === device.id && base >= mark.base;

/** Whether this edit of a field has arrived before, or a later one from the same device. */
export const isRepeat = ({device, base, baseEpoch}, offer, {lineage}, epoch) =>
  lineage.recent.some(
    (earlier) =>
      earlier.device === device.id &&
      earlier.sent >= offer.sent &&
      earlier.base >= base &&
      (base === START_OF_TIME || earlier.epoch === (baseEpoch ?? epoch)) &&
      earlier.names.includes(offer.name),
  );

/** The `edits` that go with a row to devices, or nothing if `updated_at` says it all. */
export function describeEdits(table, {row, lineage: {marks}}) {
  const others = marks[OTHER_FIELDS];
  const texts = versionsFor(table)?.texts;
  const describe = ({at, by, device}, isText) =>
    isText && by ? {at, by, device} : {at};
  const edits = {[OTHER_FIELDS]: describe(others, texts)};
  for (const [name, mark] of Object.entries(marks)) {
    if (mark.at !== others.at || mark.by !== others.by) {
      edits[name] = describe(mark, texts?.includes(name));
    }
  }
  const isPlain =
    !texts && others.at === row.updated_at && Object.keys(edits).length === 1;
  return isPlain ? undefined : edits;
}
