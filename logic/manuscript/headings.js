import {plainText} from './readBlocks.js';
import {splitSections} from './sections.js';

const HEADING = /^#{1,6} +\S.*/;
const LONGEST_HEADING = 200;

/** Each Markdown heading's `{start, line}`, found without reading the text between. */
function findHeadingLines(text) {
  const found = [];
  let start = 0;
  do {
    const line = HEADING.exec(text.slice(start, start + LONGEST_HEADING))?.[0];
    if (line) {
      found.push({start, line});
    }
    start = text.indexOf('\n#', start) + 1;
  } while (start);
  return found;
}

export const listHeadings = (text) =>
  findHeadingLines(text).map(({start, line}) => ({
    start,
    title: plainText(line),
  }));

/** Like splitSections, but every heading begins a section, so a reader can go straight to it. */
export function splitAtHeadings(text) {
  const starts = [0, ...findHeadingLines(text).map(({start}) => start)];
  return starts.flatMap((from, index) =>
    splitSections(text.slice(from, starts[index + 1])).map((section) => ({
      ...section,
      start: from + section.start,
    })),
  );
}
