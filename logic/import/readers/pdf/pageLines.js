// Gaps are in units of the type's size.
const TOUCHING = 0.05;
const SPACE_GAP = 0.2;
const WIDE_GAP = 1;
const TAB_GAP = 2;
// Letters drawn further apart than this belong to different lines or columns.
const NEAR_IN_ORDER = 100;
// After a longer step, something else was drawn between, such as the raised "st" of "1st".
const LETTER_AND_SPACE = 2;
const FEWEST_COLUMN_LINES = 4;
const RTL_LETTER = '\\u0590-\\u065F\\u0670-\\u06EF\\uFB1D-\\uFEFC';
const RIGHT_TO_LEFT = new RegExp(`[${RTL_LETTER}]+( +[${RTL_LETTER}]+)*`, 'g');

const STAND_INS = /[A-Za-z\uF020-\uF0FF]/;
const TIGHT_MARKER = /^(\d{1,3}|[A-Za-z]|[IVX]{2,5})[.)](?=\p{Lu}\p{Ll})/u;

const lookOfFont = (name) => ({
  isSymbol: /(^|\+)(Symbol(MT)?|StandardSym\w+)(,|$)/.test(name),
  isBold: /bold|black|heavy|demi|cmbx/i.test(name),
  isItalic: /italic|oblique|-(bold)?it$|cmti/i.test(name),
});

/** Cuts a line into runs of one font, and wherever a tab or a column's edge leaves a gap. */
function cutIntoRuns({spans, baseline}) {
  const runs = [];
  for (const {chars, fontName, fontSize: size} of spans) {
    let run = null;
    for (const {char, bbox, sequenceIndex: order} of chars) {
      if (char !== ' ') {
        if (
          !run ||
          bbox.x - run.right >
            size * (run.text.endsWith(' ') ? WIDE_GAP : SPACE_GAP) ||
          order - run.lastOrder > LETTER_AND_SPACE ||
          run.lastOrder - order > NEAR_IN_ORDER
        ) {
          run = {
            text: '',
            left: bbox.x,
            y: baseline,
            size,
            order,
            look: lookOfFont(fontName),
          };
          runs.push(run);
        }
        run.right = bbox.x + bbox.width;
        run.lastOrder = order;
      }
      if (runs.length) {
        runs[runs.length - 1].text += char;
      }
    }
  }
  return runs;
}

// Hebrew and Arabic come in the order that they lie on the page.
const inReadingOrder = (text) =>
  text.replace(RIGHT_TO_LEFT, (words) => [...words].reverse().join(''));

function finishLine(runs) {
  const {size, y} = runs.reduce((most, run) =>
    run.text.length > most.text.length ? run : most,
  );
  runs.sort((one, other) => one.left - other.left);
  runs.forEach((run, index) => {
    const gap = (runs[index + 1]?.left ?? Infinity) - run.right;
    const text = run.right < run.left ? run.text : inReadingOrder(run.text);
    const space = gap === Infinity ? '' : gap > size * TAB_GAP ? '\t' : ' ';
    // The space that was left for a raised letter is filled by it.
    const close = Math.abs(gap) < size * TOUCHING ? text.trimEnd() : text;
    run.text = gap > size * SPACE_GAP ? text.trimEnd() + space : close;
    // Text that is really Greek already says so; only Latin letters are stand-ins.
    run.look.font =
      run.look.isSymbol && STAND_INS.test(run.text) ? 'Symbol' : null;
    run.look.isRaised = run.size < size * 0.8 && run.y >= y;
  });
  runs[0].text = runs[0].text.replace(TIGHT_MARKER, '$& ');
  const text = runs.map((run) => run.text).join('');
  return {
    runs,
    text,
    size,
    y,
    left: runs[0].left,
    right: runs[runs.length - 1].right,
  };
}

/**
 * A page's lines in reading order: `{runs, text, left, right, y, size}`. That is from
 * the top down, unless the page was drawn one column after another.
 */
export function pageLines(page) {
  const runs = page.lines.flatMap(cutIntoRuns);
  const leapsBack = runs.filter(
    (run, index) => run.order < runs[index - 1]?.order - NEAR_IN_ORDER,
  );
  if (leapsBack.length >= FEWEST_COLUMN_LINES) {
    runs.sort((one, other) => one.order - other.order);
  }
  const lines = [];
  let last;
  for (const run of runs) {
    // A raised verse number is a little off its line.
    if (
      last &&
      Math.abs(last.y - run.y) < Math.min(last.size, run.size) * 0.8
    ) {
      lines[lines.length - 1].push(run);
    } else {
      lines.push([run]);
    }
    last = run;
  }
  return lines.map(finishLine);
}
