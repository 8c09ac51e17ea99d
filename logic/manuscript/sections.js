const BREAKS_BEST_FIRST = [/\n\s*\n/, /\n/, /[.!?]["'”’)]*\s+|[。！？]/, /\s+/];
const LOW_SURROGATE = /[\uDC00-\uDFFF]/;

function sectionEnd(text, start, size) {
  const earliest = start + size;
  if (earliest + size >= text.length) {
    return text.length;
  }
  const ahead = text.slice(earliest, earliest + size);
  for (const pattern of BREAKS_BEST_FIRST) {
    const found = pattern.exec(ahead);
    if (found) {
      return earliest + found.index + found[0].length;
    }
  }
  return LOW_SURROGATE.test(ahead[0]) ? earliest + 1 : earliest;
}

/**
 * Cuts text into `{start, text}` pieces of `size` to twice `size` characters,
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
