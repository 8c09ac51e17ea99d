import {AppError} from '../../logic/contract/AppError.js';
import {megabytes} from '../../logic/contract/limits.js';
import {t} from '../../logic/wording/index.js';

// A row's keys, and its entries in the indexes.
const ROW_OVERHEAD_BYTES = 1024;
// A row can leave as much again of its last page empty, up to half a page.
const MOST_SLACK_BYTES = 8192;
// What setting deleted_at, and noting when, adds to a row.
const DELETE_BYTES = 256;
const MOST_GRACE_BYTES = 64 * 1024 * 1024;

/** The room that an entry takes on disk. Changing this needs a migration that counts again. */
export function costOf(entry) {
  if (!entry) {
    return 0;
  }
  const size = entry.bytes + Buffer.byteLength(entry.lineage_json);
  return size + Math.min(size, MOST_SLACK_BYTES) + ROW_OVERHEAD_BYTES;
}

/** Refuses to put `entry` in place of `held`, with the `added` versions, if they do not fit. */
export function refuseOverQuota(
  {ledger, quotaBytes},
  {held, entry, added, isTakingDown},
) {
  const growthIn = (sizeOf) =>
    added.reduce(
      (total, version) => total + sizeOf(version),
      sizeOf(entry) - sizeOf(held),
    );
  const growth = growthIn(costOf);
  const textGrowth = growthIn((one) => one?.bytes ?? 0);
  const isBareTakeDown =
    isTakingDown && held && !held.row.deleted_at && textGrowth <= DELETE_BYTES;
  // A take-down may carry unsent text, and even shortening a row adds to its history.
  const grace =
    isTakingDown || textGrowth <= 0
      ? Math.min(quotaBytes / 4, MOST_GRACE_BYTES)
      : 0;
  if (
    growth > 0 &&
    !isBareTakeDown &&
    ledger.bytesUsed() + growth > quotaBytes + grace
  ) {
    throw new AppError(
      'quota_exceeded',
      t('sync.overQuota', {limit: megabytes(quotaBytes)}),
    );
  }
}
