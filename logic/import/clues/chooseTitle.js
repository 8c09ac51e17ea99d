import {isWeak, rank, rivalOf} from './weigh.js';

const SHORTEST_TELLING_START = 8;

export const titleKey = (title) =>
  title.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '') || title;

// A file's name is often its title cut short.
function agree(one, other) {
  const [short, long] = one.length < other.length ? [one, other] : [other, one];
  return short.length < SHORTEST_TELLING_START
    ? short === long
    : long.includes(short);
}

/** `{title, otherTitle, isTitleGuessed, mentions}`, the last being the dates and passages within it. */
export function chooseTitle(clues) {
  // What is no title does not become one by holding a title's words.
  const real = clues.filter(({source}) => !/prose|filler/.test(source));
  const ranked = rank(
    'title',
    (real.length ? real : clues).map((clue) => ({
      ...clue,
      title: clue.value,
      value: titleKey(clue.value),
    })),
    agree,
  );
  const [best] = ranked;
  return {
    title: best.title,
    otherTitle: rivalOf(ranked, agree)?.title ?? null,
    isTitleGuessed: isWeak(best),
    mentions: best.split.mentions,
  };
}
