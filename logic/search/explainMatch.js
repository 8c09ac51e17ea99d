import {referencesOverlap} from '../scripture/index.js';
import {findInField} from './findWords.js';
import {highlight, snippet} from './highlight.js';
import {fieldForm} from './searchForms.js';
import {RANK, referencesIn} from './shortFields.js';

const cites = (field, {references}) =>
  references.some((sought) =>
    referencesIn(field).some((cited) => referencesOverlap(cited, sought)),
  );

const hasNeedle = ({text}, {needle}) =>
  needle && fieldForm(text).includes(needle);

/** The fields that show a term best: the title and main passage, or else one other. */
function fieldsShowing(term, fields) {
  const having = (rank) => (field) =>
    field.rank === rank && (hasNeedle(field, term) || cites(field, term));
  const headings = fields.filter(having(RANK.heading));
  return headings.length
    ? headings
    : [fields.find(having(RANK.field))].filter(Boolean);
}

/**
 * Why a sermon matched, as far as these short fields of it tell. `match` has `title`
 * and `passage` highlighted (or null), and `reasons` as `[{field, parts}]` for other
 * fields. `textTerms` can only have matched its long text.
 */
export function explainMatch(fields, terms) {
  const match = {title: null, passage: null, reasons: []};
  const textTerms = [];
  const explained = new Set();

  for (const term of terms) {
    const showing = fieldsShowing(term, fields);
    if (!showing.length) {
      textTerms.push(term);
    }
    for (const field of showing) {
      if (explained.has(field)) {
        continue;
      }
      explained.add(field);
      const whole = [{text: field.text, isMatch: true}];
      if (field.rank === RANK.heading) {
        match[field.name] = hasNeedle(field, term)
          ? highlight(field.text, terms, findInField)
          : whole;
      } else {
        const parts = snippet(field.text, term, {terms, find: findInField});
        match.reasons.push({field: field.name, parts: parts ?? whole});
      }
    }
  }
  return {match, textTerms};
}
