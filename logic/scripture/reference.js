import {t} from '../wording/index.js';
import {bookByCode, hasOneChapter, highestVerse} from './canon.js';

// A passage is a reference as it was read, which may not exist:
// {book, chapter, verse, part, lastChapter, lastVerse, lastPart, start, end, exists}.
// Whole chapters have null verses. `part` is the "b" of "31b".

const isWholeBook = ({book, chapter, lastChapter}) =>
  chapter === 1 && lastChapter === book.verses.length;

/** "Romans 8", "Psalm 23", or "Jude" for a book of one chapter. */
export const chapterName = (book, chapter) =>
  hasOneChapter(book) && chapter === 1
    ? book.name
    : `${book.singular} ${chapter}`;

export function passageLabel(passage) {
  const {book, chapter, verse, part, lastChapter, lastVerse, lastPart} =
    passage;
  if (verse === null) {
    if (isWholeBook(passage)) {
      return book.name;
    }
    const name = hasOneChapter(book) ? `${book.name} chapter` : book.name;
    if (chapter !== lastChapter) {
      return `${name} ${chapter}–${lastChapter}`;
    }
    return hasOneChapter(book)
      ? `${name} ${chapter}`
      : chapterName(book, chapter);
  }
  const first =
    book.verses.length === 1 && chapter === 1
      ? `${book.name} ${verse}${part}`
      : `${book.singular} ${chapter}:${verse}${part}`;
  if (chapter !== lastChapter) {
    return `${first}–${lastChapter}:${lastVerse}${lastPart}`;
  }
  return verse === lastVerse && part === lastPart
    ? first
    : `${first}-${lastVerse}${lastPart}`;
}

const pointExists = (book, chapter, verse) =>
  chapter >= 1 &&
  chapter <= book.highest.length &&
  (verse === null || (verse >= 1 && verse <= book.highest[chapter - 1]));

/** The passage from one `{chapter, verse, part}` to another, which may be the same. */
export function toPassage(book, from, to) {
  const {chapter} = from;
  const lastChapter = to.chapter;
  const hasVerses = from.verse !== null || to.verse !== null;
  const verse = hasVerses ? (from.verse ?? 1) : null;
  const lastVerse = hasVerses
    ? (to.verse ??
      book.verses[lastChapter - 1] ??
      book.highest[lastChapter - 1] ??
      1)
    : null;
  return {
    book,
    chapter,
    verse,
    part: from.part,
    lastChapter,
    lastVerse,
    lastPart: to.part,
    start: from.start,
    end: to.end,
    exists:
      pointExists(book, chapter, verse) &&
      (from === to ||
        (pointExists(book, lastChapter, lastVerse) &&
          (chapter < lastChapter ||
            (chapter === lastChapter && verse <= lastVerse)))),
  };
}

function pointProblem(book, chapter, verse) {
  if (pointExists(book, chapter, verse)) {
    return null;
  }
  if (chapter === 0 || verse === 0) {
    return t('scripture.problem.zero');
  }
  return chapter > book.highest.length
    ? t('scripture.problem.chapters', {
        book: book.name,
        count: book.verses.length,
      })
    : t('scripture.problem.verses', {
        chapter: chapterName(book, chapter),
        count: book.verses[chapter - 1] ?? highestVerse(book, chapter),
      });
}

/** Why a passage does not exist. */
export const passageProblem = ({
  book,
  chapter,
  verse,
  lastChapter,
  lastVerse,
}) =>
  pointProblem(book, chapter, verse) ??
  pointProblem(book, lastChapter, lastVerse) ??
  t('scripture.problem.backwards');

/** A passage's reference, with its `start` and `end` in the text. */
export function toPlacedReference(passage) {
  const {book, chapter, verse, lastChapter, lastVerse, start, end} = passage;
  const label = passage.label ?? passageLabel(passage);
  if (book.isOutside) {
    return {
      ...unparsedReference(label, t('scripture.problem.outside')),
      start,
      end,
    };
  }
  const isOneChapter = chapter === lastChapter;
  return {
    book_code: book.code,
    chapter,
    verse_start: verse,
    verse_end: isOneChapter && verse === lastVerse ? null : lastVerse,
    chapter_end: isOneChapter ? null : lastChapter,
    label,
    start,
    end,
  };
}

export function toReference(passage) {
  const {start, end, ...reference} = toPlacedReference(passage);
  return reference;
}

export const unparsedReference = (label, problem) => ({
  book_code: null,
  chapter: null,
  verse_start: null,
  verse_end: null,
  chapter_end: null,
  label,
  problem,
});

/** `{first, last}` as book * 1e6 + chapter * 1e3 + verse, or null if unparsed. */
export function referenceSpan(reference) {
  const {book_code, chapter, verse_start, verse_end, chapter_end} = reference;
  const book = bookByCode(book_code);
  if (!book || !chapter) {
    return null;
  }
  const isAll =
    !verse_start && isWholeBook({book, chapter, lastChapter: chapter_end});
  const lastChapter = isAll ? book.highest.length : (chapter_end ?? chapter);
  const lastVerse =
    verse_end ??
    (lastChapter === chapter ? verse_start : null) ??
    (highestVerse(book, lastChapter) || 1);
  const base = book.number * 1e6;
  return {
    first: base + chapter * 1e3 + (verse_start ?? 1),
    last: base + lastChapter * 1e3 + lastVerse,
  };
}

const spansOverlap = (one, other) =>
  one.first <= other.last && other.first <= one.last;

export function referencesOverlap(one, other) {
  const spans = [referenceSpan(one), referenceSpan(other)];
  return spans.every(Boolean) && spansOverlap(...spans);
}

/** The same for two references to the same verses, or two equal unparsed labels. */
export function referenceKey(reference) {
  const span = referenceSpan(reference);
  if (!span) {
    return `?${reference.label}`;
  }
  // "Psalm 51:1-19" is all of Psalm 51, though the Hebrew numbering goes on to 21.
  const {verses, highest} = bookByCode(reference.book_code);
  const index = (reference.chapter_end ?? reference.chapter) - 1;
  const isToEnd =
    reference.verse_start === 1 && reference.verse_end === verses[index];
  return `${span.first}-${span.last + (isToEnd ? highest[index] - verses[index] : 0)}`;
}

/** A parsed reference with the label that its numbers give. */
export function withLabel(reference) {
  const {book_code, chapter, verse_start, chapter_end} = reference;
  const lastVerse = verse_start ? referenceSpan(reference).last % 1e3 : null;
  return toReference(
    toPassage(
      bookByCode(book_code),
      {chapter, verse: verse_start ?? null, part: ''},
      {chapter: chapter_end ?? chapter, verse: lastVerse, part: ''},
    ),
  );
}

/** The reference from verse `first` to `last` of `book`, each chapter * 1000 + verse. */
export function referenceTo(book, first, last) {
  const [from, to] = [first, last].map((place) => ({
    chapter: Math.floor(place / 1e3),
    verse: place % 1e3,
    part: '',
  }));
  if (from.verse === 1 && to.verse === highestVerse(book, to.chapter)) {
    const isAll = from.chapter === 1 && to.chapter === book.highest.length;
    from.verse = null;
    to.verse = null;
    to.chapter = isAll ? book.verses.length : to.chapter;
  }
  return toReference(toPassage(book, from, to));
}
