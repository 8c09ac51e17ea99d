import {AppError} from '../../logic/contract/AppError.js';
import {t} from '../../logic/wording/index.js';

/** SQLite's failure in the user's words. */
export function storageError(error) {
  if (error instanceof AppError) {
    return error;
  }
  if (/full|quota|no space/i.test(`${error.name} ${error.message}`)) {
    return new AppError('storage_full', t('common.storageFull'));
  }
  const cause = error.message.split('Original error: ').pop();
  return new AppError('storage_failed', t('common.storageFailed', {cause}));
}
