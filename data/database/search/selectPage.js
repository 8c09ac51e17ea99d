import {RANK} from '../../../logic/search/shortFields.js';
import {allOf, joinPieces, sql} from './sqlPieces.js';
import {termConditions} from './termConditions.js';

const NEWEST_FIRST = sql`listed_at DESC, number DESC`;

/**
 * Up to `limit` entries `{rank, listed_at, number, times_preached}` that come after
 * the entry `after`. The text index is not opened if short fields fill the page.
 */
export function selectPage(db, {terms, conditions, after, limit}) {
  const isOlder =
    after && sql`(listed_at, number) < (${after.listed_at}, ${after.number})`;
  const select = (rank, where, order) =>
    sql`SELECT * FROM (SELECT ${rank} AS rank, listed_at, number, times_preached
      FROM sermon_list WHERE ${allOf([...conditions, ...where])}
      ORDER BY ${order} LIMIT ${limit})`;

  const selects = [];
  if (terms.length) {
    const {byHeading, byFields, byText} = termConditions(terms);
    const isInText = after?.rank === RANK.text;
    const isLater =
      after &&
      sql`(rank > ${after.rank} OR rank = ${after.rank} AND ${isOlder})`;
    if (!isInText) {
      selects.push(
        select(
          sql`iif(${byHeading}, ${RANK.heading}, ${RANK.field})`,
          [byFields, isLater],
          sql`rank, ${NEWEST_FIRST}`,
        ),
      );
    }
    selects.push(
      select(RANK.text, [isInText && isOlder, byText], NEWEST_FIRST),
    );
  } else {
    selects.push(select(null, [isOlder], NEWEST_FIRST));
  }
  const {text, values} =
    sql`${joinPieces(selects, ' UNION ALL ')} LIMIT ${limit}`;
  return db.all(text, values);
}
