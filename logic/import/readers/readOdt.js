import {importError} from '../importError.js';
import {collapseSpaces} from './common/createParagraph.js';
import {formatOfStyle} from './common/createWriter.js';
import {inheritStyles} from './common/inheritStyles.js';
import {COUNTING, asLevel, nextMarker} from './common/listMarkers.js';
import {define, openPackage, skip} from './common/openPackage.js';

const CONTENT = /^content\.xml$/;
const MOST_SPACES = 100;
const OUTLINE = Symbol('the numbering of headings');
const LOOKS = [
  ['font-weight', 'isBold', (value) => value === 'bold' || value >= 600],
  ['font-style', 'isItalic', (value) => value !== 'normal'],
  ['text-line-through-style', 'isStruck', (value) => value !== 'none'],
  ['text-position', 'isRaised', (value) => /^(super|[1-9])/.test(value)],
  ['display', 'isHidden', (value) => value === 'none'],
  ['font-name', 'font', (value) => value.replace(/^(Symbol)\d+$/, '$1')],
];

const levelOf = (value) => asLevel(value - 1);

function readLevel(attribute) {
  const level = levelOf(attribute('level'));
  const shown = Math.min(attribute('display-levels') ?? 1, level + 1);
  const numbers = Array.from(
    {length: shown},
    (_, index) => `%${level - shown + index + 2}`,
  );
  const format = attribute('num-format');
  return {
    format: format ? (COUNTING.get(format) ?? 'decimal') : 'none',
    template: `${attribute('num-prefix') ?? ''}${numbers.join('.')}${attribute('num-suffix') ?? ''}`,
    start: Number(attribute('start-value') ?? 1),
  };
}

/** Handlers that fill in `styles`, and `listStyles` with each list style's levels. */
function styleElements(styles, listStyles) {
  let style;
  let levels;
  const numbered = (attribute) => {
    levels[levelOf(attribute('level'))] = readLevel(attribute);
  };
  const listStyle = (name) => {
    levels = define(listStyles, name, []);
  };
  return {
    style(attribute) {
      const name = attribute('name');
      style = define(styles, name, {
        parent: attribute('parent-style-name'),
        look: {},
        format: formatOfStyle(attribute('display-name') ?? name),
      });
      return () => (style = null);
    },
    'text-properties'(attribute) {
      for (const [name, key, readValue] of style ? LOOKS : []) {
        const value = attribute(name);
        if (value) {
          style.look[key] = readValue(value);
        }
      }
    },
    'list-style': (attribute) => listStyle(attribute('name')),
    'outline-style': () => listStyle(OUTLINE),
    'list-level-style-number': numbered,
    'outline-level-style': numbered,
  };
}

function textElements(writer, styleOf, listStyles) {
  const lists = new Map();
  const outlineCounts = [];
  // What holds inside the open element. Text counts only where there is a `look`.
  let place = {level: -1};

  function within(changes, onEnd) {
    const outer = place;
    place = {...outer, ...changes};
    return () => {
      onEnd?.();
      place = outer;
    };
  }

  // Only an item's first paragraph is numbered, so one that holds just a deeper list is not.
  function takeMarker() {
    if (place.level < 0 || !place.item?.isNew) {
      return undefined;
    }
    place.item.isNew = false;
    return nextMarker(place.list, place.level);
  }

  function paragraph(attribute, own) {
    const {look, format} = styleOf(attribute('style-name'));
    const {level, isInTable} = place;
    const whole = {...format, level, isInTable, ...own};
    return within({look}, () => writer.endParagraph(whole));
  }

  function apart(kind, number) {
    writer.enter(kind, number);
    return within({look: null, isInTable: false, level: -1}, writer.leave);
  }

  const write = (text) => place.look && writer.write(text, place.look);
  const each = (names, handler) =>
    Object.fromEntries(names.split(' ').map((name) => [name, handler]));

  const elements = {
    p: (attribute) => paragraph(attribute, {marker: takeMarker()}),
    h(attribute) {
      const level = levelOf(attribute('outline-level'));
      const levels = listStyles.get(OUTLINE);
      const marker =
        takeMarker() ??
        (levels?.[level] && nextMarker({levels, counts: outlineCounts}, level));
      return paragraph(attribute, {heading: level + 1, marker});
    },
    span: (attribute) =>
      within({look: {...place.look, ...styleOf(attribute('style-name')).look}}),
    s: (attribute) =>
      write(' '.repeat(Math.min(attribute('c') ?? 1, MOST_SPACES))),
    tab: () => write('\t'),
    'line-break': () => write('\n'),
    'ruby-text'() {
      write('(');
      return () => write(')');
    },
    list(attribute) {
      if (place.level >= 0) {
        return within({level: asLevel(place.level + 1)});
      }
      const style = attribute('style-name');
      const earlier =
        attribute('continue-list') ??
        (attribute('continue-numbering') === 'true' && style);
      const list = {
        levels: listStyles.get(style) ?? [],
        counts: lists.get(earlier)?.counts ?? [],
        restarts: [],
      };
      define(lists, style, list);
      define(lists, attribute('id'), list);
      return within({list, level: 0});
    },
    'list-item'(attribute) {
      const start = attribute('start-value');
      place.list.restarts[place.level] = start && Number(start);
      return within({item: {isNew: true}});
    },
    'list-header': () => within({item: null}),
    'table-row': () => writer.endRow,
    'table-cell': () => within({isInTable: true}, writer.endCell),
    'note-body': () => apart('note', writer.markNote()),
    annotation: () => apart('comment'),
    ...each('frame custom-shape rect ellipse', () => apart('box')),
    ...each(
      'header footer header-first footer-first header-left footer-left',
      () => apart('header'),
    ),
    image: () => writer.leaveOut('picture'),
    object: () => writer.leaveOut('embedded'),
    ...each(
      'tracked-changes note-citation page-number page-count number',
      skip,
    ),
  };

  return {
    elements,
    onText: (text) => write(collapseSpaces(text)),
  };
}

/** Reads an OpenDocument text file, with its tracked changes accepted. */
export async function read(bytes, writer) {
  const parts = await openPackage(bytes);
  await parts.read(/^META-INF\/manifest\.xml$/, {
    'encryption-data'() {
      throw importError('unreadable', 'locked');
    },
  });
  if (!parts.has(CONTENT)) {
    throw new Error('No content in the package.');
  }
  const styles = new Map();
  const listStyles = new Map();
  const {elements, onText} = textElements(
    writer,
    inheritStyles(styles),
    listStyles,
  );
  Object.assign(elements, styleElements(styles, listStyles));
  await parts.read(/^styles\.xml$/, elements, onText);
  await parts.read(CONTENT, elements, onText);
  await parts.readProperties(/^meta\.xml$/, writer);
}
