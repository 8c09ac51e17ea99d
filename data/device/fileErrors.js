import {AppError} from '../../logic/contract/AppError.js';
import {t} from '../../logic/wording/index.js';
import {serverAway} from '../api/sendJson.js';

export const unreadableFile = ({name}) =>
  new AppError('unreadable_file', t('device.unreadable', {name}));

export const isOutOfSpace = ({name, message}) =>
  name === 'QuotaExceededError' || /ENOSPC|space/i.test(message);

/** For a `.catch` on any write to this device's storage. */
export function throwWriteFailure(error) {
  throw isOutOfSpace(error)
    ? new AppError('storage_full', t('common.storageFull'))
    : new AppError(
        'file_failed',
        t('device.fileFailed', {cause: error.message}),
      );
}

export const downloadFailure = (status) =>
  status
    ? (serverAway(status) ??
      new AppError('download_failed', t('device.downloadFailed', {status}), {
        status,
      }))
    : new AppError('unreachable', t('common.unreachable'));
