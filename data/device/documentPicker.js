import {
  errorCodes,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import RNFS from 'react-native-fs';
import {AppError} from '../../logic/contract/AppError.js';
import {LIMITS} from '../../logic/contract/limits.js';
import {t} from '../../logic/wording/index.js';
import {toPath} from './folders.js';

const PURPOSES = {
  attachment: {
    type: [types.pdf, types.docx, types.plainText],
    mostBytes: LIMITS.attachmentBytes,
  },
  // Neither system reliably knows Markdown, so any filter would grey it out.
  import: {type: [types.allFiles], mostBytes: LIMITS.importZipBytes},
};
const NOT_CHOSEN = [errorCodes.OPERATION_CANCELED, errorCodes.IN_PROGRESS];

// The name, type and size that a provider reports may each be null or wrong.
async function measure(chosen, copy) {
  const name = chosen.name || t('device.unnamedFile');
  if (copy?.status !== 'success') {
    return {name, size: chosen.size ?? 0};
  }
  const path = toPath(copy.localUri);
  return {name, size: Number((await RNFS.stat(path)).size), path};
}

async function copyToCache(chosen, mostBytes) {
  // A file that will be refused for its size is not worth copying.
  const wanted = chosen.filter(({size}) => !(size > mostBytes));
  const copies = wanted.length
    ? await keepLocalCopy({
        // The copies share one folder, where two files of one name would collide.
        files: wanted.map(({uri}, index) => ({
          uri,
          fileName: `picked-${index}`,
        })),
        destination: 'cachesDirectory',
      })
    : [];
  const copyOf = new Map(wanted.map((file, index) => [file, copies[index]]));
  return Promise.all(chosen.map((file) => measure(file, copyOf.get(file))));
}

/** The chosen files (see files.js), or none if cancelled. Release each after use. */
export async function pickDocuments({purpose}) {
  const {type, mostBytes} = PURPOSES[purpose];
  try {
    const chosen = await pick({type, allowMultiSelection: true});
    return await copyToCache(chosen, mostBytes);
  } catch (error) {
    if (NOT_CHOSEN.includes(error.code)) {
      return [];
    }
    const cause = error.message;
    throw new AppError('picker_failed', t('device.pickerFailed', {cause}));
  }
}
