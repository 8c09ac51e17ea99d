import {RANK} from '../../../logic/search/shortFields.js';
import {allOf, joinPieces, sql} from './sqlPieces.js';
import {termConditions} from './termConditions.js';

const NEWEST_FIRST = sql`listed_at DESC, number DESC`;

/**
 * Up to `limit` entries `{rank, is_text_alone, listed_at, number, times_preached}`
 * that come after the entry `after`. The text index is not opened if short fields
 * fill the page.
 */
export function selectPage(db, {terms, conditions, after, limit}) {
  const isOlder =
    after && sql`(listed_at, number) < (${after.listed_at}, ${after.number})`;
  const select = ({
    rank = null,
    isTextAlone = 0,
    where,
    order = NEWEST_FIRST,
  }) =>
    sql`SELECT * FROM (SELECT ${rank} AS rank, ${isTextAlone} AS is_text_alone,
        listed_at, number, times_preached
      FROM sermon_list WHERE ${allOf([...conditions, ...where])}
      ORDER BY ${order} LIMIT ${limit})`;

  const selects = [];
  if (terms.length) {
    const {byHeading, byFields, byText, byTextAlone} = termConditions(terms);
    const isInText = after?.rank === RANK.text;
    const isLater =
      after &&
      sql`(rank > ${after.rank} OR rank = ${after.rank} AND ${isOlder})`;
    if (!isInText) {
      selects.push(
        select({
          rank: sql`iif(${byHeading}, ${RANK.heading}, ${RANK.field})`,
          where: [byFields, isLater],
          order: sql`rank, ${NEWEST_FIRST}`,
        }),
      );
    }
    selects.push(
      select({
        rank: RANK.text,
        isTextAlone: byTextAlone,
        where: [isInText && isOlder, byText],
      }),
    );
  } else {
    selects.push(select({where: [isOlder]}));
  }
  const {text, values} =
    sql`${joinPieces(selects, ' UNION ALL ')} LIMIT ${limit}`;
  return db.all(text, values);
}
