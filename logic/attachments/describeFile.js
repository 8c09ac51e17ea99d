import {AppError} from '../contract/AppError.js';
import {newId} from '../contract/ids.js';
import {LIMITS, megabytes} from '../contract/limits.js';
import {TABLES} from '../contract/tables.js';
import {t} from '../wording/index.js';
import {formatFileSize} from './fileSize.js';
import {FILE_TYPES, detectType, extensionOf} from './fileTypes.js';

const LONGEST_NAME = TABLES.attachments.file_name.maxLength;
// The photo pickers name their copies by an id, which tells a reader nothing.
const MADE_UP_NAME =
  /^(\w*[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}|\d{8,}|)(\.\w+)?$/i;
// Control characters, path separators, and the marks that reverse how a name reads.
const UNSAFE = /[\p{Cc}\p{Cs}/\\\u202a-\u202e\u2066-\u2069]/gu;

/** The name to show for a picked file, before its type is known. */
export function readableName(name, kind) {
  const tidy = name.normalize('NFC').replace(UNSAFE, ' ').trim();
  if (kind === 'flyer' && MADE_UP_NAME.test(tidy)) {
    return t('attachments.flyerName');
  }
  return tidy || t('device.unnamedFile');
}

// A converted photo may still be called ".heic".
function nameWithExtension(name, extension) {
  const given = extensionOf(name);
  const isRight =
    given === extension || (given === 'jpeg' && extension === 'jpg');
  const isReplaced = isRight || /^(hei[cf]|jpe?g|png|docx|txt)$/.test(given);
  const stem = isReplaced ? name.slice(0, -given.length - 1) : name;
  const ending = isRight ? name.slice(stem.length) : `.${extension}`;
  return [...stem].slice(0, LONGEST_NAME - ending.length).join('') + ending;
}

export function refuseBadSize({name, size}) {
  if (size > LIMITS.attachmentBytes) {
    throw new AppError(
      'file_too_large',
      t('attachments.tooLarge', {
        name,
        size: formatFileSize(size),
        limit: megabytes(LIMITS.attachmentBytes),
      }),
    );
  }
  if (size === 0) {
    throw new AppError('file_empty', t('attachments.empty', {name}));
  }
}

/** An attachment's fields, under a new storage key, from a file's first `bytes`. */
export function describeFile({name, size, bytes, kind}) {
  const mime = detectType({bytes, name, kind});
  if (!mime) {
    throw new AppError(
      'wrong_file_type',
      t(`attachments.wrongType.${kind}`, {name}),
    );
  }
  const {extension} = FILE_TYPES[mime];
  return {
    kind,
    mime,
    file_name: nameWithExtension(name, extension),
    size_bytes: size,
    // iOS picks a viewer by the extension.
    storage_key: `${newId()}.${extension}`,
  };
}
