import assert from 'node:assert/strict';
import {LIMITS} from '../../logic/contract/limits.js';
import {tablesWhere, traitsOf} from '../../logic/contract/tables.js';
import {unpackDraft} from '../../logic/sermons/draftText.js';

const KEPT_MS = LIMITS.daysBeforePurge * 24 * 60 * 60 * 1000;

const textsIn = (value) => new Set(JSON.stringify(value).match(/<\d+>/g));

/**
 * Remembers what the preacher did, and knows nothing of how sync works. Every
 * saved text is unique, so it can be looked for anywhere.
 */
export function createOracle(now) {
  const owed = new Set();
  const excused = new Set();
  const typed = new Set();
  const arrivals = new Map();
  const lastHeard = new Map();
  const withdrawals = new Set();
  const keptOnlyByServer = new Set();
  let appliedRepeats = 0;
  let count = 0;
  const tick = () => (count += 1);

  return {
    newText: () => `<${tick()}>`,
    newNumber: tick,
    /** A whole-row client has no table for replaced notes or bios, so a restore can take those. */
    savedWithoutVersions: (text) => keptOnlyByServer.add(text),
    serverWasRestored: () =>
      keptOnlyByServer.forEach((text) => excused.add(text)),
    repeatWasApplied: () => (appliedRepeats += 1),
    checkRepeatsChangedNothing: () =>
      assert.equal(appliedRepeats, 0, 'A repeated push was applied again'),

    saved(text, replacedText) {
      owed.add(text);
      textsIn(replacedText ?? '').forEach((one) => excused.add(one));
    },
    typed(text) {
      owed.add(text);
      typed.add(text);
    },
    discarded: (manuscript) =>
      textsIn(manuscript).forEach((one) => typed.has(one) && excused.add(one)),

    /**
     * Only a device that can have heard of a withdrawal may undo it. Two that
     * leave the very same row, to the millisecond, count as one.
     */
    setPublic(device, {number, ...row}, isPublic) {
      const {id} = row;
      if (!isPublic) {
        withdrawals.add({
          device,
          id,
          left: JSON.stringify(row),
          arrivedAt: Infinity,
        });
        return;
      }
      const ofRow = [...withdrawals].filter((one) => one.id === id);
      const known = ofRow
        .filter(
          (one) =>
            one.device === device || one.arrivedAt < lastHeard.get(device),
        )
        .map(({left}) => left);
      ofRow
        .filter(({left}) => known.includes(left))
        .forEach((one) => withdrawals.delete(one));
    },

    /** That withdraws nothing, and takes back a delete that was never sent. */
    restoredInPrivate(device, id) {
      [...withdrawals]
        .filter((one) => one.device === device && one.id === id)
        .filter((one) => one.arrivedAt === Infinity)
        .filter(({left}) => JSON.parse(left).deleted_at)
        .forEach((one) => withdrawals.delete(one));
    },

    /** A withdrawal that finds its row out of view already has nothing to take down. */
    async serverGets(device, body, readPublicIds) {
      textsIn(body).forEach((text) =>
        arrivals.set(text, arrivals.get(text) ?? now()),
      );
      const arriving = [...withdrawals].filter(
        (withdrawal) =>
          withdrawal.device === device &&
          withdrawal.arrivedAt === Infinity &&
          body.includes(`"id":"${withdrawal.id}"`),
      );
      const publicIds = arriving.length ? await readPublicIds() : [];
      for (const withdrawal of arriving) {
        withdrawal.arrivedAt = tick();
        if (!publicIds.includes(withdrawal.id)) {
          withdrawals.delete(withdrawal);
        }
      }
    },
    deviceHeard: (device) => lastHeard.set(device, tick()),

    /** However a sync ends, text that was unsent is still on its device, if only as a version. */
    checkStillHeld(device, unsent, library) {
      const held = textsIn(library);
      const gone = [...textsIn(unsent)].filter(
        (text) => !held.has(text) && !excused.has(text),
      );
      assert.deepEqual(gone, [], `${device.name} has given up ${gone}`);
    },

    /** A purge may take only the text of deleted sermons, 30 days after it arrived. */
    checkPurge(...records) {
      // A purged draft excuses nothing.
      const [before, after] = records.map((list) =>
        list.filter(({table}) => table !== 'sermon_drafts'),
      );
      const live = new Set(
        before.filter(({row}) => !row.deleted_at).map(({row}) => row.id),
      );
      const left = textsIn(after);
      for (const {table, row} of before) {
        for (const text of [...textsIn(row)].filter((one) => !left.has(one))) {
          assert(
            !live.has(row[traitsOf(table).partOf?.[1] ?? 'id']),
            `${text} was purged from a live row`,
          );
          assert(
            excused.has(text) || now() - arrivals.get(text) >= KEPT_MS,
            `${text} was purged early`,
          );
          excused.add(text);
        }
      }
    },

    checkNothingIsLost(library) {
      const reachable = tablesWhere(({keeps}) => keeps).map((table) => {
        const [parent, field] = traitsOf(table).partOf;
        const isHeld = (version) =>
          library[parent].some(({id}) => id === version[field]);
        return [library[parent], library[table].filter(isHeld)];
      });
      const drafts = library.sermon_drafts.filter((row) => !row.deleted_at);
      const found = textsIn([reachable, drafts.map(unpackDraft)]);
      const lost = [...owed].filter(
        (text) => !found.has(text) && !excused.has(text),
      );
      assert.deepEqual(lost, [], `Saved text has vanished: ${lost}`);
    },

    checkNothingWithdrawnIsPublic(publicIds) {
      for (const {id} of withdrawals) {
        assert(!publicIds.includes(id), `${id} was withdrawn, and is public`);
      }
    },
  };
}
