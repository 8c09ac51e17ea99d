import {byLocalStart, formatEngagementMonth} from './localTime.js';

function monthsOf(period, engagements) {
  const months = [];
  for (const engagement of engagements) {
    const title = formatEngagementMonth(engagement);
    if (months[months.length - 1]?.title !== title) {
      months.push({
        key: `${period} ${title}`,
        period: months.length ? null : period,
        title,
        data: [],
      });
    }
    months[months.length - 1].data.push(engagement);
  }
  return months;
}

/**
 * List sections by the month where each took place: upcoming ones soonest first,
 * then past ones latest first. The first section of each names its `period`.
 */
export function groupByMonth(engagements) {
  const sorted = [...engagements].sort(byLocalStart);
  return [
    ...monthsOf(
      'upcoming',
      sorted.filter(({is_past}) => !is_past),
    ),
    ...monthsOf('past', sorted.filter(({is_past}) => is_past).reverse()),
  ];
}
