import {FIELD_NAMES, tablesWhere} from '../../logic/contract/tables.js';
import {isoTime, START_OF_TIME} from '../../logic/contract/times.js';
import {readAsBytes} from '../database/readAsBytes.js';
import {readEpoch} from './epoch.js';
import {recordsOf} from './ledger.js';

const MOST_ROWS = 2000;
// A page of sermons is full long before it has MOST_ROWS.
const ROWS_FIRST_SIZED = 128;
const MOST_PREVIEWED = 20;
const COMMA = Buffer.from(',');
const LIST_PARTS = tablesWhere(({isListed}) => isListed);

const sum = (records) => records.reduce((total, {bytes}) => total + bytes, 0);

/** The leading records that fit in `maxBytes`, and always the first. */
function thatFit(records, maxBytes) {
  let total = 0;
  const end = records.findIndex(({bytes}) => (total += bytes) > maxBytes);
  return end < 0 ? records : records.slice(0, Math.max(end, 1));
}

const readChanges = (db, query) => readAsBytes(db, query, 'change_json');

/** The latest sermons with all that the Library shows of them. */
async function readPreview(db, records, maxBytes) {
  const latest = await records
    .select(['row_id', 'bytes'])
    .where('table_name', '=', 'sermons')
    .where('purged', 'is', null)
    .where('purge_at', 'is', null)
    .orderBy('stamp', 'desc')
    .limit(MOST_PREVIEWED)
    .execute();
  const sermons = thatFit(latest, maxBytes);
  const ids = sermons.map(({row_id}) => row_id);
  if (!ids.length || sum(sermons) > maxBytes) {
    return [];
  }
  const named = (table, rowIds) =>
    rowIds.length
      ? readChanges(
          db,
          records.where('table_name', '=', table).where('row_id', 'in', rowIds),
        )
      : [];
  const parts = await readChanges(
    db,
    records
      .where('sermon_id', 'in', ids)
      .where('table_name', 'in', LIST_PARTS)
      .limit(MOST_ROWS),
  );
  const themeIds = parts.flatMap((json) => JSON.parse(json).row.theme_id ?? []);
  return [
    ...(await named('sermons', ids)),
    ...parts,
    ...(await named('themes', themeIds)),
  ];
}

/** The stamps and sizes of the records that make the next page. */
async function sizePage(unseen, maxBytes, mostRows) {
  const next = await unseen
    .select(['stamp', 'bytes'])
    .orderBy('stamp')
    .limit(mostRows + 1)
    .execute();
  const page = thatFit(next.slice(0, mostRows), maxBytes);
  const has_more = page.length < next.length;
  return has_more && page.length === mostRows && mostRows < MOST_ROWS
    ? sizePage(unseen, maxBytes, Math.min(4 * mostRows, MOST_ROWS))
    : {page, has_more};
}

async function readPage(db, ownerId, {since, skip, maxBytes, preview, count}) {
  const records = recordsOf(db, ownerId);
  const unseen = skip.reduce(
    (query, [after, through]) =>
      query.where((eb) =>
        eb.or([eb('stamp', '<=', after), eb('stamp', '>', through)]),
      ),
    records.where('stamp', '>', since),
  );
  const {page, has_more} = await sizePage(unseen, maxBytes, ROWS_FIRST_SIZED);

  const previewed =
    preview && has_more ? await readPreview(db, records, 2 * maxBytes) : [];
  if (previewed.length) {
    return {changes: previewed, last_pulled_at: START_OF_TIME, has_more};
  }
  // Stamps commit in order, so a row that changes between the two reads only moves later.
  const last = page.at(-1)?.stamp ?? since;
  const changes = page.length
    ? await readChanges(db, unseen.where('stamp', '<=', last).orderBy('stamp'))
    : [];
  const {total} =
    count && has_more
      ? await unseen
          .select((eb) => eb.fn.countAll().as('total'))
          .executeTakeFirst()
      : {};
  return {changes, last_pulled_at: isoTime(last), has_more, total};
}

/** The JSON of one page of a pull, as bytes. `since` and the `skip` ranges are stamps. */
export async function pullChanges(db, ownerId, request, clock) {
  const epoch = await readEpoch(db);
  const {changes, ...page} = await readPage(db, ownerId, request);
  const rest = JSON.stringify({
    ...page,
    epoch,
    fields: FIELD_NAMES,
    server_time: isoTime(clock()),
  });
  return Buffer.concat([
    Buffer.from('{"changes":['),
    ...changes.flatMap((change) => [COMMA, change]).slice(1),
    Buffer.from(`],${rest.slice(1)}`),
  ]);
}
