import {foldText} from '../search/foldText.js';
import {fieldPattern, findMatches} from '../search/highlight.js';
import {splitSections} from './sections.js';

/** The `{start, end}` of each place where `sought` stands in `text`, whatever its case or accents. */
export function findText(text, sought) {
  const needle = foldText(sought).trim().replace(/\s+/g, ' ');
  if (!needle) {
    return [];
  }
  const pattern = fieldPattern([{needles: [needle]}]);
  // Placing a match in accented text takes time with the text's length.
  return splitSections(text).flatMap((section) =>
    findMatches(section.text, pattern).map(({start, end}) => ({
      start: section.start + start,
      end: section.start + end,
    })),
  );
}
