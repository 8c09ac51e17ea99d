/* global BigInt */
import {foldText} from '../search/foldText.js';

/** A sum of money is `high * MINOR_UNITS_SPLIT + low` minor units. */
export const MINOR_UNITS_SPLIT = 100_000_000;

/**
 * `[{year, totals: [{currency, total, unpaid}]}]` from sums by year, currency and
 * paid flag. Totals are strings of digits, and currencies are never mixed.
 */
export function addUpHonoraria(sums) {
  const years = new Map();
  for (const {year, currency, paid, high, low} of sums) {
    if (high === null) {
      continue;
    }
    const minor = BigInt(high) * BigInt(MINOR_UNITS_SPLIT) + BigInt(low);
    const currencies = years.get(year) ?? new Map();
    const {total = 0, unpaid = 0} = currencies.get(currency) ?? {};
    currencies.set(currency, {
      currency,
      total: String(BigInt(total) + minor),
      unpaid: String(paid ? unpaid : BigInt(unpaid) + minor),
    });
    years.set(year, currencies);
  }
  return [...years].map(([year, currencies]) => ({
    year,
    totals: [...currencies.values()],
  }));
}

/**
 * `[{name, sermons, engagements}]`, the most used first and those with no occasion
 * (`name` null) last. Spellings that differ in case or accents are one occasion.
 */
export function mergeOccasions(ofSermons, ofEngagements) {
  const occasions = new Map();
  const counts = [
    ...ofSermons.map((row) => ({...row, field: 'sermons'})),
    ...ofEngagements.map((row) => ({...row, field: 'engagements'})),
  ].sort((one, other) => other.total - one.total);
  for (const {name, total, field} of counts) {
    const key = foldText(name ?? '').trim();
    if (!occasions.has(key)) {
      occasions.set(key, {name: key ? name : null, sermons: 0, engagements: 0});
    }
    occasions.get(key)[field] += total;
  }
  const weight = ({name, sermons, engagements}) =>
    name === null ? 0 : sermons + engagements;
  return [...occasions.values()].sort(
    (one, other) => weight(other) - weight(one),
  );
}
