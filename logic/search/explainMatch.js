import {referenceSpan, spansOverlap} from '../scripture/reference.js';
import {findInField} from './findWords.js';
import {highlight, snippet} from './highlight.js';
import {fieldForm} from './searchForms.js';
import {RANK, shortFields} from './shortFields.js';

const overlaps = ({spans}, span) =>
  spans.some((each) => spansOverlap(each, span));

/**
 * Why a sermon matched, as far as its short fields tell: `title` and `passage`
 * highlighted (or null), `reasons` as `[{field, parts}]` for other fields, and
 * `textTerms`, which can only have matched its long text.
 */
export function explainMatch(sermon, terms) {
  const fields = shortFields(sermon)
    .sort((one, other) => one.rank - other.rank)
    .map((field) => ({...field, form: fieldForm(field.text)}));
  const match = {title: null, passage: null, reasons: [], textTerms: []};
  const explained = new Set();

  for (const term of terms) {
    const span = term.reference && referenceSpan(term.reference);
    const hasNeedle = ({form}) => term.needle && form.includes(term.needle);
    const matching = fields.filter(
      (field) => hasNeedle(field) || (span && overlaps(field, span)),
    );
    if (!matching.length) {
      match.textTerms.push(term);
    }
    const headings = matching.filter(({rank}) => rank === RANK.heading);
    for (const field of headings.length ? headings : matching.slice(0, 1)) {
      if (explained.has(field)) {
        continue;
      }
      explained.add(field);
      const whole = [{text: field.text, isMatch: true}];
      if (field.rank === RANK.heading) {
        match[field.name] = hasNeedle(field)
          ? highlight(field.text, terms, findInField)
          : whole;
      } else {
        const parts = snippet(field.text, term, {terms, find: findInField});
        match.reasons.push({field: field.name, parts: parts ?? whole});
      }
    }
  }
  return match;
}
