import {
  formatDate,
  formatEngagementDate,
  localDateAndTime,
  startAt,
} from '../engagements/localTime.js';
import {splitSections} from '../manuscript/sections.js';
import {referencesOverlap} from '../scripture/index.js';
import {isHeading, referencesIn, shortFields} from './describeSermon.js';
import {
  fieldPattern,
  findMatches,
  highlight,
  snippet,
  textPattern,
} from './highlight.js';
import {fieldForm} from './searchForms.js';

// In the order that a sermon's page shows them.
const LONG_FIELDS = ['outline', 'notes', 'manuscript'];

const whole = (text) => [{text, isMatch: true}];

const cites = (field, {references}) =>
  references.some((sought) =>
    referencesIn(field).some((cited) => referencesOverlap(cited, sought)),
  );

const hasNeedle = ({text}, {needles}) =>
  needles.some((needle) => fieldForm(text).includes(needle));

/** The sermon's day within a term's dates, as a field. */
function dateField({engagements, created_at}, {from, to}, isPreached) {
  const isWithin = (date) => from <= date && date <= to;
  const engagement = engagements.find((each) =>
    isWithin(localDateAndTime(each).date),
  );
  if (engagement) {
    return {name: 'date', text: formatEngagementDate(engagement)};
  }
  return (
    !isPreached &&
    isWithin(localDateAndTime(startAt(created_at)).date) && {
      name: 'created',
      text: formatDate(created_at),
    }
  );
}

/** The fields that show a term best: the title and main passage, or else one other. */
function fieldsShowing(term, fields) {
  const shows = (field) => hasNeedle(field, term) || cites(field, term);
  const headings = fields.filter(isHeading).filter(shows);
  return headings.length ? headings : [fields.find(shows)].filter(Boolean);
}

/**
 * Why a sermon matched: `title` and `passage` highlighted (or null), `reasons` as
 * `[{field, parts}]` for other short fields, the terms found only `inText`, and
 * those that it `mentions` by a reference other than its main passage.
 */
export function explainMatch(sermon, terms, isPreached) {
  const match = {
    title: null,
    passage: null,
    reasons: [],
    inText: [],
    mentions: [],
  };
  const fields = shortFields(sermon);
  const pattern = fieldPattern(terms);
  const explained = new Set();
  for (const term of terms) {
    const date = term.dates && dateField(sermon, term.dates, isPreached);
    const showing = date ? [date] : fieldsShowing(term, fields);
    if (!showing.length && term.phrases.length) {
      match.inText.push(term);
    } else if (showing[0]?.name === 'reference') {
      match.mentions.push(term);
    }
    for (const field of showing) {
      const {name, text} = field;
      if (explained.has(name + text)) {
        continue;
      }
      explained.add(name + text);
      const isQuoted = !date && hasNeedle(field, term);
      if (isHeading(field)) {
        match[name] = isQuoted ? highlight(text, pattern) : whole(text);
      } else {
        const parts = isQuoted && snippet(text, fieldPattern([term]), pattern);
        match.reasons.push({field: name, parts: parts || whole(text)});
      }
    }
  }
  return match;
}

/** The `{field, parts}` of the first long text that has `term`, or null. */
export function explainText(texts, term, terms) {
  const [sought, shown] = [[term], terms].map(textPattern);
  for (const field of LONG_FIELDS) {
    // Folding stops at the section that has it. A phrase may also run from one to the next.
    const sections = splitSections(texts[field]).map(({text}) => text);
    for (const text of [...sections, texts[field]]) {
      const parts = snippet(text, sought, shown);
      if (parts) {
        return {field, parts};
      }
    }
  }
  return null;
}

// A section at a time, since placing a match costs the length of the text that it is in.
const matchesIn = (texts, pattern) =>
  LONG_FIELDS.flatMap((field) =>
    splitSections(texts[field]).flatMap((section) =>
      findMatches(section.text, pattern).map(({start}) => ({
        field,
        start: section.start + start,
      })),
    ),
  );

/**
 * The `matches` to step through in a sermon's long texts, the `pattern` that marks them,
 * and the index of the `first` to show. A term far commoner than the rest, such as the
 * "of" in "son of man", is left out.
 */
export function findInSermon(texts, terms) {
  const found = terms
    .map((term) => ({term, matches: matchesIn(texts, textPattern([term]))}))
    .filter(({matches}) => matches.length);
  const fewest = Math.min(...found.map(({matches}) => matches.length));
  const kept = found.filter(
    ({matches}, index) => !index || matches.length <= 5 * fewest + 5,
  );
  const pattern = textPattern(kept.map(({term}) => term));
  const matches = matchesIn(texts, pattern);
  const {field, start} = found[0]?.matches[0] ?? {};
  const first = matches.findIndex(
    (match) => match.field === field && match.start >= start,
  );
  return {pattern, matches, first: Math.max(0, first)};
}
