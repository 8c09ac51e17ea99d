import {referencesOverlap} from '../scripture/index.js';
import {findInField} from './findWords.js';
import {highlight, snippet} from './highlight.js';
import {fieldForm} from './searchForms.js';
import {RANK, shortFields} from './shortFields.js';

const cites = ({references}, {reference}) =>
  reference && references.some((each) => referencesOverlap(each, reference));

/**
 * Why a sermon matched, as far as its short fields tell: `title` and `passage`
 * highlighted (or null), `reasons` as `[{field, parts}]` for other fields, and
 * `textTerms`, which can only have matched its long text.
 */
export function explainMatch(sermon, terms, rank) {
  const match = {title: null, passage: null, reasons: [], textTerms: []};
  if (rank === RANK.text && terms.length === 1) {
    return {...match, textTerms: terms};
  }
  const fields = shortFields(sermon)
    .sort((one, other) => one.rank - other.rank)
    .map((field) => ({...field, form: fieldForm(field.text)}));
  const explained = new Set();

  for (const term of terms) {
    const hasNeedle = ({form}) => term.needle && form.includes(term.needle);
    const matching = fields.filter(
      (field) => hasNeedle(field) || cites(field, term),
    );
    if (!matching.length) {
      match.textTerms.push(term);
    }
    const headings = matching.filter((field) => field.rank === RANK.heading);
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
