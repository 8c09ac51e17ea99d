import {countCharacters} from '../contract/limits.js';
import {referenceSpan} from '../scripture/index.js';
import {hasBegunBy, shownStatus} from '../sermons/status.js';
import {churchFacet, facet} from './facets.js';
import {fieldForm} from './searchForms.js';
import {RANK, referencesIn, shortFields} from './shortFields.js';

const FILTERED_FIELDS = new Set(['theme', 'series', 'occasion', 'location']);

const joinDistinct = (texts, separator) => [...new Set(texts)].join(separator);

/** What the index keeps about a sermon's short fields. `now` is an ISO time. */
export function describeSermon(sermon, now) {
  const fields = shortFields(sermon);
  const past = sermon.engagements.filter((each) => hasBegunBy(now, each));
  const wordsOf = (wanted) =>
    joinDistinct(
      fields
        .filter(({rank}) => rank === wanted)
        .map(({text}) => fieldForm(text)),
      '\n',
    );
  const heading = wordsOf(RANK.heading);
  const facets = [
    facet('status', shownStatus(sermon.status, past.length)),
    ...past.map(churchFacet),
    ...fields
      .filter(({name}) => FILTERED_FIELDS.has(name))
      .map(({name, text}) => facet(name, text)),
  ];
  return {
    // The heading comes first, so where a word is found tells its rank.
    words: `${heading}\n${wordsOf(RANK.field)}`,
    headingLength: countCharacters(heading),
    facets: joinDistinct(facets, ''),
    spans: fields.flatMap(({rank, text, linked}) =>
      referencesIn({text, linked})
        .map(referenceSpan)
        .filter(Boolean)
        .map(({first, last}) => ({
          first,
          last,
          rank,
          isLinked: Boolean(linked),
        })),
    ),
  };
}
