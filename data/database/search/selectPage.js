import {allOf, joinPieces, sql} from '../sql.js';
import {planSearch} from './planSearch.js';

const WHOLE_LIST = {tables: [], plans: [{rank: null, where: []}]};

/** The condition that an entry with this `rank` comes after the entry `after`. */
function isPast(after, rank) {
  const isOlder = sql`(listed_at, number) < (${after.listed_at}, ${after.number})`;
  return rank === after.rank
    ? isOlder
    : sql`(${rank} > ${after.rank} OR ${rank} = ${after.rank} AND ${isOlder})`;
}

/**
 * Up to `limit` entries `{rank, is_text_alone, listed_at, number, times_preached}`
 * that come after the entry `after`. SQLite skips a plan whose LIMIT comes to 0, and
 * stops once the page is full, so the text index may never be opened.
 */
export function selectPage(db, {terms, conditions, after, limit}) {
  const {tables, plans} = terms.length
    ? planSearch(terms, {isFiltered: conditions.length > 0})
    : WHOLE_LIST;
  const isSpent = ({rank, isMixed}) => after && !isMixed && rank < after.rank;
  const selects = plans
    .filter((plan) => !isSpent(plan))
    .map(
      ({when = 1, rank, isTextAlone = 0, where, isMixed}) =>
        sql`SELECT * FROM (SELECT ${rank} AS rank, ${isTextAlone} AS is_text_alone,
          listed_at, number, times_preached FROM sermon_list
        WHERE ${allOf([after && isPast(after, rank), ...conditions, ...where])}
        ORDER BY ${isMixed ? sql`rank,` : sql``} listed_at DESC, number DESC
        LIMIT ${limit} * (${when}))`,
    );
  const shared = tables.length ? sql`WITH ${joinPieces(tables, ', ')}` : sql``;
  return db.all(
    sql`${shared} ${joinPieces(selects, ' UNION ALL ')} LIMIT ${limit}`,
  );
}
