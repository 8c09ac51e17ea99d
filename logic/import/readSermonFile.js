import {withOwnFields} from './ownFile.js';
import {readDocument} from './readers/index.js';
import {readSermonText} from './readSermonText.js';

/**
 * Reads one file; see readSermonText for the result. Rejects with `empty`,
 * `too_large`, `unsupported_type`, `unreadable` or `encoding_unknown`.
 */
export async function readSermonFile(file) {
  const found = await readDocument(file);
  const {format, text, ...clues} = found;
  const proposal = readSermonText(text, {
    ...clues,
    name: file.name,
    isMarkdown: format === 'markdown',
    isMarked: format !== 'text',
  });
  return format === 'word' ? withOwnFields(proposal, found) : proposal;
}
