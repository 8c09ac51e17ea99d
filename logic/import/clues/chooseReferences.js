import {LIMITS} from '../../contract/limits.js';
import {
  addReferences,
  bookByCode,
  findReadings,
  referencesOverlap,
} from '../../scripture/index.js';
import {byWeight, rank, rivalOf} from './weigh.js';

// A sermon's text, quoted in full, ends with the first paragraph or about this far in.
const OPENING_LENGTH = 1500;
// A preacher may tell a story first, but names the text among the first few passages.
const MENTIONS_WEIGHED = 8;
const LATEST_ANNOUNCEMENT = 6000;
const NARROWING_REACH = 500;
const BONUS_PER_RETURN = 6;
const MOST_RETURNS = 5;
const GOSPELS = ['MAT', 'MRK', 'LUK', 'JHN'];

const CALLED_TEXT =
  /\b(?:(?:our|my|sermon|today['’]s|morning['’]s|evening['’]s) (?:text|passage)|(?:text|passage) (?:for )?(?:today|this|tonight)|the text is)\b(?!.*\bnot\b)[^.?!\n]*$/i;
const CALLED_TEXT_AFTER =
  /^[^.?!\n]{0,12}\b(?:sermon|is (?:our|my|the)(?: \w+)?) text\b/i;
const ANNOUNCED =
  /\b(?:turn(?:ing)?|open|bibles?|read(?:ings?)?|lessons?|gospel|word of (?:the Lord|God)|today|tonight|this (?:morning|evening)|look(?:ing)? at|study|focus|we(?:['’]re| are|['’]ll be|['’]re go(?:nna|ing to) be) in)\b[^.?!\n]*$/i;
const ENDS_QUOTATION = /(?:^|\n|["”*_] ?|[-–—]) *(?:> *)?[([]?(?:St\.? )?$/;
const LOOKS_BACK = /\b(?:last|next) (?:week|sunday|time)\b[^.?!\n]*$/i;
const VERSE_WORD = /\b(?:verses?|vv\.?) /gi;
const STARTS_READING =
  /\b(?:begin|start|pick)[a-z ]{0,12} (?:at|in|with|from) /i;
const ADDRESS_BEFORE = /(?:\/\/|\]\(|www\.)\S*$/;
const ADDRESS_AFTER = /^\S*\.(?:jpe?g|png|gif|webp|svg|mp[34]|pdf|html?)\b/i;

export const withPrimary = (references, primary) => {
  const main =
    primary ?? references.find(({book_code}) => book_code) ?? references[0];
  return references.map((reference) => ({
    ...reference,
    is_primary: reference === main,
  }));
};

const before = (text, {start}, length) =>
  text.slice(Math.max(0, start - length), start);
const after = (text, {end}, length) => text.slice(end, end + length);

/** The references in `text`, apart from those in a link's address or a picture's name. */
function citedIn(text) {
  const isCited = (found) =>
    (/[\s(]/.test(text[found.start - 1] ?? ' ') &&
      /^\W?(?:\s|$)/.test(after(text, found, 2))) ||
    !(
      ADDRESS_BEFORE.test(before(text, found, 200)) ||
      ADDRESS_AFTER.test(after(text, found, 100))
    );
  return text ? findReadings(text).filter(isCited) : [];
}

const inOneChapter = (one, other) =>
  one.book_code === other.book_code && one.chapter === other.chapter;

function sourceOf(mention, body, isFirst) {
  const lead = before(body, mention, 90);
  if (LOOKS_BACK.test(lead)) {
    return 'mention';
  }
  if (
    CALLED_TEXT.test(lead) ||
    CALLED_TEXT_AFTER.test(after(body, mention, 40))
  ) {
    return 'calledText';
  }
  const isOpening = isFirst && mention.start < OPENING_LENGTH;
  if (isOpening && ENDS_QUOTATION.test(lead)) {
    return 'underQuotation';
  }
  if (mention.start > LATEST_ANNOUNCEMENT) {
    return 'mention';
  }
  if (ANNOUNCED.test(lead)) {
    return 'announced';
  }
  return isFirst ? 'firstMention' : 'mention';
}

// One verse is more often quoted from the text than the text itself.
const isRead = (verses, words) =>
  verses?.verse_start && (verses.verse_end || STARTS_READING.test(words));

/** The verses that the words just after a bare chapter's mention name. */
function versesAfter(mention, next, body) {
  const reach = Math.min(
    NARROWING_REACH,
    (next?.start ?? Infinity) - mention.end,
  );
  const text = after(body, mention, reach);
  const chapter = `${bookByCode(mention.book_code).name} ${mention.chapter}`;
  return [...text.matchAll(VERSE_WORD)].flatMap(({index}) => {
    const [verses] = findReadings(`${chapter}, ${text.substr(index, 60)}`);
    return isRead(verses, before(text, {start: index}, 25)) ? verses : [];
  });
}

/** "Open Exodus 13. We are in verses 17 to 22" is Exodus 13:17-22. */
function narrowed(chapter, found, body) {
  // Under a line that only names the chapter come the verses of the first point.
  const isOwnLine =
    /^\W{0,3}\n/.test(after(body, chapter, 4)) &&
    /(?:^|\n|:)[\s>*#]*$/.test(before(body, chapter, 20));
  if (chapter.verse_start || chapter.chapter_end || isOwnLine) {
    return chapter;
  }
  const verses = found.slice(0, MENTIONS_WEIGHED).flatMap((mention, index) => {
    if (
      !inOneChapter(mention, chapter) ||
      mention.start > chapter.start + LATEST_ANNOUNCEMENT
    ) {
      return [];
    }
    if (!mention.verse_start) {
      return versesAfter(mention, found[index + 1], body);
    }
    const words = body.slice(Math.max(0, mention.start - 25), mention.end);
    return isRead(mention, words) ? mention : [];
  });
  return verses.find(({verse_end}) => verse_end) ?? verses[0] ?? chapter;
}

function weighPassages(named, found, body) {
  const inProse = found.slice(0, MENTIONS_WEIGHED).map((value, index) => ({
    source: sourceOf(value, body, index === 0),
    value,
  }));
  // Of several passages under one label, the first is the text.
  const isLater = ({source}, index) =>
    ['label', 'title', 'line'].includes(source) &&
    named
      .slice(0, index)
      .some((one) => one.source === source && one.value.book_code);
  const clues = [
    ...named.filter((clue, index) => !isLater(clue, index)),
    ...inProse,
  ]
    .filter(({value}) => value.book_code)
    .slice(0, MENTIONS_WEIGHED * 4)
    .map(({source, value}) => {
      const returns = found.filter((one) => inOneChapter(one, value)).length;
      // Of a day's readings, the Gospel is most often the one that is preached.
      const isGospel =
        ['reading', 'otherField'].includes(source) &&
        GOSPELS.includes(value.book_code);
      const count = Math.min(returns, MOST_RETURNS) + (isGospel ? 1.5 : 0);
      return {source, value, bonus: count * BONUS_PER_RETURN};
    });
  return rank('passage', clues, referencesOverlap);
}

/**
 * The sermon's passages, each once, with the main one first. `otherPassage` is a
 * label that another strong clue gives. `isTextUnnamed` says that the main one is
 * only a passing mention. `unreadText` is a named text that is no passage.
 */
export function chooseReferences({passages, summary, unreadText}, body, notes) {
  const found = citedIn(body);
  const inSummary = citedIn(summary)
    .slice(0, 1)
    .map((value) => ({source: 'summary', value}));
  const ranked = weighPassages([...passages, ...inSummary], found, body);
  const [best] = ranked;
  const isInProse = found.includes(best?.value);
  // A file's name or a summary often gives only the chapter, ahead of the whole text.
  const loose = /summary|chapterInName/.test(best?.source) && {
    ...best.value,
    start: 0,
    end: 0,
  };
  const main =
    isInProse || loose
      ? narrowed(loose || best.value, found, body)
      : best?.value;
  const named = byWeight('passage', passages)
    .filter(({source}) => source !== 'chapterInName')
    .map(({value}) => value);
  // A reading that cannot be linked keeps its place ahead of the main passage.
  const leading = named.slice(0, Math.max(0, named.indexOf(main)));
  const all = addReferences(
    [],
    [
      ...leading.filter(({book_code}) => !book_code),
      ...(main ? [main] : []),
      ...[...named, ...found].filter(({label}) => label === main?.label),
      ...named,
      ...found.filter((one) => one !== best?.value),
      ...citedIn(notes),
    ],
  );
  const rival = best && rivalOf(ranked, referencesOverlap);
  const isAmongText = ({value}) =>
    passages.some(
      (one) =>
        one.source === best.source && referencesOverlap(one.value, value),
    );
  const openingEnd = Math.max(OPENING_LENGTH, body.indexOf('\n\n'));
  return {
    references: withPrimary(all.slice(0, LIMITS.referencesPerSermon)),
    unlinkedCount: Math.max(0, all.length - LIMITS.referencesPerSermon),
    otherPassage: (rival && !isAmongText(rival) && rival.value.label) || null,
    isTextUnnamed:
      /mention/i.test(best?.source) && best.value.start > openingEnd,
    unreadText: (best?.source !== 'label' && unreadText) || null,
  };
}
