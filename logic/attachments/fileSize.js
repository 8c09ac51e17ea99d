import {megabytes} from '../contract/limits.js';
import {t} from '../wording/index.js';

/** Rounds up, so that a file just over a limit never reads as within it. */
export function formatFileSize(bytes) {
  const kilobytes = Math.ceil(bytes / 1024);
  return kilobytes < 1000
    ? t('attachments.kilobytes', {size: kilobytes})
    : t('attachments.megabytes', {size: Math.ceil(megabytes(bytes) * 10) / 10});
}
