import {readDocument} from './readers/index.js';
import {readSermonText} from './readSermonText.js';

/**
 * Reads one file; see readSermonText for the result. Rejects with `empty`,
 * `too_large`, `unsupported_type`, `unreadable` or `encoding_unknown`.
 */
export async function readSermonFile(file) {
  const {format, text, ...clues} = await readDocument(file);
  return readSermonText(text, {
    ...clues,
    name: file.name,
    isMarkdown: format === 'markdown',
    isMarked: format !== 'text',
  });
}
