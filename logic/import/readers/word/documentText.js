const HEADING_STYLE = /^(?:title|heading ?([1-6]))$/i;

function inlineText(element, state) {
  switch (element.type) {
    case 'text':
      // Hyphens that only steer Word's line breaking would hide words from search.
      return element.value.replace(/\u2011/g, '-').replace(/\u00AD/g, '');
    case 'tab':
      return '\t';
    case 'break':
      return '\n';
    case 'noteReference':
      return `[${state.notes.push(element)}]`;
    default:
      return (element.children ?? [])
        .map((child) => inlineText(child, state))
        .join('');
  }
}

// Numbering runs on past prose, as a sermon's points do. `numbering` is one
// object for each level of each list.
function listMark(numbering, {counts}) {
  const level = Math.min(Number(numbering.level) || 0, 8);
  for (const other of counts.keys()) {
    if (Number(other.level) > level) {
      counts.delete(other);
    }
  }
  counts.set(numbering, (counts.get(numbering) ?? 0) + 1);
  const mark = numbering.isOrdered ? `${counts.get(numbering)}.` : '-';
  return `${'    '.repeat(level)}${mark} `;
}

function paragraphText(paragraph, state) {
  const text = inlineText(paragraph, state).trimEnd();
  if (!text) {
    return '';
  }
  const {numbering, styleName, styleId} = paragraph;
  const mark = numbering ? listMark(numbering, state) : '';
  const heading = HEADING_STYLE.exec(styleName ?? styleId ?? '');
  if (!heading) {
    return mark + text;
  }
  if (!numbering) {
    state.counts.clear();
  }
  return `${'#'.repeat(heading[1] ?? 1)} ${mark.trimStart()}${text.trimStart()}`;
}

function rowText(row, state) {
  const cells = (row.children ?? []).map((cell) =>
    blocksText(cell.children ?? [], state),
  );
  // A table that only lays out the page has whole paragraphs in its cells.
  const isLayout = cells.some((cell) => cell.includes('\n'));
  return cells.join(isLayout ? '\n\n' : '\t').trim();
}

function blocksText(blocks, state) {
  let text = '';
  let wasListItem = false;
  for (const block of blocks) {
    const own =
      block.type === 'table'
        ? block.children.map((row) => rowText(row, state)).join('\n')
        : paragraphText(block, state);
    if (own.trim()) {
      const gap = wasListItem && block.numbering ? '\n' : '\n\n';
      text += text ? gap + own : own;
      wasListItem = Boolean(block.numbering);
    }
  }
  return text;
}

/** mammoth's document tree as text, with Markdown's marks for headings and lists. */
export function documentText(tree) {
  const state = {notes: [], counts: new Map()};
  const body = blocksText(tree.children, state);
  const written = new Set();
  const notes = state.notes.map((reference, index) => {
    const note = tree.notes.resolve(reference);
    const blocks = note && !written.has(note) ? note.body : [];
    written.add(note);
    return `[${index + 1}] ${blocksText(blocks, state).trim()}`;
  });
  return [body, ...notes].join('\n\n');
}
