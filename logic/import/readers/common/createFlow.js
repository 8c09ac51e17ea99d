import {createParagraph} from './createParagraph.js';
import {markText} from './markText.js';

function paragraphBlock(paragraph, {heading, isQuote, marker, level = 0}) {
  const start = marker ? `${marker} ` : '';
  if (heading) {
    const words = markText({...paragraph, bold: []}).trim();
    const number = marker === '-' ? '' : start;
    return {text: `${'#'.repeat(Math.min(heading, 6))} ${number}${words}`};
  }
  const words = markText(paragraph)
    .replace(/^\s*\n/, '')
    .trimEnd();
  if (!marker) {
    return isQuote
      ? {text: words.replace(/^[ \t]*/gm, '> ')}
      : {text: words, fitsCell: !words.includes('\n')};
  }
  const indent = '    '.repeat(level);
  const hanging = `\n${indent}${' '.repeat(start.length)}`;
  const item = indent + start + words.trimStart().replace(/\n/g, hanging);
  return {text: isQuote ? item.replace(/^/gm, '> ') : item, group: 'list'};
}

/** One stream of paragraphs and tables: the body, a footnote, a text box or a header. */
export function createFlow() {
  const blocks = [];
  let row = [];
  let cell = [];

  const flow = {
    paragraph: createParagraph(),

    /** Returns the paragraph's plain text. */
    endParagraph(format) {
      const paragraph = flow.paragraph.finish();
      flow.paragraph = createParagraph();
      const text = paragraph.text.trim();
      if (text) {
        flow.add(paragraphBlock(paragraph, format), format.isInTable);
      } else if (format.isRule && blocks.length && !format.isInTable) {
        flow.add({text: '---'});
      }
      return text;
    },

    add(block, isInTable) {
      if (isInTable) {
        cell.push(block);
      } else {
        flow.endRow();
        blocks.push(block);
      }
    },

    endCell() {
      row.push(cell);
      cell = [];
    },

    endRow() {
      if (cell.length) {
        flow.endCell();
      }
      // A table that only lays out the page has whole passages in its cells.
      if (row.some(([first, second]) => second || (first && !first.fitsCell))) {
        row.flat().forEach((block) => blocks.push(block));
      } else if (row.some(({length}) => length)) {
        const cells = row.map(([block]) => block?.text.trim() ?? '');
        blocks.push({text: cells.join('\t').trim(), group: 'table'});
      }
      row = [];
    },

    finish() {
      flow.endParagraph({});
      flow.endRow();
      const gapBefore = ({group}, index) =>
        group && group === blocks[index - 1].group ? '\n' : '\n\n';
      return blocks
        .map(
          (block, index) => (index ? gapBefore(block, index) : '') + block.text,
        )
        .join('');
    },
  };
  return flow;
}
