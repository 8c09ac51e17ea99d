import {AppError} from '../contract/AppError.js';
import {themeKey} from '../contract/ids.js';
import {isLongerThan, LIMITS} from '../contract/limits.js';
import {t} from '../wording/index.js';
import {chooseDate} from './clues/chooseDate.js';
import {chooseReferences} from './clues/chooseReferences.js';
import {chooseTitle, titleKey} from './clues/chooseTitle.js';
import {readPath} from './clues/readPath.js';
import {manuscriptTooLong} from './fileKinds.js';
import {
  addDate,
  addParts,
  addPassages,
  addTitle,
  noFacts,
  placeOf,
} from './heading/facts.js';
import {withoutTakenLines} from './heading/firstLines.js';
import {readFrontMatter} from './heading/frontMatter.js';
import {readHeadingLines, takeHeadingLines} from './heading/headingLines.js';
import {splitLine} from './heading/splitLine.js';
import {importError} from './importError.js';
import {splitClosingNotes, withoutMarkup} from './setAside.js';
import {tidyText} from './tidyText.js';

const MOST_PAGE_HEADERS = 6;

// Keeps the first line's indent, which trimStart would not.
const withoutBlankEdges = (text) =>
  text.slice(text.lastIndexOf('\n', text.search(/\S/)) + 1).trimEnd();

const paragraphs = (...texts) => texts.filter(Boolean).join('\n\n');

const distinctThemes = (names) =>
  names.filter(
    (name, index) =>
      names.findIndex((other) => themeKey(other) === themeKey(name)) === index,
  );

function readDocumentClues({styledTitle, pageHeaders = [], properties}, facts) {
  const isShort = (text) => text && text.length <= LIMITS.title;
  if (isShort(styledTitle)) {
    // Even a bare passage is the title, if the document's own name for itself agrees.
    const split = splitLine(styledTitle);
    const isMeant =
      properties?.title?.startsWith(styledTitle) &&
      split.parts[0]?.kind === 'passage';
    const title = split.title || (isMeant ? styledTitle : '');
    addTitle(facts, 'style', styledTitle, {...split, title});
  }
  if (isShort(properties?.title)) {
    addTitle(facts, 'property', properties.title.replace(/\.\w{3,4}$/, ''));
  }
  for (const [index, written] of pageHeaders.entries()) {
    const split =
      index < MOST_PAGE_HEADERS && isShort(written) && splitLine(written);
    if (split) {
      addTitle(facts, 'pageHeader', written, split);
      addParts(facts, split, 'pageHeader');
    }
    facts.removed.push({written, parts: split.parts ?? [{kind: 'other'}]});
  }
}

/** The lines that left the manuscript and say more than the sermon's fields do. */
function leftoverLines(removed, {title, date, occasion, location}) {
  const isStored = ({kind, text, found}) =>
    ['passage', 'page'].includes(kind) ||
    (kind === 'date' && Object.values(found.readings).includes(date)) ||
    (text &&
      [title, occasion, location].some(
        (field) => field && titleKey(field).includes(titleKey(text)),
      ));
  const lines = removed
    .filter(({parts}) => !parts.every(isStored))
    .map(({written}) => written);
  return [...new Set(lines)].join('\n');
}

/**
 * Proposes a sermon from text, which was pasted if it has no `name`. The other
 * options are readDocument's clues; `isMarked` is for text with Markdown's marks.
 *
 * The proposal has a sermon's `title`, `summary`, `manuscript`, `notes`, `themes`,
 * `series`, `occasion`, `location` and `references`; the `date`, `church` and `town`
 * of its preaching; and what the review should point out (see `noteOn`), among it
 * `alternatives`: `{title, date, passage}`, each null unless strong clues disagree.
 */
export function readSermonText(source, options = {}) {
  const {name, isMarkdown = false, isMarked = isMarkdown} = options;
  const {styledTitle, leftOut = []} = options;
  const text = tidyText(source, isMarkdown).trimStart();
  if (!text) {
    throw importError('empty', 'empty');
  }
  const facts = noFacts(!name);
  const rest = readFrontMatter(text, facts);
  const {text: unmarked, asides = []} = isMarkdown
    ? withoutMarkup(rest)
    : {text: rest};
  const lines = readHeadingLines(unmarked, facts, {
    isMarked,
    name,
    styledTitle,
    author: options.properties?.author,
  });
  readDocumentClues(options, facts);
  const path = name ? readPath(name, facts) : null;
  if (!facts.titles.length) {
    addTitle(facts, 'filler', text.split('\n', 1)[0].trim());
  }

  const {title, otherTitle, isTitleGuessed, mentions} = chooseTitle(
    facts.titles,
  );
  for (const {found, reference} of mentions) {
    if (found) {
      addDate(facts, 'mention', found);
    } else {
      addPassages(facts, 'inTitle', [reference]);
    }
  }
  const {date, unclearDate, otherDate} = chooseDate(facts.dates);
  takeHeadingLines(lines, facts, {title, date});
  const {manuscript, closing} = splitClosingNotes(
    withoutBlankEdges(withoutTakenLines(unmarked, lines)),
  );
  const fields = {
    title,
    date,
    summary: facts.summary ?? '',
    series: facts.series ?? null,
    occasion: facts.occasion ?? facts.churchDay ?? null,
    ...placeOf(facts, title),
  };
  const ownNotes = paragraphs(leftoverLines(facts.removed, fields), closing);
  const notes = paragraphs(
    ownNotes,
    ...asides,
    ...leftOut.map((part) => part.text),
  );
  if (isLongerThan(manuscript, LIMITS.manuscript)) {
    throw manuscriptTooLong();
  }
  if (isLongerThan(notes, LIMITS.notes)) {
    throw new AppError('too_large', t('importing.notesTooLong'));
  }
  const {otherPassage, ...passages} = chooseReferences(
    facts,
    manuscript,
    paragraphs(fields.summary, ownNotes),
  );
  return {
    ...fields,
    ...passages,
    folderSeries:
      path?.folderSeries &&
      !titleKey(path.folderSeries).includes(titleKey(title))
        ? path.folderSeries
        : null,
    isAside: path?.isAside ?? false,
    manuscript,
    notes,
    themes: distinctThemes(facts.themes),
    unclearDate,
    isTitleGuessed,
    leftOutNotes: leftOut.map(({note}) => note),
    alternatives: {title: otherTitle, date: otherDate, passage: otherPassage},
  };
}
