import {AppError} from '../../logic/contract/AppError.js';
import {t} from '../../logic/wording/index.js';
import {hasDraft} from './drafts.js';
import {readLocalValue, writeLocalValue} from './localValues.js';
import {readTypeSize} from './printing.js';
import {readSermon} from './sermons.js';

const LOOK = 'pulpit_look';
const placeKey = (sermonId) => `pulpit_place.${sermonId}`;

/** What the pulpit shows, which leaves out the private notes, and how it was last left. */
export async function readPulpit(db, sermonId) {
  const sermon = await readSermon(db, sermonId);
  if (!sermon) {
    throw new AppError('sermon_missing', t('sermonEditor.missing'));
  }
  const {title, references, manuscript, outline} = sermon;
  return {
    sermon: {title, references, manuscript, outline},
    hasDraft: await hasDraft(db, sermonId),
    typeSize: await readTypeSize(db),
    look: await readLocalValue(db, LOOK),
    place: await readLocalValue(db, placeKey(sermonId)),
  };
}

export const keepPulpit = (db, sermonId, {look, place}) =>
  db.write(async (tx) => {
    await writeLocalValue(tx, LOOK, look);
    await writeLocalValue(tx, placeKey(sermonId), place);
  });
