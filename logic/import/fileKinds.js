import {LIMITS} from '../contract/limits.js';
import {formatCount} from '../wording/index.js';
import {importError} from './importError.js';

const SYSTEM_FILE =
  /(^|\/)(\.(?!\.?\/)|~\$|__MACOSX\/|(Thumbs\.db|desktop\.ini|Icon\r)$)|\/$/i;

export const extensionOf = (path) => /\.(\w+)$/.exec(path)?.[1].toLowerCase();

export const baseName = (path) => path.slice(path.lastIndexOf('/') + 1);

export const isZip = (path) => extensionOf(path) === 'zip';

/** Folders, hidden files and Word's lock files: nothing that anyone wrote. */
export const isSystemFile = (path) => SYSTEM_FILE.test(path);

export const manuscriptTooLong = () =>
  importError('too_large', 'tooLong', {limit: formatCount(LIMITS.manuscript)});
