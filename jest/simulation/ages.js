// Older devices and servers are today's code behind a filter that takes out of
// each request and answer what they would not know.
import {
  readSyncState,
  saveSyncState,
} from '../../data/database/sync/syncState.js';
import {serverFieldsOf} from '../../logic/contract/fieldsByAge.js';
import {FIELD_NAMES} from '../../logic/contract/tables.js';
import {FIELDS_BEFORE} from './nextRelease.js';

/** The fields that each age knows. `wholeRow` is the first release, which names none. */
export const FIELDS_AT = {
  wholeRow: serverFieldsOf({epoch: 'any'}),
  older: FIELDS_BEFORE,
  newest: FIELD_NAMES,
};
const AGES = Object.keys(FIELDS_AT);
const BY_FIELD = ['changed', 'edits', 'whole', 'versions', 'fields'];

const eldest = (...ages) => AGES.find((age) => ages.includes(age));

const pick = (object, test) =>
  Object.fromEntries(Object.entries(object).filter(([name]) => test(name)));

function asKnownTo(age, message) {
  const known = FIELDS_AT[age][message.table];
  const isKnown = (name) =>
    !FIELD_NAMES[message.table].includes(name) || known.includes(name);
  const filtered = {
    ...message,
    row: message.row && pick(message.row, isKnown),
    edits: message.edits && pick(message.edits, isKnown),
    changed: message.changed?.filter(isKnown),
  };
  return pick(
    filtered,
    (name) => age !== 'wholeRow' || !BY_FIELD.includes(name),
  );
}

const listAsKnownTo = (age, messages) =>
  messages
    ?.filter(({table}) => FIELDS_AT[age][table])
    .map((message) => asKnownTo(age, message));

/** A push's body as it passes between a device and a server of these ages. */
export function requestBetween(ages, body) {
  const age = eldest(...ages);
  const push = JSON.parse(body ?? '{}');
  return push.changes && age !== 'newest'
    ? JSON.stringify({...push, changes: listAsKnownTo(age, push.changes)})
    : body;
}

export async function answerBetween(ages, answer) {
  const age = eldest(...ages);
  const body = age !== 'newest' && JSON.parse(await answer.text());
  if (!body.fields) {
    return answer;
  }
  const text = JSON.stringify({
    ...body,
    fields: age === 'wholeRow' ? undefined : FIELDS_AT[age],
    changes: listAsKnownTo(age, body.changes),
    results: listAsKnownTo(age, body.results),
  });
  return {...answer, text: async () => text};
}

/** Leaves the library as the newest app finds that of an older one. */
export async function upgradeDevice(device) {
  const {age} = device;
  await device.db.write(async (tx) => {
    const state = await readSyncState(tx);
    await saveSyncState(tx, {...state, ownFields: FIELDS_AT[age]});
    if (age === 'wholeRow') {
      await tx.run('UPDATE outbox SET changed = NULL');
    }
    await tx.run('DELETE FROM held_back');
  });
  device.age = 'newest';
}
