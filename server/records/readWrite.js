import {hash} from 'node:crypto';
import {
  PUBLIC_FLAG,
  SERMON_TEXT_FIELDS,
  TABLES,
} from '../../logic/contract/tables.js';
import {longTextsOf} from '../http/longTexts.js';
import {invalidRow, isBareDelete, readMarker, readRow} from './readRow.js';
import {readTime} from './readTime.js';

const SHORT_TEXT_FIELDS = Object.keys(SERMON_TEXT_FIELDS).filter(
  (name) => name !== 'manuscript',
);
const OTHER_SERMON_FIELDS = Object.keys(TABLES.sermons).filter(
  (name) => !(name in SERMON_TEXT_FIELDS),
);

const fingerprint = (text) => hash('sha256', text, 'base64url').slice(0, 16);

export function printOf(table, row) {
  if (table !== 'sermons') {
    return {row: fingerprint(JSON.stringify(row))};
  }
  const shortTexts = SHORT_TEXT_FIELDS.map((name) => row[name]);
  const text = fingerprint(fingerprint(row.manuscript) + shortTexts.join('\0'));
  const others = OTHER_SERMON_FIELDS.map((name) => row[name]);
  return {row: fingerprint([text, ...others].join()), text};
}

function readBase(given) {
  const base = readTime(given);
  if (!base && (given ?? null) !== null) {
    throw invalidRow(
      'base_updated_at must be null or an ISO 8601 time with its zone.',
    );
  }
  return base;
}

function readContent(table, given, held) {
  if (!isBareDelete(table, given)) {
    const row = readRow(table, given, held?.row);
    return {row, print: printOf(table, row)};
  }
  const marker = readMarker(table, given);
  if (!held || held.purged) {
    const text = held?.lineage.history.at(-1).text;
    return {
      row: marker,
      isBare: true,
      purged: 'deleted',
      print: {row: fingerprint(marker.updated_at), text},
    };
  }
  const flag = PUBLIC_FLAG[table];
  const row = {...held.row, ...marker, ...(flag && {[flag]: false})};
  return {row, isBare: true, print: printOf(table, row)};
}

/** A pushed change as a write for the conflict rule. Throws `invalid_row`. */
export const readWrite = (
  {table, row, base_updated_at, base_epoch},
  held,
  device,
) => ({
  table,
  ...readContent(table, row, held),
  longTexts: longTextsOf(row),
  base: readBase(base_updated_at),
  baseEpoch: typeof base_epoch === 'string' ? base_epoch.slice(0, 64) : null,
  deviceId: device.id,
  deviceName: device.name,
});
