import {
  SNIFF_BYTES,
  isHeic,
  mimesOfKind,
} from '../../logic/attachments/fileTypes.js';
import {AppError} from '../../logic/contract/AppError.js';
import {t} from '../../logic/wording/index.js';
import {chooseFiles} from './chooseFiles.web.js';
import {readPickedBytes} from './files.web.js';

const ACCEPTED = [...mimesOfKind('flyer'), '.heic', '.heif'].join();

async function redrawAsJpeg(blob, longestSide = Infinity) {
  const image = await createImageBitmap(blob);
  const scale = Math.min(1, longestSide / Math.max(image.width, image.height));
  const [width, height] = [image.width, image.height].map((side) =>
    Math.ceil(side * scale),
  );
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  // JPEG would turn what is transparent black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.drawImage(image, 0, 0, width, height);
  image.close();
  return canvas.convertToBlob({type: 'image/jpeg', quality: 0.9});
}

export async function pickImage({longestSide} = {}) {
  const [picked] = await chooseFiles({accept: ACCEPTED});
  if (!picked) {
    return null;
  }
  const wasHeic = isHeic(await readPickedBytes(picked, {length: SNIFF_BYTES}));
  if (!wasHeic && !longestSide) {
    return picked;
  }
  try {
    const blob = await redrawAsJpeg(picked.blob, longestSide);
    return {name: picked.name, size: blob.size, blob};
  } catch {
    throw new AppError(
      'image_failed',
      t(wasHeic ? 'device.heicUnsupported' : 'device.imageFailed'),
    );
  }
}
