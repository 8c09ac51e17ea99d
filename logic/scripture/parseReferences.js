import {t} from '../wording/index.js';
import {DOUBTFUL, MISSPELLING} from './bookNames.js';
import {anyOf} from './patterns.js';
import {
  passageLabel,
  passageProblem,
  toReference,
  unparsedReference,
  wholeChapters,
} from './reference.js';
import {remembering} from './remembering.js';
import {scanTyped} from './scanTyped.js';

const VERSIONS = anyOf(`n?kjv av n?rsv(?:ue)? esv t?niv nirv nlt nasb? h?csb asv
  amp msg net ceb cev gn[bt] n?jb nab(?:re)? neb reb rv web ylt lsb bsb lxx`);
// What may stand between references and say nothing of its own.
const FILLER = new RegExp(
  `\\b(?:${VERSIONS}(?:\\s?\\d{2,4})?|and|or|also|see|cf|with)\\b|^\\W{0,4}(?:\\d{1,3}|[ivx]{1,4}|[a-z])[.)](?!\\d)|\\|[^\\]]{0,100}\\]\\]|[\\s!-/:-@[-\`{-~\\u2010-\\u2027\\uff0c\\uff1b]`,
  'gi',
);
const STRAY_NUMBER = /^\s{0,3}\d{1,3}\s{0,3}$/;

const isFiller = (text) => text.replace(FILLER, '') === '';

function trimEntry(text) {
  let [start, end] = [0, text.length];
  while (start < end && /[\s,]/.test(text[start])) {
    start += 1;
  }
  while (end > start && /[\s,]/.test(text[end - 1])) {
    end -= 1;
  }
  return text.slice(start, end);
}

function problemWith(label) {
  const name = scanTyped(label).find(
    (found) => found.name && found.start === 0,
  )?.name;
  if (name && !name.book) {
    return name.start < name.wordStart
      ? t('scripture.problem.noSuchBook', {name: label.slice(0, name.end)})
      : t('scripture.problem.whichBook', {
          choices: name.meaning.numbered
            .map((book) => book.name)
            .join(t('scripture.problem.or')),
        });
  }
  const unknown = !name && /^((?:\d\s?)?[a-z]{2,20})\.?\s?\d/i.exec(label);
  if (unknown) {
    return t('scripture.problem.noSuchBook', {name: unknown[1]});
  }
  return t(
    /^\d[\d\W]*$/.test(label)
      ? 'scripture.problem.noBook'
      : 'scripture.problem.unreadable',
  );
}

const toEntry = (passage) =>
  passage.exists
    ? toReference(passage)
    : unparsedReference(passageLabel(passage), passageProblem(passage));

function readLeftovers(text, keepsFiller) {
  return text
    .split(/[;\n]/)
    .map(trimEntry)
    .filter((label) => label && (keepsFiller || !isFiller(label)))
    .map((label) => unparsedReference(label, problemWith(label)));
}

/** A name is the whole book only when it is an entry to itself, unlike "Acts of kindness". */
function standsAlone(text, {start, end, name}, floor, ceiling) {
  const isApart = (near) =>
    isFiller(near) && !/\d/.test(near.replace(/^\W{0,4}\d{1,3}[.)]/, ''));
  const before = text
    .slice(floor, start)
    .split(/[;,\n]/)
    .pop();
  const [after] = text.slice(end, ceiling).split(/[;\n]|,(?!\s?\d)/);
  const isGuess =
    name.meaning.kind === DOUBTFUL ||
    (name.meaning.kind === MISSPELLING && end - start < 7);
  return (
    name.book &&
    !isGuess &&
    isApart(before) &&
    isFiller(after) &&
    !/\d/.test(after)
  );
}

const readEntries = remembering((text) => {
  const entries = [];
  const found = scanTyped(text);
  let done = 0;
  found.forEach((item, index) => {
    const floor = found[index - 1]?.end ?? 0;
    const before = text.slice(floor, item.start);
    // "2 Genesis 1" is a slip, and reading it as Genesis 1 would hide that.
    const isMisnumbered = STRAY_NUMBER.test(before) && !before.endsWith('\n');
    const isRead = item.passages
      ? !isMisnumbered
      : standsAlone(text, item, floor, found[index + 1]?.start);
    if (isRead) {
      readLeftovers(text.slice(done, item.start)).forEach((entry) =>
        entries.push(entry),
      );
      const book = item.name?.book;
      (
        item.passages ?? [
          {...wholeChapters(book, 1, book.verses.length), exists: true},
        ]
      ).forEach((passage) => entries.push(toEntry(passage)));
      done = item.end;
    }
  });
  return entries.concat(readLeftovers(text.slice(done), done === 0));
});

/**
 * The references in a typed field. What cannot be parsed comes back as an entry
 * with a null `book_code`, a `label` and the `problem`.
 */
export const parseReferences = (text) =>
  readEntries(text).map((entry) => ({...entry}));
