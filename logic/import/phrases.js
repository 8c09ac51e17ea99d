import {formatDate, noonOn} from '../engagements/localTime.js';
import {t} from '../wording/index.js';

/** The sentences that are there, as one text, or null if none is. */
export const sentences = (...parts) => parts.filter(Boolean).join(' ') || null;

/** The importing sentence `key` about `count` things, or null about none. */
export const counted = (key, count, values) =>
  count ? t(`importing.${key}`, {count, ...values}) : null;

/** "6 Apr 2014" for "2014-04-06". */
export const formatDay = (date) => formatDate(noonOn(date).starts_at);
