import {LIMITS} from '../../contract/limits.js';
import {findDate, isOnlyDate} from '../dates.js';
import {splitLine} from './splitLine.js';

// Prose, even when it is hard-wrapped, runs longer than this.
export const LONGEST_SHORT_LINE = 60;
const OLDEST_BARE_DATE_YEARS = 60;
const SHORTEST_LIFE_YEARS = 1;
export const ENDS_SENTENCE = /[.…!—]$/;
const SAYS_WHEN =
  /^\(?(?:(?:an?|this) (?:sermon|homily|message)\b.*\b(?:preached|delivered|given|for|on)|(?:sermon |homily |first )?(?:preached|delivered|given))\b/i;
// "Hill Chapel, 6 April 2014" dates a sermon; "On 6 June 1944 they landed" does not.
const PROSE_WORD =
  /(?:^| )(?!(?:at|on|in|of|for|the|by|after|morning|evening|service|worship|sermon|am|pm)\b)\p{Ll}{2}/u;
const LIFE_EVENT =
  /\b(?:born|died|birth|death|married|baptised|baptized|memory)\b|^[bd]\. |^sun(?:rise|set)\W*$/i;
export const isLong = (line) => line.plain.length > LONGEST_SHORT_LINE;
const isCapitals = (text) => /\p{Lu}/u.test(text) && !/[\p{Ll}\d]/u.test(text);
export const hasKind = (line, ...kinds) =>
  line.split.parts.some(({kind}) => kinds.includes(kind));
export const isHeading = (line) => line.raw.startsWith('#');

export function isDateAlone(text) {
  const found = findDate(text);
  return Boolean(found) && isOnlyDate(text, found);
}

// With no title above it, the sermon's first line must not be cut from the text.
function mayBeProse(line, next, isPasted) {
  const {plain, raw} = line;
  if (plain.length > LIMITS.title) {
    return true;
  }
  if (isCapitals(plain) || /^[#%]|^[*_].*[^.][*_]$/.test(raw)) {
    return false;
  }
  const endsClause = /[.,;:]["”]?$/.test(plain);
  const goesOn = next?.followsClosely && next.hasWords && !next.label;
  if (isPasted) {
    return isLong(line) && (endsClause || goesOn);
  }
  const isSentence =
    endsClause ||
    plain.length > LONGEST_SHORT_LINE * 2 ||
    /^\p{Ll}.* \p{Ll}.* .* /u.test(plain) ||
    (isLong(line) && /[?!]["”]?$/.test(plain));
  return (
    PROSE_WORD.test(plain) &&
    (isSentence || (goesOn && (isLong(line) || /^\p{Ll}/u.test(next.plain))))
  );
}

const yearOf = (found) =>
  found ? parseInt(Object.values(found.readings)[0], 10) : NaN;

/** Where a line's date comes from, or null if it dates a life or is part of a sentence. */
function dateSourceOf(line, neighbours) {
  const {found, plain} = line;
  const rest = plain.replace(found.written, '');
  if (SAYS_WHEN.test(rest)) {
    return 'preached';
  }
  const isLifetime = [rest, ...neighbours.filter(isDateAlone)].some(
    (text) =>
      Math.abs(yearOf(findDate(text)) - yearOf(found)) > SHORTEST_LIFE_YEARS,
  );
  const isInSentence =
    line.isProse || (PROSE_WORD.test(rest) && !hasKind(line, 'date'));
  if (isLifetime || isInSentence || LIFE_EVENT.test(rest)) {
    return null;
  }
  const isOld =
    new Date().getFullYear() - yearOf(found) > OLDEST_BARE_DATE_YEARS;
  const isSunday = found.date && new Date(found.date).getUTCDay() === 0;
  const mayOpenStory = isOld || (ENDS_SENTENCE.test(plain) && !isSunday);
  return mayOpenStory &&
    !hasKind(line, 'church', 'churchDay', 'passage', 'filler')
    ? 'story'
    : 'line';
}

// Lines run on if one is full, or the break falls at a small word or where the file's name has none.
function runsOn(line, next, name = '') {
  const pair = `${line.plain.split(' ').pop()} ${next.plain.split(' ')[0]}`;
  return (
    isLong(line) ||
    /^(?:THE|AN?|OF|IN|TO|AND|FOR) | (?:OF|IN|TO|AND)$/.test(pair) ||
    name.toUpperCase().replace(/[_-]/g, ' ').includes(pair)
  );
}

// A title in capitals that a typewriter's margin broke in two.
function joinWrapped(line, below, name) {
  const last = line.wrapped[line.wrapped.length - 1] ?? line;
  const next = below[line.wrapped.length];
  if (
    next?.followsClosely &&
    isCapitals(last.plain) &&
    isCapitals(next.plain) &&
    runsOn(last, next, name)
  ) {
    line.wrapped.push(next);
    next.hasWords = false;
    joinWrapped(line, below, name);
  }
}

/**
 * Adds to an unlabelled line its `text` (with any `wrapped` lines), its `split`, whether
 * it `isSpoken` or `isProse`, and the date `found` in it with that clue's `dateSource`.
 */
export function describeLine(line, {previous, below, isPasted, name}) {
  line.wrapped = [];
  joinWrapped(line, below, name);
  line.text = [line, ...line.wrapped].map(({plain}) => plain).join(' ');
  const isTooLong = line.text.length > LIMITS.title;
  line.split = isTooLong
    ? {parts: [{kind: 'words'}], mentions: [], title: line.text}
    : splitLine(line.text);
  line.isSpoken = hasKind(line, 'words', 'section', 'greeting');
  line.isProse =
    isTooLong || (line.isSpoken && mayBeProse(line, below[0], isPasted));
  const {parts, mentions} = line.split;
  line.found = [...parts, ...mentions].find(({found}) => found)?.found;
  const neighbours = [previous, below[0]].map(
    (one) => one?.plain.slice(0, LIMITS.title) ?? '',
  );
  line.dateSource = line.found && dateSourceOf(line, neighbours);
}
