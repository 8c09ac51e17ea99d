import {normalizeEncoding} from '@exodus/bytes/encoding.js';
import {latin1toString} from '@exodus/bytes/single-byte.js';
import {Parser} from 'htmlparser2';
import {createPause} from '../createPause.js';
import {decodeText} from '../decodeText.js';
import {importError} from '../importError.js';
import {collapseSpaces} from './common/createParagraph.js';
import {COUNTING, asLevel, spellNumber} from './common/listMarkers.js';

const STEP = 32 * 1024;
const DEEPEST_NESTING = 5000;
const LONGEST_STYLE_SHEET = 200_000;

const names = (list) => new Set(list.split(' '));
const BLOCKS = names(
  'address article aside blockquote body caption center dd details div dl dt fieldset figcaption figure footer form h1 h2 h3 h4 h5 h6 header hr li main nav ol p pre section summary table td th tr ul',
);
const UNSEEN = names(
  'audio button canvas iframe nav noscript object script select svg template textarea video xml',
);
const LOOKS = new Map([
  ['b', {isBold: true}],
  ['strong', {isBold: true}],
  ['i', {isItalic: true}],
  ['em', {isItalic: true}],
  ['cite', {isItalic: true}],
  ['s', {isStruck: true}],
  ['strike', {isStruck: true}],
  ['del', {isStruck: true}],
  ['sup', {isRaised: true}],
]);
const CSS_LOOKS = [
  [/font-weight:\s*(\w+)/i, 'isBold', /bold|[6-9]00/i],
  [/font-style:\s*(\w+)/i, 'isItalic', /italic|oblique/i],
  [/text-decoration[\w-]*:([^;]*)/i, 'isStruck', /line-through/i],
  [/vertical-align:\s*(\w+)/i, 'isRaised', /super/i],
];
const META = new Map([
  ['author', 'author'],
  ['keywords', 'keywords'],
  ['description', 'subject'],
  ['created', 'created'],
  ['date', 'created'],
  ['article:published_time', 'created'],
]);
// A web page's furniture, where it lies outside the article.
const AROUND_ARTICLE = names('aside footer');

