import {
  formatDate,
  formatEngagementDate,
  localDateAndTime,
  startAt,
} from '../engagements/localTime.js';
import {referencesOverlap} from '../scripture/index.js';
import {isHeading, referencesIn, shortFields} from './describeSermon.js';
import {fieldPattern, highlight, snippet, textPattern} from './highlight.js';
import {fieldForm} from './searchForms.js';

export const LONG_FIELDS = ['manuscript', 'outline', 'notes'];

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
 * `[{field, parts}]` for other short fields, and the terms found only `inText`.
 */
export function explainMatch(sermon, terms, isPreached) {
  const match = {title: null, passage: null, reasons: [], inText: []};
  const fields = shortFields(sermon);
  const pattern = fieldPattern(terms);
  const explained = new Set();
  for (const term of terms) {
    const date = term.dates && dateField(sermon, term.dates, isPreached);
    const showing = date ? [date] : fieldsShowing(term, fields);
    if (!showing.length && term.phrases.length) {
      match.inText.push(term);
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
    const parts = snippet(texts[field], sought, shown);
    if (parts) {
      return {field, parts};
    }
  }
  return null;
}
