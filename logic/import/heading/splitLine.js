import {findReadings} from '../../scripture/index.js';
import {findDate} from '../dates.js';
import {kindOf, saysWhen} from './partKinds.js';

const PIECE = /(?:(?! [-–—~]+ )[^\t|·•])+/g;
const AFTER_COMMA = /,(?= (\p{Lu}[^|]*))/gu;
const LOOSE_START = /^[\s\-–—~:,;.)\]/]+/;
const LOOSE_END = /[\s\-–—~:,;([/]+$/;
const LEADS_ON =
  /(?:^|[\s(])(?:of|in|on|at|from|to|for|and|with|the|an?|about|out|beyond|through|since|after|(?!morn|even|thanksgiv)[a-z]+ing) $/i;
const LONG_TITLE = /(?:\S+ ){4}$/;
const OPENS_LONG_TITLE = /^ \p{Lu}[^\s:]*(?: [^\s:]+){4}/u;
const OWN_LABEL = /^(?:sermon|homily|title)(?::| [-–]) /i;
const GOES_ON = /^(?:,? \p{Ll}|['’]s)/u;
// A typed page often has the day beside its title: "KEEPING IN TOUCH   Ash Wed."
const CAPITALS_FIRST =
  /^((?:[\p{Lu}'’,]+ ){2,}[\p{Lu}'’]{2,}[?!]?) \p{Lu}\p{Ll}.*/u;
const QUOTED = /^["“]([^"“”]+)["”]$/;

// "Beyond Psalm 23" and "Remembering 6 June 1944" are titles, whole.
function standsApart({start, end, reference}, text, isFileName) {
  const [before, after] = [text.slice(0, start), text.slice(end)];
  const touching = [/\p{L} $/u.test(before), /^ \p{L}/u.test(after)];
  // A bare chapter is often part of a short title, but is tacked on to a long one.
  const isChapter =
    reference &&
    !reference.verse_start &&
    !(after
      ? !before && OPENS_LONG_TITLE.test(after)
      : LONG_TITLE.test(before));
  if (
    before.endsWith(' (') ||
    (!/\p{L}/u.test(after) && kindOf(before.trim()) === 'filler')
  ) {
    return true;
  }
  return (
    !(reference && isFileName ? /\b(?:of|in|on) $/i : LEADS_ON).test(before) &&
    (isFileName ||
      (!GOES_ON.test(after) &&
        !(isChapter ? touching.some(Boolean) : touching.every(Boolean))))
  );
}

const blankOut = (text, {start, end}) =>
  text.slice(0, start) + '|'.repeat(end - start) + text.slice(end);

function datesAndPassages(text, found, isFileName) {
  const date = found && {
    kind: 'date',
    found,
    start: found.index,
    end: found.index + found.written.length,
  };
  const undated = date ? blankOut(text, date) : text;
  const passages = (/\d/.test(undated) ? findReadings(undated) : []).map(
    (reference) => ({
      kind: 'passage',
      reference,
      start: reference.start,
      end: reference.end,
      isApart: standsApart({...reference, reference}, undated, isFileName),
    }),
  );
  if (!date) {
    return passages;
  }
  const isApart =
    isFileName || standsApart(date, passages.reduce(blankOut, text));
  return [...passages, {...date, isApart}];
}

/**
 * Splits a line such as "Sermon - Bread - 9 March 2025 - Hill Chapel". `parts` are
 * `{kind, text}` in order; a 'date' has `found` and a 'passage' has `reference`.
 * `mentions` are the dates and passages that belong to the words around them.
 * `title` is the run of words that could be one, or ''.
 */
export function splitLine(text, {isFileName, found = findDate(text)} = {}) {
  const spans = datesAndPassages(text, found, isFileName);
  const apart = spans.filter(({isApart}) => isApart);
  const rest = apart
    .reduce(blankOut, text)
    .replace(AFTER_COMMA, (comma, tail) =>
      /church$|person/.test(kindOf(tail.trim())) ? '|' : comma,
    );
  const pieces = [...rest.matchAll(PIECE)].flatMap(({0: piece, index}) => {
    const from = index ? piece.replace(LOOSE_START, '') : piece;
    const isLast = index + piece.length === text.length;
    const words = (isLast ? from : from.replace(LOOSE_END, '')).trim();
    const start = index + piece.indexOf(words);
    const isWhen = words !== text && saysWhen(words);
    return /[\p{L}\p{N}\p{So}]/u.test(words)
      ? {
          kind: isWhen ? 'when' : kindOf(words),
          start,
          end: start + words.length,
        }
      : [];
  });
  const parts = [...apart, ...pieces]
    .sort((one, other) => one.start - other.start)
    .map((part) => ({...part, text: text.slice(part.start, part.end)}));
  return {
    parts,
    mentions: spans.filter(({isApart}) => !isApart),
    title: titleIn(text, parts),
  };
}

function titleIn(text, parts) {
  const words = parts.filter(({kind}) => kind === 'words');
  if (!words.length) {
    return '';
  }
  // Whatever follows a date, a passage or a tab says where, or who.
  const stop = parts.find(
    ({isApart, start}) => isApart && start > words[0].start,
  );
  const end = Math.min(
    stop?.start ?? Infinity,
    `${text}\t`.indexOf('\t', words[0].start),
  );
  const run = words.filter(({start}) => start < end);
  const quoted = words.find(
    (part) => !run.includes(part) && QUOTED.test(part.text),
  );
  const title =
    quoted?.text ?? text.slice(run[0].start, run[run.length - 1].end);
  return title
    .replace(OWN_LABEL, '')
    .replace(QUOTED, '$1')
    .replace(CAPITALS_FIRST, '$1')
    .replace(/\s+/g, ' ');
}