function lookOfCss(css) {
  const look = {};
  for (const [property, key, isOn] of CSS_LOOKS) {
    const value = property.exec(css)?.[1];
    if (value) {
      look[key] = isOn.test(value);
    }
  }
  const font = /font-family:\s*["']?([^;,"']+)/i.exec(css)?.[1];
  return font ? {...look, font: font.trim()} : look;
}

// Google Docs and TextEdit put bold and italic in rules for single classes.
function readClasses(sheet, classes) {
  for (const rule of sheet.slice(0, LONGEST_STYLE_SHEET).split('}')) {
    const [, name, css] = /^\s*\w*\.([\w-]+)\s*\{([^]*)/.exec(rule) ?? [];
    if (name) {
      classes.set(name, lookOfCss(css));
    }
  }
}

function decodePage(bytes, encoding) {
  const start = latin1toString(bytes.subarray(0, 2048));
  const label = /<(?:meta[^>]*charset|\?xml[^>]*encoding)=["']?([\w-]+)/i.exec(
    start,
  )?.[1];
  return decodeText(bytes, encoding ?? (label && normalizeEncoding(label)));
}

function createHandlers(writer, hasMain) {
  const classes = new Map();
  const outer = [];
  // What holds inside the open element.
  let place = {look: {}, format: {level: -1}, isUnseen: false, onEnd: null};
  let marker;
  let hasText = false;
  let isAfterSpace = true;
  // What comes before a page's first heading and its <main> belongs to the site.
  let isInBanner = hasMain;
  if (isInBanner) {
    writer.enter('aside');
  }

  function endBanner() {
    if (isInBanner && !place.isApart) {
      isInBanner = false;
      writer.leave();
    }
  }

  function endParagraph() {
    if (hasText) {
      writer.endParagraph({...place.format, marker});
      marker = undefined;
    }
    hasText = false;
    isAfterSpace = true;
  }

  function write(text) {
    writer.write(text, place.look);
    hasText = true;
    isAfterSpace = /[ \n]/.test(text[text.length - 1]);
  }

  function gather(take) {
    const pieces = [];
    place.sink = pieces;
    place.onEnd = () => take(pieces.join(''));
  }

  function setApart(kind) {
    writer.enter(kind);
    place.isApart = true;
    place.onEnd = writer.leave;
  }

  function setFormat(changes) {
    place.format = {...place.format, ...changes};
  }

  function openList(attributes, isOrdered) {
    setFormat({level: asLevel(place.format.level + 1)});
    const start = parseInt(attributes.start, 10);
    place.list = isOrdered && {
      next: Number.isNaN(start) ? 1 : start,
      counting: COUNTING.get(attributes.type),
    };
  }

  function openCell() {
    setFormat({isInTable: true});
    place.onEnd = writer.endCell;
  }

  const elements = new Map(
    Object.entries({
      title: () =>
        gather((text) => writer.setProperty('title', collapseSpaces(text))),
      style: () => gather((sheet) => readClasses(sheet, classes)),
      meta({name, property, content}) {
        const key = META.get((name ?? property)?.toLowerCase());
        if (key && (key !== 'created' || /^\d{4}-\d\d-\d\d/.test(content))) {
          writer.setProperty(key, content);
        }
      },
      br: () => hasText && write('\n'),
      hr: () => writer.endParagraph({...place.format, isRule: true}),
      img: () => writer.leaveOut('picture'),
      pre: () => (place.keepsSpaces = true),
      blockquote() {
        place.isInArticle = true;
        setFormat({isQuote: true});
      },
      article: () => (place.isInArticle = true),
      main() {
        place.isInArticle = true;
        endBanner();
      },
      h1: endBanner,
      ol: (attributes) => openList(attributes, true),
      ul: (attributes) => openList(attributes, false),
      li({value}) {
        const {list, format} = place;
        setFormat({level: Math.max(format.level, 0)});
        marker = '-';
        if (list) {
          const number = parseInt(value, 10) || list.next;
          marker = `${spellNumber(number, list.counting)}.`;
          list.next = number + 1;
        }
        place.onEnd = () => (marker = undefined);
      },
      tr: () => (place.onEnd = writer.endRow),
      td: openCell,
      th: openCell,
    }),
  );

  function takeLook(name, {style, class: classNames, face}) {
    const add = (look) => look && (place.look = {...place.look, ...look});
    add(LOOKS.get(name));
    add(face && {font: face});
    classNames?.split(' ').forEach((one) => add(classes.get(one)));
    add(style && lookOfCss(style));
  }

  return {
    onopentag(name, attributes) {
      if (BLOCKS.has(name) && !place.isUnseen) {
        endParagraph();
      }
      if (outer.push(place) > DEEPEST_NESTING) {
        throw importError('too_large', 'tooComplex');
      }
      place = {...place, onEnd: null};
      place.isUnseen ||=
        UNSEEN.has(name) ||
        'hidden' in attributes ||
        /display:\s*none/i.test(attributes.style);
      if (place.isUnseen) {
        return;
      }
      takeLook(name, attributes);
      const isTitle =
        /(^| )(Mso)?Title( |$)/i.test(attributes.class) && name === 'p';
      const heading = isTitle ? 1 : Number(/^h([1-6])$/.exec(name)?.[1]);
      // LibreOffice names the page's header and footer in a title.
      const isPageHeader =
        name === 'div' && /^(head|foot)er$/.test(attributes.title);
      if (isPageHeader) {
        setApart('header');
      } else if (heading) {
        setFormat({heading, isTitle: heading === 1});
      } else if (AROUND_ARTICLE.has(name) && !place.isInArticle) {
        setApart('aside');
      }
      elements.get(name)?.(attributes);
    },

    onclosetag(name) {
      if (BLOCKS.has(name) && !place.isUnseen) {
        endParagraph();
      }
      place.onEnd?.();
      place = outer.pop() ?? place;
    },

    ontext(source) {
      if (place.sink) {
        place.sink.push(source);
      } else if (!place.isUnseen) {
        const spaced = place.keepsSpaces ? source : collapseSpaces(source);
        const text =
          isAfterSpace && !place.keepsSpaces && spaced[0] === ' '
            ? spaced.slice(1)
            : spaced;
        if (text) {
          write(text.replace(/\xA0/g, ' '));
        }
      }
    },

    onend() {
      endParagraph();
      // The <main> was never shown, so the banner was the page.
      if (isInBanner) {
        writer.leave('box');
      }
    },
  };
}

/** Reads a web page as a browser would show it, in the encoding that it declares. */
export async function read(bytes, writer, encoding) {
  const page = decodePage(bytes, encoding);
  const parser = new Parser(createHandlers(writer, /<main[\s>]/i.test(page)));
  const pause = createPause();
  for (let at = 0; at < page.length; at += STEP) {
    parser.write(page.slice(at, at + STEP));
    await pause();
  }
  parser.end();
}
