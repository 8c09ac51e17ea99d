import {explainMatch} from '../../../logic/search/explainMatch.js';
import {isCitation} from '../../../logic/search/parseQuery.js';
import {RANK, shortFields} from '../../../logic/search/shortFields.js';
import {mainPassage} from '../../../logic/sermons/mainPassage.js';
import {shownStatus} from '../../../logic/sermons/status.js';
import {readBriefs} from './readBriefs.js';
import {readTextSnippets} from './textSnippets.js';

// A sermon can have thousands of references, which few matches need.
const needsOtherReferences = ({rank, is_text_alone}) =>
  rank > RANK.heading && !is_text_alone;

const toRow = (sermon, {listed_at, times_preached}) => ({
  id: sermon.id,
  title: sermon.title,
  status: shownStatus(sermon.status, times_preached),
  passage: mainPassage(sermon.references)?.label ?? null,
  themes: sermon.themes,
  series: sermon.series,
  occasion: sermon.occasion,
  created_at: sermon.created_at,
  timesPreached: times_preached,
  lastPreached:
    (times_preached > 0 &&
      sermon.engagements.find(({starts_at}) => starts_at === listed_at)) ||
    null,
  match: null,
});

/**
 * `{entry, row}` for the entries of selectPage, each row saying why it matched.
 * The text index cannot tell "John 3" from the end of "1 John 3", so an entry is
 * left out when its text turns out not to have the citation.
 */
export async function readRows(db, entries, terms) {
  const briefs = await readBriefs(
    db,
    entries.map(({number}) => number),
    {onlyMainPassage: !entries.some(needsOtherReferences)},
  );
  const found = new Map();
  const soughtInText = new Map();
  for (const entry of entries.filter(({number}) => briefs.has(number))) {
    const sermon = briefs.get(entry.number);
    const row = toRow(sermon, entry);
    if (terms.length) {
      const {match, textTerms} = explainMatch(
        entry.is_text_alone ? [] : shortFields(sermon),
        terms,
      );
      row.match = match;
      if (textTerms.length) {
        soughtInText.set(
          entry.number,
          textTerms.find(isCitation) ?? textTerms[0],
        );
      }
    }
    found.set(entry.number, {entry, row});
  }
  const snippets = await readTextSnippets(db, soughtInText, terms);
  for (const [number, term] of soughtInText) {
    if (snippets.has(number)) {
      found.get(number).row.match.reasons.push(snippets.get(number));
    } else if (isCitation(term)) {
      found.delete(number);
    }
  }
  return [...found.values()];
}
