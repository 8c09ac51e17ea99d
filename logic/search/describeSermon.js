import {findReferences, referenceSpan} from '../scripture/index.js';
import {mainParts} from '../sermons/mainPassage.js';
import {hasBegunBy, shownStatus} from '../sermons/status.js';
import {facetKey} from './foldText.js';
import {fieldForm} from './searchForms.js';

const FILTERED_FIELDS = ['theme', 'series', 'occasion', 'location'];

/** The title and the main passage, whose matches come first. */
export const isHeading = ({name}) => name === 'title' || name === 'passage';

/**
 * Each short field that search covers, as `{name, text, linked}`, for a sermon
 * with its `themes`, `references` and `engagements`.
 */
export function shortFields(sermon) {
  const main = mainParts(sermon.references);
  return [
    ['title', sermon.title],
    ...sermon.references.map((reference) => [
      main.includes(reference) ? 'passage' : 'reference',
      reference.label,
      reference,
    ]),
    ...sermon.themes.map((name) => ['theme', name]),
    ['series', sermon.series],
    ['occasion', sermon.occasion],
    ['location', sermon.default_location],
    ...sermon.engagements.flatMap(({church, location, occasion}) => [
      ['church', church],
      ['location', location],
      ['occasion', occasion],
    ]),
    ['summary', sermon.summary],
  ]
    .filter(([, text]) => text)
    .map(([name, text, linked]) => ({name, text, linked}));
}

/** What a field cites. "Psalm 23" as a title counts, though nobody linked it. */
export function referencesIn({text, linked}) {
  if (linked) {
    return [linked];
  }
  return /\d/.test(text) ? findReferences(text) : [];
}

/** `{book, first, last}`, with verses as chapter * 1000 + verse; or null if unparsed. */
export function spanInBook(reference) {
  const span = referenceSpan(reference);
  return (
    span && {
      book: reference.book_code,
      first: span.first % 1e6,
      last: span.last % 1e6,
    }
  );
}

/** A sermon's facets are stored joined, so a filter is one substring test. */
export const facet = (kind, name) => `\n${kind}:${facetKey(name)}\n`;

const joinDistinct = (texts, separator) => [...new Set(texts)].join(separator);

/** What the index keeps about a sermon's short fields. `now` is an ISO time. */
export function describeSermon(sermon, now) {
  const fields = shortFields(sermon).map((field) => ({
    ...field,
    words: fieldForm(field.text),
  }));
  const wordsOf = (some) =>
    joinDistinct(
      some.map(({words}) => words),
      '\n',
    );
  const named = (...names) => fields.filter(({name}) => names.includes(name));
  const past = sermon.engagements.filter((each) => hasBegunBy(now, each));
  const main = named('passage').map(({linked}) => spanInBook(linked))[0];
  return {
    columns: {
      words: wordsOf(fields),
      heading: wordsOf(fields.filter(isHeading)),
      places: wordsOf(named('church', 'location')),
      facets: joinDistinct(
        [
          facet('status', shownStatus(sermon.status, past.length)),
          ...named(...FILTERED_FIELDS).map(({name, text}) => facet(name, text)),
        ],
        '',
      ),
      // "Part 2" comes before "Part 10".
      title_order: fieldForm(sermon.title).replace(/\d+/g, (digits) =>
        digits.padStart(6, '0'),
      ),
      main_book: main?.book ?? null,
      main_verse: main?.first ?? null,
    },
    spans: fields.flatMap((field) =>
      referencesIn(field)
        .map(spanInBook)
        .filter(Boolean)
        .map((span) => ({
          ...span,
          isHeading: isHeading(field),
          isLinked: Boolean(field.linked),
        })),
    ),
  };
}
