import {LONG_FIELDS} from '../../../logic/contract/tables.js';

const COUNT = LONG_FIELDS.length;

export const fieldOfText = (textId) => LONG_FIELDS[textId % COUNT];
export const sermonOfText = (textId) => Math.floor(textId / COUNT);
export const textsOfSermon = (number) =>
  LONG_FIELDS.map((_, place) => number * COUNT + place);

/** SQL for the sermon's number, from an expression for a text's id. */
export const sermonOfTextSql = (textId) => `${textId} / ${COUNT}`;

/** SQL for the text itself, where `sermons` is joined. */
export const textSql = (textId) =>
  `CASE ${textId} % ${COUNT} ${LONG_FIELDS.map((name, place) => `WHEN ${place} THEN ${name}`).join(' ')} END`;
