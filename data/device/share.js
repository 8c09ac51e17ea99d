import Share from 'react-native-share';
import {AppError} from '../../logic/contract/AppError.js';
import {t} from '../../logic/wording/index.js';
import {toUri} from './folders.js';

async function openSheet(options) {
  try {
    await Share.open({...options, failOnCancel: false});
  } catch (error) {
    const cause = error.message;
    throw new AppError('share_failed', t('device.shareFailed', {cause}));
  }
}

/** Opens the share sheet with files from `createExportFile`. Dismissing it is no error. */
export const shareFiles = (files) =>
  openSheet({urls: files.map(({path}) => toUri(path)), type: files[0].mime});

export const shareText = ({title, text}) =>
  openSheet({title, subject: title, message: text});
