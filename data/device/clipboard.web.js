import {AppError} from '../../logic/contract/AppError.js';
import {t} from '../../logic/wording/index.js';

export async function copyText(text) {
  try {
    await navigator.clipboard.writeText(text);
  } catch {
    throw new AppError('copy_failed', t('device.copyFailed'));
  }
}
