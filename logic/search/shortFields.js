import {findReferences} from '../scripture/index.js';
import {mainPassage} from '../sermons/mainPassage.js';

/** Results come in this order. */
export const RANK = {heading: 0, field: 1, text: 2};

const field = (name, text, rank = RANK.field) => ({name, text, rank});

function referenceField(reference, isMain) {
  return {
    name: isMain ? 'passage' : 'reference',
    text: reference.label,
    rank: isMain ? RANK.heading : RANK.field,
    linked: reference,
  };
}

/** What a field cites. "Psalm 23" as a title counts, though nobody linked it. */
export function referencesIn({text, linked}) {
  if (linked) {
    return [linked];
  }
  return /\d/.test(text) ? findReferences(text) : [];
}

/**
 * Each short field that search covers, as `{name, text, rank, linked}`,
 * for a sermon with its `themes`, `references` and `engagements`.
 */
export function shortFields(sermon) {
  const main = mainPassage(sermon.references);
  return [
    field('title', sermon.title, RANK.heading),
    ...sermon.references.map((each) => referenceField(each, each === main)),
    ...sermon.themes.map((name) => field('theme', name)),
    field('series', sermon.series),
    field('occasion', sermon.occasion),
    field('location', sermon.default_location),
    ...sermon.engagements.flatMap(({church, location, occasion}) => [
      field('church', church),
      field('location', location),
      field('occasion', occasion),
    ]),
    field('summary', sermon.summary),
  ].filter(({text}) => text);
}
