// A longer silence is left out, so that one stray date cannot bury the graph.
const LONGEST_GAP_SHOWN = 5;

/** The graph's years, earliest first, with empty ones between those that count. */
export function yearBars(sermonsByYear) {
  const bars = [];
  for (const bar of [...sermonsByYear].reverse()) {
    const next = bars.length ? bars[bars.length - 1].year + 1 : bar.year;
    const gap = bar.year - next > LONGEST_GAP_SHOWN ? 0 : bar.year - next;
    for (let step = 0; step < gap; step += 1) {
      bars.push({year: next + step, preached: 0, unpreached: 0});
    }
    bars.push(bar);
  }
  return bars;
}

/**
 * The `room` bars that hold `year`, counting pages back from the latest, with a
 * year from the `earlier` and `later` pages where there are any.
 */
export function barsAround(bars, year, room) {
  const after = bars.filter((bar) => year !== null && bar.year > year).length;
  const pagesBack = Math.floor(Math.min(after, bars.length - 1) / room);
  const end = bars.length - Math.max(0, pagesBack) * room;
  const start = Math.max(0, end - room);
  return {
    bars: bars.slice(start, end),
    earlier: bars[start - 1]?.year,
    later: bars[end]?.year,
  };
}
