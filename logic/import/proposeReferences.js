import {LIMITS} from '../contract/limits.js';
import {addReferences, findReferences} from '../scripture/index.js';

// A sermon's text, quoted in full, ends with the first paragraph or about this far in.
const OPENING_LENGTH = 1500;

export const withPrimary = (references, primary = references[0]) =>
  references.map((reference) => ({
    ...reference,
    is_primary: reference === primary,
  }));

/**
 * The sermon's passages, each once, with its own text first. `isTextUnnamed` says
 * that the first is only the first to be mentioned, well into the manuscript.
 */
export function proposeReferences({title, text, readings}, body, frontMatter) {
  const named = [...text, ...findReferences(title), ...readings];
  const found = findReferences(body);
  const all = addReferences(
    [],
    [...named, ...found, ...findReferences(frontMatter)],
  );
  const openingEnd = Math.max(OPENING_LENGTH, body.indexOf('\n\n'));
  return {
    references: withPrimary(all.slice(0, LIMITS.referencesPerSermon)),
    unlinkedCount: Math.max(0, all.length - LIMITS.referencesPerSermon),
    isTextUnnamed: !named.length && found[0]?.start > openingEnd,
  };
}
