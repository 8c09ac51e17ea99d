const LATEST = 10;
// How much of `written_at` names a day, a month and all time, and how many of each keep a version.
const PERIODS = [
  {digits: 10, count: 10},
  {digits: 7, count: 10},
  {digits: 0, count: 1},
];

/**
 * The saves to forget, of `{id, written_at, size}` newest first. The latest stay,
 * and then each period's longest, so that a save which emptied the text never
 * outlives the one before it.
 */
export function versionsToForget(versions) {
  const kept = new Set(versions.slice(0, LATEST));
  let older = versions.slice(LATEST);
  for (const {digits, count} of PERIODS) {
    const periodOf = ({written_at}) => written_at.slice(0, digits);
    const periods = [...new Set(older.map(periodOf))].slice(0, count);
    for (const period of periods) {
      kept.add(
        older
          .filter((version) => periodOf(version) === period)
          .reduce((one, other) => (other.size > one.size ? other : one)),
      );
    }
    older = older.filter((version) => !periods.includes(periodOf(version)));
  }
  return versions.filter((version) => !kept.has(version));
}
