import {Platform} from 'react-native';
import RNFS from 'react-native-fs';
import {launchImageLibrary} from 'react-native-image-picker';
import {AppError} from '../../logic/contract/AppError.js';
import {t} from '../../logic/wording/index.js';
import {toPath} from './folders.js';

const QUALITY = 0.9;

/**
 * One image as a picked file (see files.js), or null if cancelled. HEIC comes
 * back as JPEG. With `longestSide` the image is redrawn no larger than that,
 * which also drops the place where it was taken.
 */
export async function pickImage({longestSide = 0} = {}) {
  const {didCancel, errorCode, assets} = await launchImageLibrary({
    mediaType: 'photo',
    selectionLimit: 1,
    assetRepresentationMode: 'compatible',
    maxWidth: longestSide,
    maxHeight: longestSide,
    // iOS converts only below 1. Android converts at 1, and below it redraws everything.
    quality: Platform.OS === 'ios' || longestSide ? QUALITY : 1,
  });
  if (didCancel) {
    return null;
  }
  if (errorCode === 'permission') {
    throw new AppError('photos_denied', t('device.photosDenied'));
  }
  // iOS names a file that it never wrote when iCloud fails to deliver the photo.
  const path = assets?.[0]?.uri && toPath(assets[0].uri);
  const stats = path && (await RNFS.stat(path).catch(() => null));
  if (!stats) {
    throw new AppError('image_failed', t('device.imageFailed'));
  }
  return {name: assets[0].fileName ?? '', size: Number(stats.size), path};
}
