import {readBlocks} from '../manuscript/readBlocks.js';
import {splitSections} from '../manuscript/sections.js';

const SECTION_SIZE = 20_000;
const DEEPEST_LEVEL = 8;
// No page can show these, and a Word file that holds one does not open.
// eslint-disable-next-line no-control-regex
const CONTROLS = /[\0-\x08\v\f\x0E-\x1F\uFFFE\uFFFF]/g;

export const printable = (text) => text.replace(CONTROLS, ' ');

const continues = (block, last) =>
  block.isTight &&
  !block.marker &&
  block.kind === 'line' &&
  last?.kind === 'line' &&
  last.isQuoted === block.isQuoted;

/**
 * A text as a page has it: `{kind, level, marker, isQuoted, lines}`, where each line
 * is a list of spans. `level` is a heading's, or a list item's depth from 0.
 */
export function readParagraphs(text) {
  const blocks = splitSections(printable(text), SECTION_SIZE).flatMap(
    (section) => readBlocks(section.text),
  );
  const paragraphs = [];
  let openItems = [];
  for (const block of blocks) {
    const {kind, marker, isQuoted, indent, spans = []} = block;
    const last = paragraphs[paragraphs.length - 1];
    const isInItem = marker || (continues(block, last) && last.marker);
    const line =
      indent && !isInItem ? [{text: ' '.repeat(indent)}, ...spans] : spans;
    if (continues(block, last)) {
      last.lines.push(line);
    } else {
      openItems = marker
        ? [...openItems.filter((outer) => outer < indent), indent]
        : [];
      const level =
        block.level ?? Math.min(openItems.length - 1, DEEPEST_LEVEL);
      paragraphs.push({kind, level, marker, isQuoted, lines: [line]});
    }
  }
  return paragraphs;
}
