import {LIMITS} from '../../../contract/limits.js';
import {t} from '../../../wording/index.js';
import {manuscriptTooLong} from '../../fileKinds.js';
import {createFlow} from './createFlow.js';
import {readableText} from './createParagraph.js';

// The exact limit is checked later. A rare character takes two of these units.
const MOST_WRITTEN = LIMITS.manuscript * 2 + LIMITS.notes;
const PAGE_NUMBER =
  /[\s,|·•–—-]*\b(page|pg\.?|p\.|seite|página|pagina)\s*\d*(\s*(of|\/|von|de)\s*\d+)?(?!\w)|(^|\t)[\s[(–—-]*\d{1,3}(\s*(of|\/)\s*\d{1,3})?[ \])–—-]*(?=\t|$)/gi;

export const withoutPageNumber = (line) =>
  line.replace(PAGE_NUMBER, '').replace(/^[\s,|–—-]+|[\s|]+$/g, '');

/** What a paragraph style's name says of it, as part of endParagraph's `format`. */
export function formatOfStyle(name = '') {
  const level = /^heading ?([1-9])$/i.exec(name)?.[1];
  if (level) {
    return {heading: Number(level), isTitle: false};
  }
  if (/^title$/i.test(name)) {
    return {heading: 1, isTitle: true};
  }
  return /^((intense |block )?quot(e|ations?)|block text)$/i.test(name)
    ? {isQuote: true}
    : {};
}

/** Takes what any reader finds, in reading order, and makes readDocument's result of it. */
export function createWriter() {
  const outer = [];
  const notes = [];
  const properties = {};
  const pageHeaders = new Set();
  const leftOut = new Map();
  let current = {kind: 'body', flow: createFlow()};
  let styledTitle = null;
  let wasLeftOut = false;

  function count(length) {
    writer.length += length;
    if (writer.length > MOST_WRITTEN) {
      throw manuscriptTooLong();
    }
  }

  const writer = {
    length: 0,

    /** `look` is `{isBold, isItalic, isRaised, isStruck, isHidden, font}`. */
    write(stored, look = {}) {
      const text = readableText(stored, look.font);
      if (!text) {
        return;
      }
      count(text.length);
      const {kind, flow} = current;
      const dropped = look.isStruck ? 'struck' : look.isHidden && 'hidden';
      if (dropped) {
        writer.leaveOut(dropped, wasLeftOut ? text : `\n${text}`);
        flow.paragraph.addGap();
      } else {
        flow.paragraph.add(text, kind === 'header' ? {} : look);
      }
      wasLeftOut = Boolean(dropped);
    },

    /** `format` is `{heading, isTitle, isQuote, marker, level, isInTable, isRule}`. */
    endParagraph(format = {}) {
      const {kind, flow} = current;
      const text = flow.endParagraph(kind === 'header' ? {} : format);
      count(text || format.isRule ? 2 + (format.marker?.length ?? 0) : 0);
      if (text && format.isTitle && ['body', 'box'].includes(kind)) {
        styledTitle ??= text.split('\n', 1)[0].trim();
      }
      wasLeftOut = false;
    },

    endCell() {
      count(1);
      current.flow.endCell();
    },

    endRow: () => current.flow.endRow(),

    /** Writes a footnote's mark, and returns its number. */
    markNote() {
      writer.write(`[${notes.push('')}]`);
      return notes.length;
    },

    /**
     * Until `leave`, text belongs to a 'box', a 'header', the 'note' of that
     * `number`, or something to leave out, such as a 'comment'.
     */
    enter(kind, number) {
      outer.push(current);
      current = {kind, number, flow: createFlow()};
    },

    leave(kind = current.kind) {
      const {number, flow} = current;
      const text = flow.finish().trim();
      current = outer.pop();
      if (!text) {
        return;
      }
      if (kind === 'box') {
        current.flow.add({text});
      } else if (kind === 'note') {
        notes[number - 1] = text;
      } else if (kind === 'header') {
        text
          .split('\n')
          .forEach((line) => pageHeaders.add(withoutPageNumber(line)));
      } else {
        writer.leaveOut(kind, `\n${text}`);
      }
    },

    /** `kind` picks the words that tell the user. */
    leaveOut(kind, text = '') {
      if (current.kind !== 'header') {
        leftOut.set(kind, (leftOut.get(kind) ?? '') + text);
      }
    },

    setProperty(name, value) {
      if (value?.trim()) {
        properties[name] = value
          .trim()
          .slice(0, name === 'created' ? 10 : LIMITS.summary);
      }
    },

    finish: () => ({
      text: [
        current.flow.finish(),
        ...notes.map((note, index) => `[${index + 1}] ${note}`),
      ].join('\n\n'),
      styledTitle,
      pageHeaders: [...pageHeaders].filter(Boolean),
      properties,
      leftOut: [...leftOut]
        .filter(([, text]) => !text || text.trim())
        .map(([kind, text]) => ({
          note: t(`importFiles.leftOut.${kind}`),
          ...(text && {text: text.trim()}),
        })),
    }),
  };
  return writer;
}
