import {titleKey} from '../clues/chooseTitle.js';
import {
  describeLine,
  ENDS_SENTENCE,
  hasKind,
  isDateAlone,
  isHeading,
  isLong,
} from './describeLine.js';
import {addDate, addParts, addTitle} from './facts.js';
import {firstLines} from './firstLines.js';
import {isTitleWithColon, isUnknownField, readField} from './labelledLines.js';
import {churchIn, mayBeName} from './partKinds.js';

const MOST_LINES_OF_WORDS = 5;
const AT_CHURCH =
  /\b(?:at|in|to) (?:the )?(\p{Lu}[^,;]*?)(?=,|;| on | by |\.?$)/gu;

/** `above` is the unlabelled lines that were read before this one. */
function titleSourceOf(line, above, context) {
  const {hasTitle, styledTitle, author, isPasted} = context;
  if (isPasted) {
    return hasTitle || isDateAlone(line.text) ? 'filler' : 'firstLine';
  }
  if (line.dateSource === 'preached') {
    return 'filler';
  }
  if (line.isProse) {
    return 'prose';
  }
  if (line.plain === styledTitle) {
    return 'style';
  }
  const isListed =
    line.isSpoken && /^(?:[-*•>]|\d+[.)]|[IVX]+\.) /.test(line.raw);
  const isUnderHeading = above.some(
    (one) => /^[#%]/.test(one.raw) && !hasKind(one, 'church'),
  );
  const isInSection = above.some(
    (one) =>
      ['subheading', 'inSection'].includes(one.source) ||
      one.plain.endsWith(':') ||
      (one.isProse && !hasKind(one, 'greeting')),
  );
  const isLowHeading =
    line.raw.startsWith('##') && (hasTitle || isUnderHeading);
  if (isListed || isLowHeading || isInSection) {
    return isHeading(line) ? 'subheading' : 'inSection';
  }
  if (line.text === author || mayBeName(line.text)) {
    return 'name';
  }
  if (!isHeading(line) && /\p{Ll}\.$/u.test(line.plain)) {
    return 'sentence';
  }
  if (hasTitle || above.some(({isSpoken}) => isSpoken)) {
    return 'laterLine';
  }
  return isHeading(line) ? 'heading' : 'firstLine';
}

function addClues(line, facts) {
  const {found, split, dateSource, text} = line;
  const isTitle = ['style', 'heading', 'firstLine'].includes(line.source);
  const source = isTitle && split.title ? 'title' : 'line';
  if (dateSource === 'preached') {
    addDate(facts, dateSource, found);
    facts.namedChurch ??= [...text.matchAll(AT_CHURCH)]
      .map(([, place]) => place)
      .find(churchIn);
  } else if (dateSource && (hasKind(line, 'date') || !isTitle)) {
    addDate(facts, dateSource === 'line' ? source : dateSource, found);
  }
  if (!line.isProse && (source === 'title' || !line.isSpoken)) {
    addParts(facts, split, source, null);
  }
  line.title = addTitle(facts, line.source, text, split).value;
}

/** Reads the clues at the top of `text` into `facts`, and returns the lines that held them. */
export function readHeadingLines(text, facts, {isMarked, ...document}) {
  const lines = firstLines(text, isMarked);
  const {isPasted, titles} = facts;
  // Under a title in front matter, only a lone main heading could be another.
  const isLoneHeading =
    lines[0]?.raw.startsWith('# ') && !text.includes('\n# ', lines[0].end);
  const known = isLoneHeading && !isPasted ? titles.length : 0;
  const above = [];
  for (const [index, line] of lines.entries()) {
    const below = lines.slice(index + 1);
    const hasTitle = titles
      .slice(above.length ? 0 : known)
      .some(({source}) => /label|style|^heading|Line/.test(source));
    const isField = line.field
      ? index > 0 || titles.length > 0 || !isTitleWithColon(line, below[0])
      : (hasTitle || /^[-*•] /.test(line.raw)) &&
        isUnknownField(line, lines[index - 1], below);
    if (
      !line.hasWords ||
      line.isTaken ||
      (isField && readField(line, below[0], facts))
    ) {
      continue;
    }
    describeLine(line, {
      previous: lines[index - 1],
      below,
      isPasted,
      name: document.name,
    });
    // A page's menu may stand above its title.
    const isAboveStyled = below.some(
      ({plain}) => plain === document.styledTitle,
    );
    line.source = titleSourceOf(line, above, {
      ...document,
      hasTitle,
      isPasted,
    });
    addClues(line, facts);
    above.push(line);
    const spoken = above.filter(({isSpoken}) => isSpoken).length;
    const hasProseBegun =
      line.dateSource !== 'preached' &&
      isLong(line) &&
      (spoken > 1 || (line.isProse && !isPasted));
    if (!isAboveStyled && (hasProseBegun || spoken >= MOST_LINES_OF_WORDS)) {
      break;
    }
  }
  return lines;
}

function isOnlyHeading(line, {title, date}) {
  if (line.title && titleKey(line.title) === titleKey(title)) {
    return !line.isProse && !hasKind(line, 'greeting');
  }
  if (line.dateSource === 'preached') {
    return !/[.!?] \p{Lu}\p{Ll}+ \p{Ll}/u.test(line.plain);
  }
  if (
    hasKind(line, 'site') ||
    (hasKind(line, 'date') &&
      hasKind(line, 'person', 'church') &&
      !line.isProse)
  ) {
    return true;
  }
  if (hasKind(line, 'date')) {
    // A date in words that was not chosen may open a story.
    const {found} = line;
    const isOurs = found.date === date || !/\p{L}/u.test(found.written);
    const mayBeSaid = line.isSpoken || ENDS_SENTENCE.test(line.plain);
    return line.dateSource === 'line' && isOurs && !mayBeSaid;
  }
  return (
    line.source === 'name' || (!line.isSpoken && !hasKind(line, 'passage'))
  );
}

/** Marks the lines that are no part of the sermon, now that its title and date are `chosen`. */
export function takeHeadingLines(lines, facts, chosen) {
  for (const [index, line] of lines.entries()) {
    // "## Details" goes with the fields beneath it.
    const below = lines.slice(index + 1).find(({isField}) => !isField);
    const headsFields =
      isHeading(line) && lines[index + 1]?.isField && below && isHeading(below);
    if (line.split && (headsFields || isOnlyHeading(line, chosen))) {
      [line, ...line.wrapped].forEach((one) => (one.isTaken = true));
      facts.removed.push({written: line.text, parts: line.split.parts});
    }
  }
}
