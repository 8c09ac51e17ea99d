import {byLocalStart, formatEngagementMonth} from './localTime.js';

/** `[{title, data}]` by the month where each took place, latest or earliest first. */
export function groupByMonth(engagements, {latestFirst}) {
  const sorted = [...engagements].sort((one, other) =>
    latestFirst ? byLocalStart(other, one) : byLocalStart(one, other),
  );
  const months = [];
  for (const engagement of sorted) {
    const title = formatEngagementMonth(engagement);
    if (months[months.length - 1]?.title !== title) {
      months.push({title, data: []});
    }
    months[months.length - 1].data.push(engagement);
  }
  return months;
}
