// What the words around a number say about it.
import {anyWordFor, ENGLISH, OTHER_LANGUAGES} from './languages/index.js';
import {NUMBER_WORDS} from './numbers.js';
import {
  ahead,
  anyOf,
  matchAt,
  skip,
  SPACE,
  WORD_END,
  wordSet,
} from './patterns.js';

export const MONTH = anyOf(`jan(?:uary)? feb(?:ruary)? march april june july
  aug(?:ust)? sept?(?:ember)? oct(?:ober)? nov(?:ember)? dec(?:ember)?`);
const UNIT = `(?:${anyWordFor('units')}|${MONTH})`;
const ADJECTIVE = `(?:${anyOf(`more other whole full long short good great big
  little small hard simple quick new different separate straight extra`)}\\s)?`;
const ALTERNATIVE = `(?:\\s(?:or|to)\\s(?:\\d{1,3}|${NUMBER_WORDS.join('|')})|-\\d{1,3}|\\sand\\sa\\shalf)?`;
const TIME_OF_DAY = `(?:${SPACE}[-–]${SPACE}\\d\\d?(?:[:.]\\d\\d)?)?${SPACE}(?:[ap]\\.m\\b|pm\\b|am\\b(?!\\sI\\b|\\.?\\s\\d{1,3}:)|o['’]clock)`;
const DAY = '\\w{3,6}day';

const TIME_OF_DAY_AHEAD = ahead(TIME_OF_DAY);
const MEASURE_AHEAD = ahead(
  `${ALTERNATIVE}-?${SPACE}${ADJECTIVE}${UNIT}${WORD_END}|${TIME_OF_DAY}`,
);
const WHEN_AHEAD = ahead(
  `\\s${anyOf(`sharp service tonight tomorrow today (?:on\\s)?${DAY} (?:this|that|in\\sthe)\\s(?:morning|afternoon|evening)`)}${WORD_END}`,
);
const NEXT_WORD = ahead(`(?=\\s) ${ADJECTIVE}([a-z]{1,20})`, '');
const PAUSE_AHEAD = /[^\S\n]{0,3}(?:[^\w\s]|[\n_]|$)/y;
const OUTLINE_NUMBER = /\d{1,2}[.)][^\S\n]{1,3}[^\s\d]/y;
const CAPITAL_AHEAD = /[^\S\n]{1,3}["“‘']?[A-Z]/y;

// A capital in mid-sentence, unless it says when or what is read: "Last Sunday Mark 2".
const NOT_A_MAKE =
  anyOf(`[A-Z][a-z]{2,5}day January February March April May June
  July August September October November December Advent Christmas Epiphany Lent
  Easter Pentecost Morning Evening Gospel Bible Testament Scripture St Saint`);
const MAKE_BEHIND = new RegExp(
  `(?<=[A-Za-z] (?!${NOT_A_MAKE} )[A-Z][a-z]{1,15}(?: \\d{1,3}[A-Z])? )`,
  'y',
);
const PROSE_AHEAD = /[.,]? [a-z]|\. [A-Z]/y;

const COUNTED = wordSet('of people men women children things verses words');
// Words ending in "s" that follow a passage as its verb, or are no noun at all.
const NOT_PLURAL = wordSet(`is was has does as this his its yes always perhaps
  sometimes says tells reads speaks teaches shows gives opens closes begins
  starts ends comes goes puts makes takes asks answers calls reminds describes
  records reports declares states explains warns promises offers contains holds
  brings sets lists paints presents reveals talks deals follows continues picks
  finds sees adds uses helps invites urges commands echoes moves turns leads
  points stands sits lays belongs becomes remains seems feels sounds looks means
  matters introduces provides concludes recounts celebrates captures pictures
  portrays proclaims announces assures encourages challenges insists suggests
  affirms confirms quotes mentions names traces sums gets keeps lets runs sings
  marks draws carries covers focuses defines illustrates rocks hits agrees`);

// Words that follow a passage, and never a number that counts.
const AFTER_PASSAGE =
  wordSet(`and or we he she it they you the where when which that
  to in for but then there with`);

const [ENGLISH_WORD, OTHER_WORD] = [[ENGLISH], OTHER_LANGUAGES].map(
  (languages) =>
    new RegExp(`\\s${anyWordFor('smallWords', languages)}(?=\\s)`, 'gi'),
);
const NEARBY = 80;

/** Above 0 if the words around `at` are in another language, and below 0 if in English. */
export function foreignness(text, at) {
  const near = text.slice(Math.max(0, at - NEARBY), at + NEARBY);
  const count = (pattern) => near.match(pattern)?.length ?? 0;
  return count(OTHER_WORD) - count(ENGLISH_WORD);
}

export const isTimeOfDay = (text, end) =>
  skip(TIME_OF_DAY_AHEAD, text, end) > 0;

/** "3 times", "2 or 3 years", "7 pm": the number that ends at `end` measures something. */
export const isMeasure = (text, end) => skip(MEASURE_AHEAD, text, end) > 0;

/** "3 things", "5 of the bridesmaids" */
export const surelyCounts = (text, end) =>
  COUNTED.has(matchAt(NEXT_WORD, text, end)?.[1]) || isMeasure(text, end);

/** The same, or a word that looks like a plural follows: "12 baskets". */
export function mayCount(text, end) {
  const word = matchAt(NEXT_WORD, text, end)?.[1] ?? '';
  return (
    (/[^su]s$/.test(word) && !NOT_PLURAL.has(word)) || surelyCounts(text, end)
  );
}

/** Whether punctuation, or the end of the line, comes next. */
export const pausesAt = (text, end) => skip(PAUSE_AHEAD, text, end) > 0;

/** Whether the number that ends at `end` closes a phrase: "16," or "16 says", but not "16 came". */
export function endsPhrase(text, end) {
  const word = matchAt(NEXT_WORD, text, end)?.[1];
  return pausesAt(text, end) || AFTER_PASSAGE.has(word) || NOT_PLURAL.has(word);
}

/** Whether the number at `at` starts a list item, on a later line than `from`. */
export const isOutlineNumber = (text, from, at) =>
  skip(OUTLINE_NUMBER, text, at) > 0 && text.slice(from, at).includes('\n');

export const startsSentence = (text, end) => skip(CAPITAL_AHEAD, text, end) > 0;

/** "a Jaguar Mark 2": a sentence names a model from `start` to `end`. */
export const namesModel = (text, start, end) =>
  text.startsWith('Mark ', start) &&
  skip(MAKE_BEHIND, text, start) > 0 &&
  skip(PROSE_AHEAD, text, end) > 0;

export const looksLikeClock = ({chapter, verse}) =>
  chapter <= 12 && verse >= 10 && verse < 60 && verse % 5 === 0;

/** "10:30 am", "9:15 tomorrow" */
export const isAppointment = (text, point) =>
  isTimeOfDay(text, point.end) ||
  (looksLikeClock(point) && skip(WHEN_AHEAD, text, point.end) > 0);
