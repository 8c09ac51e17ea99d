import {clearExportFiles, createExportFile} from './exportFiles.js';
import {shareFiles} from './share.js';

// File systems allow 255 bytes, and a character may take four.
const LONGEST_NAME = 60;

/** Shares `content`, which is text or bytes, as one file named after `title`. */
export async function shareFile({title, extension, mime}, content) {
  const words = title.replace(/[^\p{L}\p{M}\p{N},'’()&!-]+/gu, ' ');
  const name = [...words].slice(0, LONGEST_NAME).join('').trim() || extension;
  await clearExportFiles();
  const file = createExportFile(`${name}.${extension}`, mime);
  await file.append(content);
  await shareFiles([await file.finish()]);
}
