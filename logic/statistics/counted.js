import {formatCount, t} from '../wording/index.js';

/** "1 sermon", "2,000 engagements" */
export const counted = (thing, count) =>
  t(`statistics.${thing}`, {count, formatted: formatCount(count)});
