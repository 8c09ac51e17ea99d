import {withoutPageNumber} from '../common/createWriter.js';

const LINES_AN_EDGE = 3;
const MARGIN = 0.16;
const CLEAR_GAP = 1.5;

/** The few lines at the top or foot of a page that stand clear of the rest. */
function edgeLines(inward, isInMargin) {
  const near = inward.slice(0, LINES_AN_EDGE).filter(isInMargin);
  const standsClear = (line, index) =>
    !(Math.abs(line.y - inward[index + 1]?.y) < line.size * CLEAR_GAP);
  return near.slice(0, near.map(standsClear).lastIndexOf(true) + 1);
}

function marginLines({lines, height}) {
  const downward = [...lines].sort((one, other) => other.y - one.y);
  return [
    ...edgeLines(downward, ({y}) => y > height * (1 - MARGIN)),
    ...edgeLines(downward.reverse(), ({y}) => y < height * MARGIN),
  ];
}

const keyOf = ({text, y, size}) =>
  [text.replace(/[\d\s]+/g, ''), Math.round(y / 4), Math.round(size)].join();

/** The running headers, footers and page numbers of `pages`, which are `{lines, height}`. */
export function findRunningLines(pages) {
  const candidates = pages.flatMap(marginLines);
  const counts = new Map();
  for (const key of candidates.map(keyOf)) {
    counts.set(key, (counts.get(key) ?? 0) + 1);
  }
  // Left and right pages may differ, and the first may have none.
  const often = Math.max(2, Math.floor(pages.length / 3));
  const hasPageNumber = ({text}) =>
    text.length < 80 &&
    /\d\W*$|^\W*(page )?\d+(\t|$)/i.test(text) &&
    withoutPageNumber(text) !== text.trim();
  return new Set(
    candidates.filter(
      (line) => counts.get(keyOf(line)) >= often || hasPageNumber(line),
    ),
  );
}
