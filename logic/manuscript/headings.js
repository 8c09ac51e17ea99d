import {plainText} from './readBlocks.js';
import {splitSections} from './sections.js';

const HEADING = /^#{1,6} +\S.*/;
const LONGEST_HEADING = 200;
// An indented or numbered line may continue the list above it.
const NEW_PARAGRAPH = /\n[ \t\r]*\n(?![\s\d]|[-*+] |$)/g;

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

const cutAt = ({start, text}, starts) =>
  [0, ...starts].map((from, index) => ({
    start: start + from,
    text: text.slice(from, starts[index]),
  }));

const paragraphStarts = (text) =>
  Array.from(text.matchAll(NEW_PARAGRAPH), (gap) => gap.index + gap[0].length);

/** Like splitSections, but every heading and paragraph begins a section, so a reader can go straight to it. */
export function splitParagraphs(text) {
  const headings = findHeadingLines(text).map(({start}) => start);
  return cutAt({start: 0, text}, headings.filter(Boolean))
    .flatMap((part) => cutAt(part, paragraphStarts(part.text)))
    .flatMap((part) =>
      cutAt(
        part,
        splitSections(part.text)
          .slice(1)
          .map(({start}) => start),
      ),
    )
    .filter((section) => section.text);
}
