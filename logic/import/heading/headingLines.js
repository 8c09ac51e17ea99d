import {isLongerThan, LIMITS} from '../../contract/limits.js';
import {findDate, isOnlyDate} from '../dates.js';
import {firstLines, withoutTakenLines} from './firstLines.js';
import {takeField} from './takeField.js';
import {shortTitle} from './titles.js';

const MOST_UNLABELLED_LINES = 4;
// Prose, even when it is hard-wrapped, runs longer than this.
const LONGEST_SHORT_LINE = 60;
const SAYS_WHEN = /^\(?(?:a sermon|sermon|preached|delivered|given)\b/i;
// "Hill Chapel, 6 April 2014" dates a sermon; "On 6 June 1944 they landed" does not.
const PROSE_WORD =
  /(?:^| )(?!(?:at|on|in|of|the|by|after|morning|evening|service|worship|am|pm)\b)\p{Ll}{2}/u;
const SENTENCE = /^(?:\S+ ){5,}\S+[.!?]["”’]?$/;
const MAY_BE_TITLE = new Set(['location', 'occasion', 'themes', 'person']);

// Only these can be told from whatever follows a label that was left blank.
const MAY_GO_BELOW = new Set(['title', 'date', 'text', 'readings']);

const isLong = (line) => line.plain.length > LONGEST_SHORT_LINE;

// "Church: The Body of Christ" at the top is the title, unless a title follows it.
const isTitleWithColon = (line, next) =>
  MAY_BE_TITLE.has(line.field) &&
  !next?.field &&
  (line.raw.startsWith('#') ||
    !next ||
    isLong(next) ||
    /[.\d]$/.test(next.plain));

/** Reads a labelled line. False if it proves to be none, as "Scripture: The Word of Life" does. */
function readLabel(line, facts) {
  const {field, value} = line;
  if (!value || field === 'person') {
    return true;
  }
  const isFreeText = field === 'series' || MAY_BE_TITLE.has(field);
  if (isFreeText && SENTENCE.test(value)) {
    return false;
  }
  const before = JSON.stringify(facts[field]);
  line.isTaken = takeField(facts, field, [value]);
  const secondDate = !line.isTaken && /\bdate:(.{1,40})/i.exec(value)?.[1];
  if (secondDate) {
    takeField(facts, 'date', [secondDate]);
  }
  return JSON.stringify(facts[field]) !== before;
}

/** Reads "Date:" with the line below it as its value, if all of that is understood. */
function readLabelAbove(line, next, facts) {
  const isPair =
    MAY_GO_BELOW.has(line.field) &&
    !line.value &&
    next?.hasWords &&
    !next.field &&
    !isLong(next) &&
    !(line.field === 'title' && isDateAlone(next));
  if (isPair && takeField(facts, line.field, [next.plain])) {
    line.isTaken = true;
    next.isTaken = true;
  }
}

/** Reads the labelled lines before the prose begins, and returns the others. */
function readLabels(lines, facts) {
  const unlabelled = [];
  for (const [index, line] of lines.entries()) {
    const isTitle =
      index === 0 && !facts.title && isTitleWithColon(line, lines[1]);
    readLabelAbove(line, lines[index + 1], facts);
    if (
      !line.hasWords ||
      line.isTaken ||
      (line.field && !isTitle && readLabel(line, facts))
    ) {
      continue;
    }
    unlabelled.push(line);
    const isProse =
      unlabelled.length > 1 && isLong(line) && !SAYS_WHEN.test(line.plain);
    if (isProse || unlabelled.length > MOST_UNLABELLED_LINES) {
      break;
    }
  }
  return unlabelled;
}

const dateIn = ({plain}) =>
  plain.length <= LIMITS.title ? findDate(plain) : null;

function isDateAlone(line) {
  const found = dateIn(line);
  return Boolean(found) && isOnlyDate(line.plain, found);
}

function readDateLine(line, facts) {
  const found = !facts.lineDate && dateIn(line);
  const rest = found && line.plain.replace(found.written, '');
  if (found && (SAYS_WHEN.test(rest) || !PROSE_WORD.test(rest))) {
    facts.lineDate = found;
    line.isTaken = isDateAlone(line) && Boolean(found.date) && !facts.date;
  }
}

const isCapitals = (text) => /\p{Lu}/u.test(text) && !/[\p{Ll}\d]/u.test(text);

// A long title in capitals that a typewriter's margin broke in two.
const isWrapped = (line, next) =>
  next?.followsClosely &&
  isLong(line) &&
  isCapitals(line.plain) &&
  isCapitals(next.plain);

// With no title above it, the sermon's first line must not be cut from the text.
const opensProse = (line, next) =>
  isLong(line) &&
  !isCapitals(line.plain) &&
  !/^[#*_%]/.test(line.raw) &&
  (/[.,;:]["”]?$/.test(line.raw) ||
    Boolean(next?.followsClosely && next.hasWords && !next.field));

function readTitle(lines, index, facts) {
  let last = index;
  while (isWrapped(lines[last], lines[last + 1])) {
    last += 1;
  }
  const own = lines.slice(index, last + 1);
  const title = own.map(({plain}) => plain).join(' ');
  if (isLongerThan(title, LIMITS.title)) {
    facts.title = shortTitle(title);
    return;
  }
  facts.title = title.replace(/\s+/g, ' ');
  own.forEach((line) => (line.isTaken = !opensProse(line, lines[last + 1])));
}

/**
 * Reads the title, labelled lines ("Text: John 3") and a date at the top of
 * `text` into `facts`. Returns the text without the lines that were understood.
 */
export function readHeadingLines(text, facts, isMarkdown) {
  const lines = firstLines(text, isMarkdown);
  const unlabelled = readLabels(lines, facts);
  const titleLine = facts.title
    ? unlabelled.find(({plain}) => plain === facts.title)
    : unlabelled.find((line) => !isDateAlone(line));
  if (titleLine) {
    readTitle(lines, lines.indexOf(titleLine), facts);
  }
  unlabelled
    .filter((line) => line !== titleLine)
    .forEach((line) => readDateLine(line, facts));
  return withoutTakenLines(text, lines);
}
