import {ABBREVIATION, DOUBTFUL, MISSPELLING, NAME} from './bookNames.js';
import {DIGITS, NUMBER_WORD, ROMAN, SPOKEN} from './numbers.js';
import {
  ahead,
  anyOf,
  behind,
  isCapital,
  lookBack,
  matchAt,
  skip,
  SPACE,
  WORD_END,
  wordSet,
} from './patterns.js';

const UNITS = anyOf(`times years? yrs? months? weeks? days? nights hours? hrs?
  minutes? mins? seconds decades centuries summers winters sundays dollars?
  cents? bucks pounds? euros? quid percent per\\scent hundred thousand million
  billion dozen miles? feet foot inches yards met(?:er|re)s km kg lbs? degrees
  people persons men women children kids things verses chapters words
  o['’]clock`);
const MONTHS = anyOf(`jan(?:uary)? feb(?:ruary)? march april june july
  aug(?:ust)? sept?(?:ember)? oct(?:ober)? nov(?:ember)? dec(?:ember)?`);
const ADJECTIVE = anyOf(`more other whole full long short good great big little
  small hard simple quick new different separate straight extra`);
const ALTERNATIVE = `(?:\\s(?:or|to)\\s(?:\\d{1,3}|${NUMBER_WORD})|-\\d{1,3}|\\sand\\sa\\shalf)?`;

const UNIT_AHEAD = ahead(
  `${ALTERNATIVE}-? (?:${ADJECTIVE}\\s)?(?:${UNITS}|${MONTHS})${WORD_END}`,
);
const TIME_OF_DAY_AHEAD = ahead(
  `(?:${SPACE}[-–]${SPACE}\\d\\d?(?:[:.]\\d\\d)?)?${SPACE}(?:[ap]\\.m\\b|pm\\b|am\\b(?!\\sI\\b|\\.?\\s\\d)|o['’]clock)`,
);
const WHEN_AHEAD = ahead(
  `\\s${anyOf('sharp service tonight tomorrow today noon on\\s\\w{3,6}day \\w{3,6}day (?:this|that|in\\sthe)\\s(?:morning|afternoon|evening)')}${WORD_END}`,
);
const NEXT_WORD = ahead(` (?:${ADJECTIVE}\\s)?([a-z]{1,20})`, '');
const PAUSE_AHEAD = /[^\S\n]{0,3}(?:[^\w\s]|\n|$|_)/y;

// Words ending in "s" that follow a passage as its verb, or are no noun at all.
const NOT_PLURAL = wordSet(`is was has does as us this his its thus yes always
  perhaps sometimes says tells reads speaks teaches shows gives opens closes
  begins starts ends comes goes puts makes takes asks answers calls reminds
  describes records reports declares states explains warns promises offers
  contains holds brings sets lists paints presents reveals talks deals follows
  continues picks finds sees adds uses helps invites urges commands echoes
  moves turns leads points stands sits lays belongs becomes remains seems feels
  sounds looks means matters introduces provides concludes recounts celebrates
  captures pictures portrays proclaims announces assures encourages challenges
  insists suggests affirms confirms quotes mentions names traces sums gets
  keeps lets runs sings marks draws carries covers focuses defines illustrates`);

const CUE_BEHIND = behind(
  `${anyOf('in into from of at to see read reads reading cf\\.? compare through on text:? study studying preach(?:ed|ing)? open quot(?:es?|ed|ing) like')}\\s `,
);
const PERSON_BEHIND = behind(
  `${anyOf(`g[ai]ves? given giving t(?:old|ells?) ask(?:s|ed)? sen[dt]s? (?:tele)?phoned called rang
    texted emailed paid pays? owe[ds]? len[dt] bought brought handed offered met beat
    pastor uncle aunt brother sister cousin son daughter grandson granddaughter
    nephew niece friend baby little young old king pope mr\\.? mrs\\.? dr\\.?`)}\\s `,
);

/** "3 times", "2 or 3 years", "7:30 pm": the number that ends at `end` measures something. */
export const isMeasure = (text, end) =>
  Boolean(skip(UNIT_AHEAD, text, end) || isTimeOfDay(text, end));

export const isTimeOfDay = (text, end) =>
  Boolean(skip(TIME_OF_DAY_AHEAD, text, end));

/** "12 baskets", "5 of the bridesmaids": the number that ends at `end` may count something. */
export function mayCount(text, end) {
  const word = matchAt(NEXT_WORD, text, end)?.[1];
  return (
    word === 'of' ||
    (word !== undefined && /[^su]s$/.test(word) && !NOT_PLURAL.has(word)) ||
    isMeasure(text, end)
  );
}

