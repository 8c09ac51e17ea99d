import {diffLines, diffWordsWithSpace} from 'diff';
import {SERMON_TEXT_FIELDS} from '../contract/tables.js';

// Past this many edits two texts are simply different, and comparing takes too long.
const MOST_EDITS = {maxEditLength: 500};

const replacedWhole = (current, earlier) =>
  [
    {value: current, removed: true},
    {value: earlier, added: true},
  ].filter(({value}) => value);

const asPiece = ({value, added, removed}) => ({
  text: value,
  side: (added && 'earlier') || (removed && 'current') || 'both',
});

/** The passages that differ, each a list of `{text, side}` pieces. */
function differingPassages(current, earlier) {
  const lines =
    diffLines(current, earlier, MOST_EDITS) ?? replacedWhole(current, earlier);
  return lines.flatMap((part, index) => {
    if (part.removed && lines[index + 1]?.added) {
      const pair = [part.value.trimEnd(), lines[index + 1].value.trimEnd()];
      return [
        (diffWordsWithSpace(...pair, MOST_EDITS) ?? replacedWhole(...pair)).map(
          asPiece,
        ),
      ];
    }
    const standsAlone =
      part.removed || (part.added && !lines[index - 1]?.removed);
    return standsAlone
      ? [[asPiece({...part, value: part.value.trimEnd()})]]
      : [];
  });
}

/**
 * The fields in which an earlier version differs from its sermon, as `{field,
 * passages}`. A piece's `side` is 'earlier', 'current' or 'both'.
 */
export const compareVersion = (version, sermon) =>
  Object.keys(SERMON_TEXT_FIELDS)
    .filter((field) => (version[field] ?? '') !== (sermon[field] ?? ''))
    .map((field) => ({
      field,
      passages: differingPassages(sermon[field] ?? '', version[field] ?? ''),
    }));
