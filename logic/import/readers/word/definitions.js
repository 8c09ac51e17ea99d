import {formatOfStyle} from '../common/createWriter.js';
import {inheritStyles} from '../common/inheritStyles.js';
import {asLevel} from '../common/listMarkers.js';
import {define, skip} from '../common/openPackage.js';

const OFF = ['0', 'false', 'off'];

/** Handlers for formatting, in a style or in the text. They fill in `target.look` and `target.format`. */
export function formattingElements(target) {
  const toggle = (name) => (attribute) => {
    target.look[name] = !OFF.includes(attribute('val'));
  };
  return {
    b: toggle('isBold'),
    i: toggle('isItalic'),
    strike: toggle('isStruck'),
    dstrike: toggle('isStruckTwice'),
    vanish: toggle('isHidden'),
    vertAlign(attribute) {
      target.look.isRaised = attribute('val') === 'superscript';
    },
    rFonts(attribute) {
      const font = attribute('ascii');
      if (font) {
        target.look.font = font;
      }
    },
    numId(attribute) {
      target.format.list = attribute('val');
    },
    ilvl(attribute) {
      target.format.level = asLevel(attribute('val'));
    },
    // These hold the formatting from before a tracked change.
    rPrChange: skip,
    pPrChange: skip,
  };
}

export async function readStyles(parts) {
  const styles = new Map();
  const target = {};
  let style;
  await parts.read(/^word\/styles\d*\.xml$/, {
    ...formattingElements(target),
    docDefaults: skip,
    latentStyles: skip,
    style(attribute) {
      style = define(styles, attribute('styleId'), {look: {}, format: {}});
      Object.assign(target, style);
    },
    name(attribute) {
      Object.assign(style.format, formatOfStyle(attribute('val')));
    },
    basedOn(attribute) {
      style.parent = attribute('val');
    },
  });
  const styleOf = inheritStyles(styles);
  // Some programs use Word's own styles without defining them.
  return (id) =>
    styles.has(id) ? styleOf(id) : {look: {}, format: formatOfStyle(id)};
}

/** Each list by its id, as nextMarker takes it. */
export async function readLists(parts) {
  const patterns = new Map();
  const lists = new Map();
  let list;
  let level;
  let overridden;
  await parts.read(/^word\/numbering\d*\.xml$/, {
    abstractNum(attribute) {
      const pattern = {levels: [], counts: []};
      list = define(patterns, attribute('abstractNumId'), pattern);
    },
    styleLink(attribute) {
      define(patterns, `style ${attribute('val')}`, list);
    },
    numStyleLink(attribute) {
      list.link = `style ${attribute('val')}`;
    },
    num(attribute) {
      list = define(lists, attribute('numId'), {
        levels: [],
        counts: [],
        restarts: [],
      });
    },
    abstractNumId(attribute) {
      const named = patterns.get(attribute('val')) ?? list;
      list.levels = [...(patterns.get(named.link) ?? named).levels];
      list.counts = named.counts;
    },
    lvlOverride(attribute) {
      overridden = asLevel(attribute('ilvl'));
    },
    startOverride(attribute) {
      list.restarts[overridden] = Number(attribute('val'));
    },
    lvl(attribute) {
      level = {format: 'decimal'};
      list.levels[asLevel(attribute('ilvl'))] = level;
    },
    start(attribute) {
      level.start = Number(attribute('val'));
    },
    numFmt(attribute) {
      level.format = attribute('val');
    },
    lvlText(attribute) {
      level.template = attribute('val');
    },
  });
  return lists;
}
