import {isLongerThan, LIMITS} from '../../contract/limits.js';
import {findDate, isOnlyDate} from '../dates.js';
import {fieldNamed} from './fieldNames.js';
import {takeField} from './takeField.js';
import {plainLine, shortTitle} from './titles.js';

const MOST_LINES = 24;
const MOST_UNLABELLED_LINES = 4;
// Prose, even when it is hard-wrapped, runs longer than this.
const LONGEST_SHORT_LINE = 60;
const RULE = /^[-=_*~#+ ]{3,}$|^=+$/;
const PICTURE = /^!\[.*[)\]]$/;
const LABELLED =
  /^(?:[-*•] )?(\p{L}[\p{L} ()_]{0,30})(?:::?|：|\t| [-–—] )(.*)$/u;
const SAYS_WHEN = /^\(?(?:a sermon|sermon|preached|delivered|given)\b/i;
// "Church: The Body of Christ", alone at the top, is a title.
const MAY_BE_TITLE = new Set(['location', 'occasion', 'themes', 'person']);

function firstLines(text, isMarkdown) {
  const lines = [];
  for (const match of text.matchAll(/\S.*/g)) {
    const raw = match[0].trimEnd();
    const plain = plainLine(raw, isMarkdown);
    const [, label, value] = LABELLED.exec(plain) ?? [];
    const end = match.index + match[0].length;
    lines.push({
      raw,
      plain,
      start: match.index,
      end,
      isRule: RULE.test(raw),
      followsClosely: match.index === lines[lines.length - 1]?.end + 1,
      field: label && fieldNamed(label),
      value: value?.trim(),
    });
    if (lines.length === MOST_LINES) {
      break;
    }
  }
  return lines;
}

function readLabel(line, facts) {
  const {field, value} = line;
  const before = {...facts, found: facts.text.length + facts.readings.length};
  line.isTaken = Boolean(value) && takeField(facts, field, [value]);
  // "Scripture: The Word of Life" names no passage, so it was no label.
  return (
    line.isTaken ||
    !value ||
    field === 'person' ||
    Boolean(before.title) ||
    facts[field] !== before[field] ||
    facts.text.length + facts.readings.length > before.found
  );
}

function readDateLine(line, facts) {
  const {plain} = line;
  const found = plain.length <= LIMITS.title && findDate(plain);
  if (!found) {
    return false;
  }
  const isAlone = isOnlyDate(plain, found);
  const isSentence = plain.length > LONGEST_SHORT_LINE || /[.!?]$/.test(plain);
  if (!facts.lineDate && (isAlone || !isSentence || SAYS_WHEN.test(plain))) {
    facts.lineDate = found;
    line.isTaken = isAlone && Boolean(found.date) && !facts.date;
  }
  return true;
}

const isCapitals = (text) => /\p{Lu}/u.test(text) && !/[\p{Ll}\d]/u.test(text);

// A long title in capitals that a typewriter's margin broke in two.
const isWrapped = (line, next) =>
  next?.followsClosely &&
  line.plain.length > LONGEST_SHORT_LINE &&
  isCapitals(line.plain) &&
  isCapitals(next.plain);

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
  own.forEach((line) => (line.isTaken = true));
}

function isDateAlone({plain}) {
  const found = plain.length <= LONGEST_SHORT_LINE && findDate(plain);
  return Boolean(found) && isOnlyDate(plain, found);
}

/** The lines before the prose begins. Labelled ones are read into `facts`. */
function readLabels(lines, facts) {
  const unlabelled = [];
  for (const [index, line] of lines.entries()) {
    const isLone = index === 0 && !facts.title && !lines[1]?.field;
    const isLabel = line.field && !(isLone && isTitleLike(line, lines[1]));
    if (line.isRule || PICTURE.test(line.raw) || !line.plain) {
      continue;
    }
    if (isLabel && readLabel(line, facts)) {
      continue;
    }
    unlabelled.push(line);
    const isFirst = unlabelled.length === 1;
    const isProse =
      line.plain.length > (isFirst ? LIMITS.title : LONGEST_SHORT_LINE) &&
      !SAYS_WHEN.test(line.plain);
    if (isProse || unlabelled.length > MOST_UNLABELLED_LINES) {
      break;
    }
  }
  return unlabelled;
}

// A label is followed by the title; a title, by prose or a passage.
const isTitleLike = (line, next) =>
  MAY_BE_TITLE.has(line.field) &&
  (line.raw.startsWith('#') ||
    !next ||
    next.plain.length > LONGEST_SHORT_LINE ||
    /[.\d]$/.test(next.plain));

function withoutTakenLines(text, lines) {
  let kept = '';
  let from = 0;
  lines.forEach((line, index) => {
    const isDecoration =
      line.isRule && (index === 0 || lines[index - 1].isTaken);
    line.isTaken ||= isDecoration;
    if (line.isTaken) {
      kept += text.slice(from, line.start);
      from = line.end + 1;
    }
  });
  return kept.trim()
    ? kept.replace(/\n{3,}/g, '\n\n') + text.slice(from)
    : text.slice(from);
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
