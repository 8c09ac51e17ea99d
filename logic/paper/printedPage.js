import {escapeUTF8} from 'entities/escape';
import {mainPassage} from '../sermons/mainPassage.js';
import {printable, readParagraphs} from './paragraphs.js';

export const TYPE_SIZES = [12, 14, 16, 20, 24];
export const USUAL_TYPE_SIZE = 14;
/** In points, on every side. */
export const MARGIN = 54;

const ITEM_INDENT = 1.8;

const styleFor = (size) => `
.sermon { color: #000; font: ${size}pt/1.45 Georgia, 'Noto Serif', serif; font-variant-ligatures: none; overflow-wrap: anywhere; white-space: pre-wrap; -webkit-text-size-adjust: none; }
.sermon p { margin: 0 0 0.7em; orphans: 2; widows: 2; }
.sermon h1 { font-size: 1.7em; line-height: 1.2; margin: 0 0 0.2em; }
.sermon header { border-bottom: 1pt solid; margin-bottom: 1em; }
.sermon .heading { break-after: avoid; font-size: 1.06em; margin: 1em 0 0.4em; }
.sermon h2.heading { font-size: 1.3em; }
.sermon h3.heading { font-size: 1.18em; }
.sermon blockquote { border-inline-start: 2pt solid #777; font-style: italic; margin: 0; padding-inline-start: 0.8em; }
.sermon .item { margin-bottom: 0.3em; text-indent: -${ITEM_INDENT}em; }
.sermon .item + :not(.item) { margin-top: 0.7em; }
.sermon .marker { display: inline-block; min-width: ${ITEM_INDENT}em; text-indent: 0; }`;

const wrap = (tag, html, attributes = '') =>
  `<${tag}${attributes}>${html}</${tag}>`;

function spanHtml({text, isBold, isItalic}) {
  const words = escapeUTF8(text);
  const slanted = isItalic ? wrap('i', words) : words;
  return isBold ? wrap('b', slanted) : slanted;
}

function paragraphHtml({kind, level, marker, lines}) {
  const words = lines.map((spans) => spans.map(spanHtml).join('')).join('\n');
  if (kind === 'rule') {
    return '<hr>';
  }
  if (kind === 'heading') {
    const tag = `h${Math.min(level + 1, 6)}`;
    return wrap(tag, words, ' dir="auto" class="heading"');
  }
  return marker
    ? wrap(
        'p',
        wrap('span', `${marker} `, ' class="marker"') + words,
        ` dir="auto" class="item" style="margin-inline-start: ${(level + 1) * ITEM_INDENT}em"`,
      )
    : wrap('p', words, ' dir="auto"');
}

/** HTML to print: the title, the main passage and the `source` text, in type of `size` points. */
export function printedPage(sermon, {source, size}) {
  const line = (tag, text = '') =>
    wrap(tag, escapeUTF8(printable(text)), ' dir="auto"');
  const heading =
    line('h1', sermon.title) + line('p', mainPassage(sermon.references)?.label);
  const body = readParagraphs(sermon[source]).map((paragraph) =>
    paragraph.isQuoted
      ? wrap('blockquote', paragraphHtml(paragraph))
      : paragraphHtml(paragraph),
  );
  return (
    wrap('style', styleFor(size)) +
    wrap('article', wrap('header', heading) + body.join(''), ' class="sermon"')
  );
}
