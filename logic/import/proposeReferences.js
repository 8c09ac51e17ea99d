import {LIMITS} from '../contract/limits.js';
import {
  addReferences,
  findReferences,
  referencesOverlap,
} from '../scripture/index.js';
import {baseName} from './fileKinds.js';

// A sermon's text, quoted in full, ends with the first paragraph or about this far in.
const OPENING_LENGTH = 1500;

export const withPrimary = (references, primary = references[0]) =>
  references.map((reference) => ({
    ...reference,
    is_primary: reference === primary,
  }));

// A name cannot hold a colon: "John 3_16". "Romans 12" may be the twelfth of a series.
function versesInName(name, firstFound) {
  const words = baseName(name)
    .replace(/\.\w+$/, '')
    .replace(/(\d)_(?=\d{1,3}(?!\d))/g, '$1:')
    .replace(/_/g, ' ');
  return findReferences(words).filter(
    (one) =>
      one.verse_start && !(firstFound && referencesOverlap(one, firstFound)),
  );
}

/**
 * The sermon's passages, each once, with its own text first. `isTextUnnamed` says
 * that the first is only the first to be mentioned, well into the manuscript.
 * `unreadText` is the unparsed entry for a named text that is no passage.
 */
export function proposeReferences(facts, body, frontMatter) {
  const {title, text, readings, name = ''} = facts;
  const found = findReferences(body);
  const inHeading = [...text, ...findReferences(title), ...readings];
  const named = inHeading.length ? inHeading : versesInName(name, found[0]);
  const all = addReferences(
    [],
    [...named, ...found, ...findReferences(frontMatter)],
  );
  const openingEnd = Math.max(OPENING_LENGTH, body.indexOf('\n\n'));
  return {
    references: withPrimary(all.slice(0, LIMITS.referencesPerSermon)),
    unlinkedCount: Math.max(0, all.length - LIMITS.referencesPerSermon),
    isTextUnnamed: !named.length && found[0]?.start > openingEnd,
    unreadText: (!text.length && facts.unreadText) || null,
  };
}
