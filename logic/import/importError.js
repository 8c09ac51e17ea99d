import {AppError} from '../contract/AppError.js';
import {megabytes} from '../contract/limits.js';
import {t} from '../wording/index.js';

/** `code` is one of readSermonFile's five; `cause` picks the words for it. */
export const importError = (code, cause, values) =>
  new AppError(code, t(`importFiles.${cause}`, values));

export const tooManyBytes = (cause, limit) =>
  importError('too_large', cause, {limit: megabytes(limit)});

export const withFileName = ({code, message}, name) =>
  new AppError(code, t('importing.named', {name, problem: message}));
