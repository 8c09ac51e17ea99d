import {themeKey} from '../contract/ids.js';
import {isLongerThan, LIMITS} from '../contract/limits.js';
import {chooseDate} from './chooseDate.js';
import {baseName, manuscriptTooLong} from './fileKinds.js';
import {readFrontMatter} from './heading/frontMatter.js';
import {readHeadingLines} from './heading/headingLines.js';
import {noFacts} from './heading/takeField.js';
import {shortTitle} from './heading/titles.js';
import {importError} from './importError.js';
import {proposeReferences} from './proposeReferences.js';
import {tidyText} from './tidyText.js';

// Keeps the first line's indent, which trimStart would not.
const withoutBlankEdges = (text) =>
  text.slice(text.lastIndexOf('\n', text.search(/\S/)) + 1).trimEnd();

function lastResortTitle(name, text) {
  const title =
    baseName(name ?? '')
      .replace(/\.\w+$/, '')
      .trim() || text.split('\n', 1)[0].trim();
  return isLongerThan(title, LIMITS.title) ? shortTitle(title) : title;
}

const distinctThemes = (names) =>
  names.filter(
    (name, index) =>
      names.findIndex((other) => themeKey(other) === themeKey(name)) === index,
  );

/**
 * Proposes a sermon from pasted or decoded text: `{title, manuscript, date,
 * unclearDate, themes, series, occasion, location, references, unlinkedCount,
 * isTextUnnamed, unreadText}`. What was not understood stays in the manuscript.
 * `unlinkedCount` is how many references lie past a sermon's limit.
 */
export function readSermonText(source, {name, isMarkdown = false} = {}) {
  const text = tidyText(source, isMarkdown).trimStart();
  if (!text) {
    throw importError('empty', 'empty');
  }
  const facts = noFacts();
  const {kept, rest} = readFrontMatter(text, facts);
  const body = withoutBlankEdges(readHeadingLines(rest, facts, isMarkdown));
  const manuscript = kept ? `${kept}\n\n${body}`.trimEnd() : body;
  if (isLongerThan(manuscript, LIMITS.manuscript)) {
    throw manuscriptTooLong();
  }
  const title = facts.title ?? lastResortTitle(name, text);
  const headingDate = facts.date ?? facts.lineDate ?? facts.fileDate;
  return {
    title,
    manuscript,
    ...chooseDate({headingDate, name, title}),
    themes: distinctThemes(facts.themes),
    series: facts.series ?? null,
    occasion: facts.occasion ?? null,
    location: facts.location ?? null,
    ...proposeReferences({...facts, title, name}, body, kept),
  };
}
