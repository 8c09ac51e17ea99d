const BREAKS_BEST_FIRST = [
  /\n\s*\n/,
  /[.!?]["'”’)]*\r?\n/,
  /\n/,
  /[.!?]["'”’)]*\s+|[。！？]/,
  /\s+/,
];
// A cut shows as a paragraph break, so it is worth looking this far for a real one.
const LONGEST_PARAGRAPH = 8000;
const LOW_SURROGATE = /[\uDC00-\uDFFF]/;

function sectionEnd(text, start, size) {
  const earliest = start + size;
  if (earliest + size >= text.length) {
    return text.length;
  }
  const ahead = text.slice(
    earliest,
    earliest + Math.max(size, LONGEST_PARAGRAPH),
  );
  if (earliest + ahead.length === text.length && !ahead.includes('\n')) {
    return text.length;
  }
  for (const pattern of BREAKS_BEST_FIRST) {
    const found = pattern.exec(ahead);
    if (found) {
      return earliest + found.index + found[0].length;
    }
  }
  return LOW_SURROGATE.test(ahead[0]) ? earliest + 1 : earliest;
}

/**
 * Cuts text into `{start, text}` pieces of a little over `size` characters,
 * between paragraphs where it can. Joined, they are the text again. A screen
 * lays out only the sections that it shows, so length costs almost nothing.
 */
export function splitSections(text, size = 1500) {
  const sections = [];
  for (let start = 0; start < text.length;) {
    const end = sectionEnd(text, start, size);
    sections.push({start, text: text.slice(start, end)});
    start = end;
  }
  return sections;
}

export const sectionIndexAt = (sections, offset) =>
  Math.max(0, sections.filter(({start}) => start <= offset).length - 1);

/** The section that holds `offset`, with the text `before` and `after` it. */
export function cutPart(text, size, offset) {
  const sections = splitSections(text, size);
  const index = sectionIndexAt(sections, offset);
  const {start, text: part} = sections[index] ?? {start: 0, text: ''};
  return {
    before: text.slice(0, start),
    text: part,
    after: text.slice(start + part.length),
    number: index + 1,
    total: sections.length,
  };
}
