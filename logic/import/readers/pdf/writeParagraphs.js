const HEADING_SIZE = 1.15;
const LONGEST_HEADING = 150;
const PARAGRAPH_GAP = 1.2;
const SHORTEST_FULL_LINE = 30;
const BULLET = /^[•◦▪■●○‣\uF0A7\uF0B7\uF0D8]\s*/;
const STARTS_ITEM =
  /^([•◦▪■●○‣\uF0A7\uF0B7\uF0D8]|(\(?(\d{1,3}|[A-Za-z]|[IVXivx]{2,5})[.)]|[-–*])\s)/;
const STARTS_LABEL = /^[A-Z][\w ]{1,20}:\s/;
const ENDS_SENTENCE = /[.!?:。！？]["'”’)\]]*$/;
const STARTS_LOWER = /^\p{Ll}/u;
const NEEDS_NO_SPACE = /(\S[-–—\xAD]|[\u3000-\u9FFF\uFF00-\uFFEF])$/;
const BROKEN_WORD = /(\p{L}+)-\n(\p{Ll}+)/gu;
const WORD = /\p{L}+(?:-\p{L}+)*/gu;

function commonest(weighed) {
  const totals = new Map();
  for (const [value, weight] of weighed) {
    totals.set(value, (totals.get(value) ?? 0) + weight);
  }
  return [...totals].sort(([, one], [, other]) => other - one)[0]?.[0];
}

/** Gives each line its `drop` from the one above, and the right `margin` of its column. */
function measure(lines) {
  let margin;
  lines.forEach((line, index) => {
    const above = lines[index - 1];
    const isColumnTop = above?.page !== line.page || above.y <= line.y;
    line.drop = isColumnTop ? null : (above.y - line.y) / line.size;
    margin = isColumnTop ? {right: 0} : margin;
    margin.right = Math.max(margin.right, line.right);
    line.margin = margin;
  });
}

// A line was wrapped if the next word would not have fitted on it.
function isFull(line, next) {
  const firstWord = /^\S{0,20}/.exec(next.text)[0];
  const letter = (next.right - next.left) / next.text.length;
  return line.right + (firstWord.length + 3) * letter > line.margin.right;
}

function isWrapped(line, next, isFirst) {
  const runsOn = !ENDS_SENTENCE.test(line.text) && STARTS_LOWER.test(next.text);
  const isLong = line.text.length >= SHORTEST_FULL_LINE;
  if (
    STARTS_ITEM.test(next.text) &&
    (BULLET.test(next.text) ||
      !isFull(line, next) ||
      ENDS_SENTENCE.test(line.text))
  ) {
    return false;
  }
  if (!isFull(line, next)) {
    // A quotation has a narrower measure than the page.
    return (
      runsOn && line.right - line.left > (line.margin.right - line.left) * 0.75
    );
  }
  const isIndented =
    next.drop !== null && next.left > line.left + next.size * 0.8;
  const hangs = isFirst && STARTS_ITEM.test(line.text);
  const startsAnew =
    (isIndented && !hangs && ENDS_SENTENCE.test(line.text)) ||
    (next.drop === null && ENDS_SENTENCE.test(line.text)) ||
    (isFirst && STARTS_LABEL.test(next.text)) ||
    line.text.includes('\t', 6);
  return runsOn || (!startsAnew && (isLong || NEEDS_NO_SPACE.test(line.text)));
}

/** Lines in groups, one a paragraph. A line's `isWrapped` says that the next goes on from it. */
function groupLines(lines) {
  measure(lines);
  const spacing =
    commonest(
      lines
        .slice(1)
        .map((next, index) => [next, lines[index]])
        .filter(([next, line]) => next.drop && isFull(line, next))
        .map(([next]) => [
          Math.round(next.drop * 20) / 20,
          STARTS_LOWER.test(next.text) ? 10 : 1,
        ]),
    ) ?? 1.2;
  const paragraphs = [];
  lines.forEach((next, index) => {
    const line = lines[index - 1];
    const paragraph = paragraphs[paragraphs.length - 1];
    const isClose =
      line &&
      Math.abs(line.size - next.size) < 0.6 &&
      next.drop <= spacing * PARAGRAPH_GAP;
    if (isClose) {
      line.isWrapped = isWrapped(line, next, !lines[index - 2]?.isWrapped);
    }
    // Short lines set close together are verse, or the lines of a heading.
    const isVerse =
      isClose &&
      next.drop !== null &&
      !lines[index - 2]?.isWrapped &&
      next.left < line.left + next.size * 4 &&
      !BULLET.test(next.text) &&
      !BULLET.test(paragraph[0].text);
    if (line?.isWrapped || isVerse) {
      paragraph.push(next);
    } else {
      paragraphs.push([next]);
    }
  });
  return paragraphs;
}

/** Tells "self-control" from "right-eousness", by how the rest of the document spells. */
function createHyphenTest(lines) {
  const text = lines.map((line) => line.text).join('\n');
  if (!text.includes('-\n')) {
    return () => true;
  }
  const words = new Set(
    text.replace(BROKEN_WORD, ' ').toLowerCase().match(WORD),
  );
  const has = (word) => words.has(word.toLowerCase());
  const breaksWords = [...text.matchAll(BROKEN_WORD)].some(([, start, end]) =>
    has(start + end),
  );
  return (line, next) => {
    const [, start, end] =
      new RegExp(BROKEN_WORD).exec(`${line.text}\n${next.text}`) ?? [];
    if (
      !start ||
      has(`${start}-${end}`) ||
      /^(self|well|half|non)$/i.test(start)
    ) {
      return true;
    }
    return (
      !has(start + end) &&
      has(start) &&
      (has(end) || (!breaksWords && start.length > 2))
    );
  };
}

function writeLines(lines, writer, keepsHyphen) {
  lines.forEach((line, index) => {
    const next = lines[index + 1];
    const last = line.runs[line.runs.length - 1];
    if (!line.isWrapped) {
      last.text += next ? '\n' : '';
    } else if (!NEEDS_NO_SPACE.test(line.text)) {
      last.text += ' ';
    } else if (!keepsHyphen(line, next)) {
      last.text = last.text.slice(0, -1);
    }
    line.runs.forEach(({text, look}) => writer.write(text, look));
  });
}

/** Rebuilds paragraphs, headings and bullets from a document's lines. */
export async function writeParagraphs(lines, writer, pause) {
  const bodySize = commonest(
    lines.map(({size, text}) => [Math.round(size), text.length]),
  );
  const largest = Math.max(
    ...lines
      .filter(({page, text}) => page === lines[0].page && text.length > 2)
      .map(({size}) => size),
  );
  const keepsHyphen = createHyphenTest(lines);
  await pause();
  for (const paragraph of groupLines(lines)) {
    const [{size, page, runs, text}] = paragraph;
    const length = paragraph.reduce((sum, line) => sum + line.text.length, 0);
    const isHeading =
      size >= bodySize * HEADING_SIZE && length <= LONGEST_HEADING;
    const isTitle = isHeading && size === largest && page === lines[0].page;
    const isItem = BULLET.test(text);
    runs[0].text = runs[0].text.replace(BULLET, '');
    writeLines(paragraph, writer, keepsHyphen);
    writer.endParagraph({
      heading: isHeading && (isTitle ? 1 : 2),
      isTitle,
      marker: isItem ? '-' : '',
    });
    await pause();
  }
}
