import {formatCount, t} from '../wording/index.js';

export const sermonCount = (count) =>
  t('scripture.sermons', {count, shown: formatCount(count)});
