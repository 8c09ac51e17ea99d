import {clearExportFiles} from '../device/exportFiles.js';
import {removeAllKept} from '../device/keptFiles.js';

export async function eraseAccountFiles(ownerId) {
  await removeAllKept(ownerId);
  await clearExportFiles();
}
