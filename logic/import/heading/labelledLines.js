import {LIMITS} from '../../contract/limits.js';
import {findReferences} from '../../scripture/index.js';
import {findDate} from '../dates.js';
import {
  isDateAlone,
  isHeading,
  isLong,
  LONGEST_SHORT_LINE,
} from './describeLine.js';
import {addField, LONGEST_VALUE} from './facts.js';
import {churchIn, kindOf} from './partKinds.js';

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
const MAY_GO_BELOW = ['title', 'date', 'preached', 'text', 'reading'];
// "Church: The Body of Christ" at the top is the title, unless a title follows it.
export const isTitleWithColon = (line, next) =>
  MAY_BE_TITLE.includes(line.field) &&
  !next?.field &&
  !churchIn(line.value) &&
  (isHeading(line) || !next || isLong(next) || /[.\d]$/.test(next.plain));

/** Whether a label's value is of its kind, as that of "Scripture: The Word of Life" is not. */
function suits(field, value) {
  if (value.length > LONGEST_VALUE) {
    return false;
  }
  if (['text', 'reading'].includes(field)) {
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
  return (
    last &&
    /\p{L}+\W+\p{L}+\W+\p{L}/u.test(value.slice(last.end).replace(/\(.*\)/, ''))
  );
}

/** Reads a labelled line, whose value may be the line below it. False if it is none. */
export function readField(line, next, facts) {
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

// "Views: 263" is a field by the company that it keeps; "Question: why?" is preached.
export function isUnknownField(line, previous, below) {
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
