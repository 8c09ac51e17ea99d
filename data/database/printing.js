import {USUAL_TYPE_SIZE} from '../../logic/paper/printedPage.js';
import {readLocalValue, writeLocalValue} from './localValues.js';

const TYPE_SIZE = 'print_type_size';

export const readTypeSize = (db) =>
  readLocalValue(db, TYPE_SIZE, USUAL_TYPE_SIZE);

export const keepTypeSize = (db, size) =>
  db.write((tx) => writeLocalValue(tx, TYPE_SIZE, size));
