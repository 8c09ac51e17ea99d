import {AppError} from '../../contract/AppError.js';
import {decodeText} from '../decodeText.js';
import {importError} from '../importError.js';
import {checkFile, formatOf, FORMATS} from './formats.js';
import {createWriter} from './common/createWriter.js';

/**
 * Reads a file of any format into `{format, text, styledTitle, pageHeaders,
 * properties, leftOut}`.
 * - `text` is in the manuscript's marks; a .txt or .md file's is as it was typed.
 * - `styledTitle` is the line that is set as the title. It is in `text` too.
 * - `pageHeaders` are the lines of running headers and footers, without page numbers.
 * - `properties` may have `title`, `subject`, `author`, `keywords` and `created`.
 * - `leftOut` is `[{note, text}]`: a sentence on what `text` lacks, with its words if it has any.
 */
export async function readDocument({name, bytes, encoding}) {
  const format = formatOf(bytes, checkFile({name, size: bytes.length}));
  const {load, damaged} = FORMATS[format];
  const writer = createWriter();
  if (!load) {
    return {format, ...writer.finish(), text: decodeText(bytes, encoding)};
  }
  const {read} = await load();
  try {
    await read(bytes, writer, encoding);
    return {format, ...writer.finish()};
  } catch (error) {
    throw error instanceof AppError
      ? error
      : importError('unreadable', damaged);
  }
}