/** Whether punctuation, or the end of the line, comes next. */
export const pausesAt = (text, end) =>
  end === text.length || Boolean(skip(PAUSE_AHEAD, text, end));

export const looksLikeClock = ({chapter, verse}) =>
  chapter <= 12 && verse >= 10 && verse < 60 && verse % 5 === 0;

export const isAppointment = (text, point) =>
  isTimeOfDay(text, point.end) ||
  (looksLikeClock(point) && Boolean(skip(WHEN_AHEAD, text, point.end)));

const follows = (pattern, text, {start}) =>
  Boolean(lookBack(pattern, text, start, 0, 20));

function believesVerse(text, name, point) {
  const {kind, isEveryday, isPerson} = name.meaning;
  const isMarkedShort = text[name.end] === '.';
  if (kind === DOUBTFUL) {
    return (
      name.isCapitalised &&
      point.hasSign &&
      (isMarkedShort || !looksLikeClock(point) || !mayBeSentence(text, point))
    );
  }
  if (isEveryday && !name.isCapitalised && looksLikeClock(point)) {
    return pausesAt(text, point.end) || follows(CUE_BEHIND, text, name);
  }
  if (isPerson && follows(PERSON_BEHIND, text, name)) {
    return point.hasSign && !isAppointment(text, point);
  }
  return point.hasSign || kind !== MISSPELLING;
}

const mayBeSentence = (text, point) =>
  !/[-–),;\]]/.test(text[point.end] ?? ')');

function believesRomanChapter(text, name, point) {
  const isUpperCase = isCapital(text.charCodeAt(point.start));
  const isOneLetter = point.end - point.start === 1;
  if (!name.isCapitalised || name.meaning.kind === DOUBTFUL) {
    return false;
  }
  // "James II", "Mark I think", "John C. Smith"
  if (isUpperCase) {
    return (
      !isOneLetter &&
      (!name.meaning.isPerson || follows(CUE_BEHIND, text, name))
    );
  }
  return (
    !isOneLetter ||
    /^\.(?:\W|$)(?![A-Z])/.test(text.slice(point.end, point.end + 3))
  );
}

function believesChapter(text, name, point) {
  const {kind, isEveryday, isPerson, numbered} = name.meaning;
  const isNumbered = numbered.includes(name.book);
  const gap = text.slice(name.end, point.start);
  if (
    isMeasure(text, point.end) ||
    /[,:]/.test(gap) ||
    (kind === NAME && /\.\s/.test(gap))
  ) {
    return false;
  }
  if (point.style === ROMAN) {
    return believesRomanChapter(text, name, point);
  }
  if (kind === DOUBTFUL) {
    return (
      name.isCapitalised && /^Is\. $/.test(text.slice(name.start, point.start))
    );
  }
  const isCued = follows(CUE_BEHIND, text, name);
  if (point.style === SPOKEN) {
    const isPronoun = point.value === 1 && !pausesAt(text, point.end);
    const isPlain = name.book.code === 'PSA' || isNumbered;
    return (
      kind !== ABBREVIATION &&
      !mayCount(text, point.end) &&
      (isPlain || (!isPronoun && (isCued || (!isPerson && !isEveryday))))
    );
  }
  if (isNumbered) {
    return true;
  }
  if (isEveryday && !name.isCapitalised) {
    return isCued && kind === NAME && !mayCount(text, point.end);
  }
  if (gap === '' && kind === ABBREVIATION && !isCued) {
    return false;
  }
  return (
    !isPerson ||
    (isCued &&
      !/^to/i.test(lookBack(CUE_BEHIND, text, name.start, 0, 20)[1])) ||
    !(follows(PERSON_BEHIND, text, name) || mayCount(text, point.end))
  );
}

/** Whether, in running prose, the book `name` and the first `point` after it cite scripture. */
export function isCitation(text, name, point) {
  if (point.isMarked || text.startsWith('[[', name.start - 2)) {
    return (
      name.meaning.kind !== DOUBTFUL ||
      (name.isCapitalised && text[name.end] !== ' ')
    );
  }
  if (point.isBare) {
    return believesChapter(text, name, point);
  }
  return (
    !(point.style === DIGITS && isTimeOfDay(text, point.end)) &&
    believesVerse(text, name, point)
  );
}
