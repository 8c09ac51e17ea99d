import {RANK} from '../../../logic/search/shortFields.js';
import {sql} from '../sql.js';
import {termConditions} from './termConditions.js';

// A few matches are quickest looked up and sorted. With many, a walk down the list in
// its own order soon fills a page. So a search holds both plans, and runs one.
const FEW = 100;
const ANY_NUMBER = 1e9;

function fieldPlans({byHeading, byFields, candidates}, mostCandidates) {
  const walks = [
    {rank: RANK.heading, where: [byHeading]},
    {rank: RANK.field, where: [byFields, sql`${byHeading} IS NOT TRUE`]},
  ];
  if (!candidates) {
    return walks;
  }
  const areFew = sql`(SELECT count(*) < ${mostCandidates} FROM candidates)`;
  return [
    {
      when: areFew,
      rank: sql`iif(${byHeading}, ${RANK.heading}, ${RANK.field})`,
      isMixed: true,
      where: [sql`number IN candidates`, byFields],
    },
    ...walks.map(({rank, where}) => ({when: sql`NOT ${areFew}`, rank, where})),
  ];
}

function textPlans({byFields, byText, hits, byTextAlone}) {
  const plan = (condition, when) => ({
    when,
    rank: RANK.text,
    isTextAlone: byTextAlone,
    where: [condition, sql`${byFields} IS NOT TRUE`],
  });
  if (!hits) {
    return byText ? [plan(byText)] : [];
  }
  const areFew = sql`(SELECT count(*) < ${FEW} FROM hits)`;
  return [
    plan(sql`number IN hits`, areFew),
    plan(sql`+number IN hits`, sql`NOT ${areFew}`),
  ];
}

/**
 * `plans`, which select from `sermon_list` in the order of their ranks, and the WITH
 * `tables` that they share. A plan runs only `when` its condition holds, and one that
 * `isMixed` finds sermons of more than one rank.
 */
export function planSearch(terms, {isFiltered}) {
  const matching = termConditions(terms);
  const {candidates, hits} = matching;
  // A filter would make the two walks long.
  const most = isFiltered ? ANY_NUMBER : FEW;
  return {
    tables: [
      candidates &&
        sql`candidates AS MATERIALIZED (${candidates} LIMIT ${most})`,
      hits && sql`hits AS MATERIALIZED (${hits})`,
    ].filter(Boolean),
    plans: [...fieldPlans(matching, most), ...textPlans(matching)],
  };
}
