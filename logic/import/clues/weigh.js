// A clue is `{source, value}`: where a title, date or main passage was seen, and
// what it says there. This table is all that ranks one source above another.
const WEIGHTS = {
  title: {
    label: 200,
    style: 90,
    heading: 70,
    firstLine: 60,
    laterLine: 45,
    churchDay: 42,
    fileName: 40,
    folder: 35,
    name: 32,
    pageHeader: 28,
    sentence: 25,
    subheading: 20,
    property: 16,
    letterhead: 14,
    passage: 12,
    inSection: 11,
    prose: 10,
    filler: 2,
  },
  date: {
    preached: 200,
    label: 80,
    title: 75,
    frontMatter: 72,
    fileName: 70,
    line: 65,
    folder: 50,
    pageHeader: 48,
    timestamp: 45,
    mention: 25,
    posted: 20,
    // Perhaps a story's first words: offered, but never chosen alone.
    story: 0,
  },
  passage: {
    label: 200,
    title: 140,
    calledText: 85,
    line: 75,
    fileName: 72,
    otherField: 70,
    inTitle: 59,
    underQuotation: 58,
    reading: 55,
    summary: 52,
    announced: 50,
    pageHeader: 45,
    firstMention: 35,
    chapterInName: 34,
    mention: 10,
  },
};
const STRONG = 60;
const WEAK = 30;
// The part of its weight that a clue lends to another that says the same.
const AGREEMENT = 0.5;

/**
 * Clues to a 'title', 'date' or 'passage', best first, each with its `weight` and
 * `score`. Each other source that `agree`s with a clue counts once towards its
 * score, as does any `bonus` that it came with.
 */
export function rank(subject, clues, agree) {
  const weights = WEIGHTS[subject];
  const ranked = clues
    .map((clue) => {
      const allies = new Set(
        clues
          .filter(({source}) => source !== clue.source)
          .filter(({value}) => agree(value, clue.value))
          .map(({source}) => source),
      );
      const weight = weights[clue.source];
      const score = [...allies].reduce(
        (sum, source) => sum + weights[source] * AGREEMENT,
        weight + (clue.bonus ?? 0),
      );
      return {...clue, weight, score};
    })
    .sort((one, other) => other.score - one.score);
  // Of the clues that say what won, the weightiest says it best.
  const best = ranked
    .filter(({value}) => agree(value, ranked[0].value))
    .reduce(
      (one, other) => (other.weight > one.weight ? other : one),
      ranked[0],
    );
  return best ? [best, ...ranked.filter((clue) => clue !== best)] : [];
}

/** A strong clue from elsewhere that disagrees with the best one, if there is one. */
export function rivalOf([best, ...others], agree) {
  const agreeing = others.filter(({value}) => agree(value, best.value));
  const sources = new Set([best, ...agreeing].map(({source}) => source));
  return others.find(
    ({weight, source}) => weight >= STRONG && !sources.has(source),
  );
}

export const isWeak = ({score}) => score < WEAK;

export const byWeight = (subject, clues) =>
  [...clues].sort(
    (one, other) =>
      WEIGHTS[subject][other.source] - WEIGHTS[subject][one.source],
  );
