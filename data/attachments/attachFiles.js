import {addAttachment} from '../database/attachments.js';
import {keepNewFile, removeCopy} from './localCopies.js';

async function attachFile(db, picked, {sermonId, kind, draft}) {
  const file = await keepNewFile(db, picked, kind);
  try {
    await addAttachment(db, sermonId, file, draft);
  } catch (error) {
    await removeCopy(db, file.storage_key).catch(() => {});
    throw error;
  }
}

/** Attaches each picked file that can be, and returns the errors of the rest. */
export async function attachFiles(db, {files, ...target}) {
  const refusals = [];
  for (const picked of files) {
    await attachFile(db, picked, target).catch((error) => refusals.push(error));
  }
  return refusals;
}
