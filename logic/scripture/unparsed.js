import {t} from '../wording/index.js';
import {anyOf, LETTER} from './patterns.js';
import {BOOK_NUMBER} from './readBook.js';
import {unparsedReference} from './reference.js';
import {scanTyped} from './scanTyped.js';

const VERSION = anyOf(`n?kjv av n?rsv(?:ue)? esv t?niv nirv nlt nasb? h?csb asv
  amp msg net ceb cev gn[bt] n?jb nab(?:re)? neb reb rv web ylt lsb bsb lxx
  (?:the\\s)?message`);
const LIST_MARKER = '^\\W{0,4}(?:\\d{1,3}|[ivx]{1,4}|[a-z])[.)](?!\\d)';
const PUNCTUATION = '[\\s!-/:-@[-`{-~\\u200b-\\u2027\\u2060\\uff0c\\uff1b]';
const FILLER = new RegExp(
  `\\b(?:${VERSION}(?:\\s?\\d{2,4})?|and|or|also|see|cf|with)\\b|${LIST_MARKER}|${PUNCTUATION}`,
  'gi',
);
const UNKNOWN_BOOK = new RegExp(
  `^((?:${BOOK_NUMBER}\\s|\\d)?${LETTER}{2,20})\\.?\\s?\\d`,
  'i',
);

/** Whether text between references says nothing of its own: "; and", "(NIV)", "2." */
export const isFiller = (text) => text.replace(FILLER, '') === '';

function problemWith(label) {
  const {name, start} = scanTyped(label)[0] ?? {};
  const startsWithBook = start === 0 && name;
  if (startsWithBook && !name.book) {
    const names = name.meaning.numbered.map((book) => book.name);
    return name.start < name.wordStart
      ? t('scripture.problem.noSuchBook', {name: label.slice(0, name.end)})
      : t('scripture.problem.whichBook', {
          choices: names.join(t('scripture.problem.or')),
        });
  }
  const unknown = !startsWithBook && UNKNOWN_BOOK.exec(label);
  if (unknown) {
    return t('scripture.problem.noSuchBook', {name: unknown[1]});
  }
  return t(
    /[a-z]/i.test(label) || !/\d/.test(label)
      ? 'scripture.problem.unreadable'
      : 'scripture.problem.noBook',
  );
}

const trimCommas = (text) => text.trim().replace(/^,|,$/g, '').trim();

/** Text that named no passage, as one unparsed entry for each line or part of a list. */
export const unparsedEntries = (text, keepsFiller) =>
  text
    .split(/[;\n]/)
    .map(trimCommas)
    .filter((label) => label && (keepsFiller || !isFiller(label)))
    .map((label) => unparsedReference(label, problemWith(label)));
