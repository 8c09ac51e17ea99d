import {
  clearExportFiles,
  createExportFile,
} from '../../data/device/exportFiles.js';
import {shareFiles, shareText} from '../../data/device/share.js';
import {sermonAsText} from '../../logic/sermons/sermonAsText.js';
import {t} from '../../logic/wording/index.js';

// Android hands a message to another app through a buffer of 1 MB, and fails past it.
const LONGEST_MESSAGE = 100_000;

export async function shareSermon(sermon) {
  const text = sermonAsText(sermon);
  if (text.length <= LONGEST_MESSAGE) {
    return shareText({title: sermon.title, text});
  }
  await clearExportFiles();
  const file = createExportFile(`${t('sermonDetail.title')}.txt`, 'text/plain');
  await file.append(text);
  return shareFiles([await file.finish()]);
}
