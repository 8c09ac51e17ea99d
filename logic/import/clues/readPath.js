import {findReferences} from '../../scripture/index.js';
import {
  findDate,
  findDateUnderFolders,
  monthOfFolder,
  narrowDate,
  yearOfFolders,
} from '../dates.js';
import {addDate, addParts, addTitle} from '../heading/facts.js';
import {kindOf} from '../heading/partKinds.js';
import {splitLine} from '../heading/splitLine.js';

// "Backup 2024-01-05" dates the copy, not the sermons in it.
const COPY_OF_FOLDER = /back.?up|export|copy|archive|download|takeout/i;
const ANY_COLLECTION =
  /(?:sermons|homilies|transcripts)(?! (?:on|from|in) )|^_?(?:posts?|blog|content|src|site|docs?|documents|desktop|files|old|misc|drafts?|preaching|text|pdf|word)$/i;
const NOT_A_SERMON =
  /^(?:read.?me|licen[cs]e|copying|changelog|contributing|_index|to.?do|(?:table.of.)?contents|(?:\w+[ _-])?template)(?:\W*\d+\W*)?$/i;
// An id such as "KnGl-TAHw08" has none.
const HAS_WORD = /\p{Ll}{3}|\b\p{Lu}(?:\p{Ll}{2}|\p{Lu}{3,})\b|\p{Lo}{2}/u;
const SMALL_WORD = /^(?:an?|the|of|in|on|at|to|for|and|with)$/;
const WORKING_MARKS =
  /^copy of |^sermon (?=\p{Lu}|\d)|^\d{1,4}[.)]? (?:- )?(?=\p{Lu})|(?:[ -]+(?:\(\d+\)|\(?(?:final|draft|copy|revised|formatted|v ?\d+|sermon|notes|manuscript)\)?))+$/giu;

// "Luke 15-11-32" is a passage, though it has the shape of a date.
function isPassage(text, {written, index}) {
  const before = capitalised(text.slice(0, index).replace(/[_-]/g, ' '));
  return (
    /^\d\d?\D\d\d?\D\d\d$/.test(written) &&
    findReferences(`${before}1:1`).some(({end}) => end > before.length)
  );
}

function dateIn(name, folders) {
  const whole = findDate(name, {isFileName: true});
  // "1 Peter" in a month's folder was not preached on the first.
  const startsWithBook = () =>
    findReferences(`${name.replace(/^(\d)[ _-]?([a-z]+).*/i, '$1 $2')} 1:1`)[0]
      ?.start === 0 && /^\d/.test(name);
  const found = whole
    ? !isPassage(name, whole) && whole
    : !startsWithBook() && findDateUnderFolders(name, folders);
  if (!found) {
    return null;
  }
  const [year, month] = [yearOfFolders(folders), monthOfFolder(folders[0])];
  return narrowDate(
    narrowDate(found, (date) => date.startsWith(year)),
    (date) => Number(date.slice(5, 7)) === month,
  );
}

const capitalised = (text) =>
  text.replace(/[\p{L}\d][\p{L}\d'’]*/gu, (word, at) =>
    at && SMALL_WORD.test(word) ? word : word[0].toUpperCase() + word.slice(1),
  );

/** A name as words: "the-lost-coin", "TheLostCoin" and "John 3_16" as they would be typed. */
function asWords(name) {
  const isRunTogether = !name.includes(' ');
  const isCamel = isRunTogether && /\p{Ll}\p{Lu}/u.test(name);
  const words = name
    .replace(/(\d)(?:_| -)(?=\d{1,3}(?!\d))/g, '$1:')
    .replace(/(?<=\p{L}[ -]\d{1,3})-(?=\d{1,3}-\d{1,3}(?![\d-]))/gu, ':')
    .replace(/__+/g, ' – ')
    .replace(/_/g, ' ')
    .replace(/(?<=\p{L})-(?=\d)/gu, ' ')
    .replace(/(?<=:\d{1,3}[ab]?(?:-\d{1,3})?)[: ](?=\d{1,3}-\d)/g, ', ');
  const spaced = isRunTogether
    ? words
        .replace(/(?<!\d)-|-(?!\d)/g, isCamel ? ' - ' : ' ')
        .replace(/(?<=\p{Ll})(?=[\p{Lu}\d])/gu, ' ')
    : words;
  return /\p{Lu}/u.test(spaced) ? spaced : capitalised(spaced);
}

/** `{words, split, found}` for a file's or a folder's name, where `found` is its date. */
function readName(name, folders) {
  const found = dateIn(name, folders);
  const pieces = found ? name.split(found.written) : [name];
  const words = pieces
    .map((piece) => asWords(piece.replace(/^[\s._-]+|[\s._-]+$/g, '')))
    .filter(Boolean)
    .join(' - ');
  const split = splitLine(words, {isFileName: true, found: null});
  const title = split.title.replace(WORKING_MARKS, '');
  const isGood = HAS_WORD.test(title) && kindOf(title) === 'words';
  return {words, found, split: {...split, title: isGood ? title : ''}};
}

/**
 * Records the clues in a file's path. Returns `{folderSeries, isAside}`: the folder
 * that could name its series, and whether it is a readme or the like.
 */
export function readPath(path, facts) {
  const [fileName, ...folders] = path.split('/').reverse();
  const name = fileName.replace(/\.\w+$/, '').trim();
  const file = readName(name, folders);
  addTitle(
    facts,
    'fileName',
    file.split.title || file.words || name,
    file.split,
  );
  addParts(facts, file.split, 'fileName');
  if (file.found) {
    addDate(facts, 'fileName', file.found);
  }
  const [own, parent] = folders
    .slice(0, 2)
    .map((folder, at) =>
      COPY_OF_FOLDER.test(folder)
        ? null
        : readName(folder, folders.slice(at + 1)),
    );
  // "Room at the Table/transcript.md": the folder holds one sermon, and names it.
  const isOneSermon = own?.found || kindOf(file.words) === 'filler';
  const folderDate = own?.found ?? (isOneSermon && parent?.found);
  if (folderDate) {
    addDate(facts, 'folder', folderDate);
  }
  const isNamed = (folder) =>
    folder &&
    /\p{L}{3}/u.test(folder.words) &&
    !ANY_COLLECTION.test(folder.words) &&
    !monthOfFolder(folder.words) &&
    !['filler', 'churchDay'].includes(kindOf(folder.words));
  if (isOneSermon && isNamed(own) && own.split.title) {
    addTitle(facts, 'folder', own.words, own.split);
  }
  const isChurch = ({kind}) => kind === 'church';
  const series = isOneSermon ? parent : own;
  return {
    folderSeries:
      isNamed(series) && !series.found && !series.split.parts.some(isChurch)
        ? series.words
        : null,
    isAside: NOT_A_SERMON.test(name),
  };
}
