import assert from 'node:assert/strict';
import {FIELD_NAMES, traitsOf} from '../../logic/contract/tables.js';
import {FIELDS_AT} from './ages.js';

// Writes that follow each other within a millisecond are stored a little ahead.
const DRIFT_MS = 40;
const HOUR_MS = 60 * 60 * 1000;

// The server may correct the time of a delete.
const valueOf = (row, name) =>
  name === 'deleted_at' ? Boolean(row[name]) : row[name];

const byId = (rows) => new Map(rows.map((row) => [row.id, row]));

/**
 * Remembers every edit of every field, and checks that one is lost only to an
 * edit of the same field that can have been later. A client that sends whole rows
 * edits every field, and loses to any later edit of the row.
 */
export function createFieldOracle(now) {
  const rows = new Map();
  let order = 0;
  let restores = 0;

  function historyOf(table, id) {
    const key = `${table}/${id}`;
    if (!rows.has(key)) {
      rows.set(key, {table, id, writes: []});
    }
    return rows.get(key);
  }

  /** Whether a clock is right again, sooner after its last sync or edit than it was fast by. */
  const isMended = ({skewMs, corrected} = {}) =>
    skewMs === 0 && now() - corrected?.at < corrected?.skewMs - HOUR_MS;

  function note(table, row, name, details) {
    const stamp = Date.parse(row.updated_at);
    historyOf(table, row.id).writes.push({
      name,
      value: valueOf(row, name),
      order: (order += 1),
      // A wrong clock leaves the edit's time open between these two.
      earliest: isMended(details?.device) ? now() : Math.min(stamp, now()),
      latest: stamp + DRIFT_MS,
      ...details,
    });
  }

  function noteEdit(device, table, row, before) {
    const names = FIELD_NAMES[table].filter((name) =>
      before
        ? valueOf(row, name) !== valueOf(before, name)
        : FIELDS_AT[device.age][table].includes(name) &&
          // What the app fills in for a first profile is nobody's edit.
          (table !== 'public_profiles' || row[name]),
    );
    if (names.length) {
      assert(
        !isMended(device) || Date.parse(row.updated_at) >= now(),
        `${device.name} dated an edit in the past after its clock was mended`,
      );
      if (device.corrected?.skewMs === device.skewMs) {
        device.corrected.at = now();
      }
    }
    for (const name of names) {
      const replaced = before && valueOf(before, name);
      note(table, row, name, {
        device,
        isEdit: true,
        isFirst: !before,
        replaced,
      });
    }
    // Typing a deleted theme again writes its name, even as it was.
    if (table === 'themes' && before?.deleted_at && !row.deleted_at) {
      note(table, row, 'name', {device});
    }
    if (names.length && !row.deleted_at && !traitsOf(table).partOf) {
      note(table, row, 'deleted_at', {device});
    }
  }

  const isBefore = (one, other) =>
    one.device && one.device === other.device
      ? one.order < other.order
      : one.latest < other.earliest;

  function isExcused({table, writes}, edit, value) {
    const rivals = writes.filter(
      (write) => write.name === edit.name && write.value === value,
    );
    const wasSeen =
      rivals.length === 1 &&
      edit.replaced === value &&
      !rivals[0].isFirst &&
      rivals[0].order < edit.order;
    if (!wasSeen && rivals.some((rival) => !isBefore(rival, edit))) {
      return true;
    }
    if (edit.isInWholeRow) {
      return (
        writes.some(
          (write) => write.device !== edit.device && !isBefore(write, edit),
        ) || edit.name === traitsOf(table).publicFlag
      );
    }
    // A publish also loses to a withdrawal or delete that it may not have seen.
    const takesDown = (write) =>
      write.name === 'deleted_at'
        ? write.value
        : write.name === edit.name &&
          !write.value &&
          (!write.isFirst || restores > 1);
    return (
      edit.name === traitsOf(table).publicFlag &&
      edit.value &&
      writes.some(
        (write) =>
          takesDown(write) &&
          (write.device !== edit.device ||
            restores > 0 ||
            write.name === 'deleted_at'),
      )
    );
  }

  return {
    /** Notes what an act changed, from the device's tables before and after it. */
    acted(device, before, after) {
      for (const [table, list] of Object.entries(after)) {
        const earlier = byId(before[table]);
        list.forEach((row) =>
          noteEdit(device, table, row, earlier.get(row.id)),
        );
      }
    },

    /** Notes the writes in a push that say nothing of when each field was edited. */
    serverGets(device, changes) {
      for (const {table, row, changed, base_epoch} of changes) {
        const {writes} = historyOf(table, row.id);
        if (!changed) {
          writes
            .filter((write) => write.device === device)
            .forEach((write) => (write.isInWholeRow = true));
        }
        if (!changed || (base_epoch && device.wasWholeRow)) {
          FIELD_NAMES[table]
            .filter((name) => name in row)
            .forEach((name) => note(table, row, name));
        }
      }
    },

    serverWasRestored: () => (restores += 1),
    purged: (table, id) => (historyOf(table, id).wasPurged = true),

    checkEveryEditStands(library) {
      for (const history of rows.values()) {
        const {table, id, writes, wasPurged} = history;
        // Of a draft only its words are promised, which the other oracle looks for.
        // The server writes a version afresh when its text loses again.
        const edits =
          wasPurged || table === 'sermon_drafts' || traitsOf(table).keeps
            ? []
            : writes.filter(({isEdit}) => isEdit);
        const row = library[table].find((one) => one.id === id);
        for (const edit of edits) {
          assert(row, `${table}/${id} has vanished`);
          const value = valueOf(row, edit.name);
          assert(
            value === edit.value || isExcused(history, edit, value),
            `${edit.device.name} set ${table}.${edit.name} of ${id} to ${edit.value}, and it is ${value} with no later edit`,
          );
        }
      }
    },
  };
}
