import {LIMITS} from '../../contract/limits.js';
import {findReferences} from '../../scripture/index.js';
import {titleKey} from '../clues/chooseTitle.js';
import {findDate, isOnlyDate} from '../dates.js';
import {addDate, addField, addParts, addTitle, LONGEST_VALUE} from './facts.js';
import {firstLines} from './firstLines.js';
import {churchIn, kindOf, mayBeName} from './partKinds.js';
import {splitLine} from './splitLine.js';

const MOST_LINES_OF_WORDS = 5;
// Prose, even when it is hard-wrapped, runs longer than this.
const LONGEST_SHORT_LINE = 60;
const OLDEST_BARE_DATE_YEARS = 60;
const SHORTEST_LIFE_YEARS = 1;
const ENDS_SENTENCE = /[.…!—]$/;
const SAYS_WHEN =
  /^\(?(?:(?:an?|this) (?:sermon|homily|message)\b.*\b(?:preached|delivered|given|for|on)|(?:sermon |homily |first )?(?:preached|delivered|given))\b/i;
// "Hill Chapel, 6 April 2014" dates a sermon; "On 6 June 1944 they landed" does not.
const PROSE_WORD =
  /(?:^| )(?!(?:at|on|in|of|for|the|by|after|morning|evening|service|worship|sermon|am|pm)\b)\p{Ll}{2}/u;
const LIFE_EVENT =
  /\b(?:born|died|birth|death|married|baptised|baptized|memory)\b|^[bd]\. |^sun(?:rise|set)\W*$/i;
const SENTENCE = /^(?:\S+ ){5,}\S+[.!?]["”’]?$/;
const MAY_BE_TITLE = [
  'location',
  'church',
  'occasion',
  'themes',
  'person',
  'other',
];
// Only these can be told from whatever follows a label that was left blank.
const MAY_GO_BELOW = ['title', 'date', 'preached', 'text', 'reading', 'gospel'];
const AT_CHURCH =
  /\b(?:at|in|to) (?:the )?(\p{Lu}[^,;]*?)(?=,|;| on | by |\.?$)/gu;

const isLong = (line) => line.plain.length > LONGEST_SHORT_LINE;
const isCapitals = (text) => /\p{Lu}/u.test(text) && !/[\p{Ll}\d]/u.test(text);
const hasKind = (line, ...kinds) =>
  line.split.parts.some(({kind}) => kinds.includes(kind));
const isHeading = (line) => line.raw.startsWith('#');

// "Church: The Body of Christ" at the top is the title, unless a title follows it.
const isTitleWithColon = (line, next) =>
  MAY_BE_TITLE.includes(line.field) &&
  !next?.field &&
  !churchIn(line.value) &&
  (isHeading(line) || !next || isLong(next) || /[.\d]$/.test(next.plain));

/** Whether a label's value is of its kind, as that of "Scripture: The Word of Life" is not. */
function suits(field, value) {
  if (value.length > LONGEST_VALUE) {
    return false;
  }
  if (['text', 'reading', 'gospel'].includes(field)) {
    return /\d/.test(value) || !value.includes(' ') || value.length < 16;
  }
  if (['date', 'preached', 'posted'].includes(field)) {
    return Boolean(findDate(value.slice(0, LIMITS.title)));
  }
  return (
    ['title', 'summary', 'themes'].includes(field) || !SENTENCE.test(value)
  );
}

// The words of "Text: John 3:16 “For God so loved…”" are read out.
function quotesItsText({field, value}) {
  const [last] = field === 'text' ? findReferences(value).slice(-1) : [];
  return last && /\p{L}+\W+\p{L}+\W+\p{L}/u.test(value.slice(last.end));
}

/** Reads a labelled line, whose value may be the line below it. False if it is none. */
function readField(line, next, facts) {
  const {field} = line;
  const isPair =
    MAY_GO_BELOW.includes(field) &&
    !line.value &&
    next?.hasWords &&
    !next.field &&
    !isLong(next) &&
    !(field === 'title' && isDateAlone(next.plain));
  const value = isPair ? next.plain : line.value;
  if (!value || !suits(field, value)) {
    return !line.value;
  }
  const written = (isPair ? `${line.plain} ${value}` : line.plain).replace(
    /\s+/g,
    ' ',
  );
  addField(facts, {field, values: [value], written});
  line.isField = true;
  line.isTaken = !quotesItsText({field, value});
  if (!line.isTaken) {
    facts.removed.pop();
  } else if (isPair) {
    next.isTaken = true;
  }
  return true;
}

function isDateAlone(text) {
  const found = findDate(text);
  return Boolean(found) && isOnlyDate(text, found);
}

// "Views: 263" is a field by the company that it keeps; "Question: why?" is preached.
function isUnknownField(line, previous, below) {
  const endOfLabels = below.findIndex(({label}) => !label);
  const company = endOfLabels < 0 ? below : below.slice(0, endOfLabels);
  return (
    Boolean(line.value) &&
    !isHeading(line) &&
    line.plain.includes(`${line.label}:`) &&
    line.value.length <= LONGEST_SHORT_LINE &&
    !/[.!?]["”’]?$/.test(line.value) &&
    kindOf(line.label) !== 'section' &&
    ((previous?.isField && line.followsClosely) ||
      company.some(({field}) => field))
  );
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
  const runsOn = next?.followsClosely && next.hasWords && !next.label;
  if (isPasted) {
    return isLong(line) && (endsClause || runsOn);
  }
  const isSentence = endsClause || (isLong(line) && /[?!]["”]?$/.test(plain));
  return (
    PROSE_WORD.test(plain) &&
    (isSentence || (runsOn && (isLong(line) || /^\p{Ll}/u.test(next.plain))))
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
    line.isProse || (PROSE_WORD.test(rest) && !line.split.title);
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

/** `above` is the unlabelled lines that were read before this one. */
function titleSourceOf(line, above, {hasTitle, styledTitle, author, isPasted}) {
  if (isPasted) {
    return hasTitle || isDateAlone(line.text) ? 'filler' : 'firstLine';
  }
  if (line.dateSource === 'preached') {
    return 'filler';
  }
  if (line.isProse) {
    return 'prose';
  }
  if (line.plain === styledTitle) {
    return 'style';
  }
  const isListed =
    line.isSpoken && /^(?:[-*•>]|\d+[.)]|[IVX]+\.) /.test(line.raw);
  const isUnderHeading = above.some(
    (one) => /^[#%]/.test(one.raw) && !hasKind(one, 'church'),
  );
  const isInSection = above.some(
    (one) => one.source === 'subheading' || one.plain.endsWith(':'),
  );
  const isLowHeading =
    line.raw.startsWith('##') && (hasTitle || isUnderHeading);
  if (isListed || isLowHeading || isInSection) {
    return 'subheading';
  }
  if (line.text === author || mayBeName(line.text)) {
    return 'name';
  }
  if (hasTitle || above.some(({isSpoken}) => isSpoken)) {
    return 'laterLine';
  }
  return isHeading(line) ? 'heading' : 'firstLine';
}

// A long title in capitals that a typewriter's margin broke in two.
function joinWrapped(line, below) {
  const last = line.wrapped[line.wrapped.length - 1] ?? line;
  const next = below[line.wrapped.length];
  if (
    next?.followsClosely &&
    isLong(last) &&
    isCapitals(last.plain) &&
    isCapitals(next.plain)
  ) {
    line.wrapped.push(next);
    next.hasWords = false;
    joinWrapped(line, below);
  }
}

function describe(line, previous, below, isPasted) {
  line.wrapped = [];
  joinWrapped(line, below);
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

function addClues(line, facts) {
  const {found, split, dateSource, text} = line;
  const isTitle = ['style', 'heading', 'firstLine'].includes(line.source);
  const source = isTitle && split.title ? 'title' : 'line';
  if (dateSource === 'preached') {
    addDate(facts, dateSource, found);
    facts.namedChurch ??= [...text.matchAll(AT_CHURCH)]
      .map(([, place]) => place)
      .find(churchIn);
  } else if (dateSource && hasKind(line, 'date')) {
    addDate(facts, dateSource === 'line' ? source : dateSource, found);
  }
  if (!line.isProse && (source === 'title' || !line.isSpoken)) {
    addParts(facts, split, source, null);
  }
  line.title = addTitle(facts, line.source, text, split).value;
}

/** Reads the clues at the top of `text` into `facts`, and returns the lines that held them. */
export function readHeadingLines(text, facts, {isMarked, ...document}) {
  const lines = firstLines(text, isMarked);
  const {isPasted, titles} = facts;
  // Under a title in front matter, only a lone main heading could be another.
  const isLoneHeading =
    lines[0]?.raw.startsWith('# ') && !text.includes('\n# ', lines[0].end);
  const known = isLoneHeading && !isPasted ? titles.length : 0;
  const above = [];
  for (const [index, line] of lines.entries()) {
    const below = lines.slice(index + 1);
    const hasTitle = titles
      .slice(above.length ? 0 : known)
      .some(({source}) => /label|style|^heading|Line/.test(source));
    const isField = line.field
      ? index > 0 || titles.length > 0 || !isTitleWithColon(line, below[0])
      : (hasTitle || /^[-*•] /.test(line.raw)) &&
        isUnknownField(line, lines[index - 1], below);
    if (
      !line.hasWords ||
      line.isTaken ||
      (isField && readField(line, below[0], facts))
    ) {
      continue;
    }
    describe(line, lines[index - 1], below, isPasted);
    line.source = titleSourceOf(line, above, {...document, hasTitle, isPasted});
    addClues(line, facts);
    above.push(line);
    const spoken = above.filter(({isSpoken}) => isSpoken).length;
    const hasProseBegun =
      line.dateSource !== 'preached' &&
      isLong(line) &&
      (spoken > 1 || (line.isProse && !isPasted));
    if (hasProseBegun || spoken >= MOST_LINES_OF_WORDS) {
      break;
    }
  }
  return lines;
}

function isOnlyHeading(line, {title, date}) {
  if (line.title && titleKey(line.title) === titleKey(title)) {
    return !line.isProse && !hasKind(line, 'greeting');
  }
  if (line.dateSource === 'preached') {
    return !/[.!?] \p{Lu}\p{Ll}+ \p{Ll}/u.test(line.plain);
  }
  if (hasKind(line, 'date')) {
    // A date in words that was not chosen may open a story.
    const {found} = line;
    const isOurs = found.date === date || !/\p{L}/u.test(found.written);
    const mayBeSaid = line.isSpoken || ENDS_SENTENCE.test(line.plain);
    return line.dateSource === 'line' && isOurs && !mayBeSaid;
  }
  return !line.isSpoken && !hasKind(line, 'passage');
}

/** Marks the lines that are no part of the sermon, now that its title and date are `chosen`. */
export function takeHeadingLines(lines, facts, chosen) {
  for (const [index, line] of lines.entries()) {
    // "## Details" goes with the fields beneath it.
    const below = lines.slice(index + 1).find(({isField}) => !isField);
    const headsFields =
      isHeading(line) && lines[index + 1]?.isField && below && isHeading(below);
    if (line.split && (headsFields || isOnlyHeading(line, chosen))) {
      [line, ...line.wrapped].forEach((one) => (one.isTaken = true));
      facts.removed.push({written: line.text, parts: line.split.parts});
    }
  }
}
