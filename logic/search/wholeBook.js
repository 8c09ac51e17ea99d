import {bookByCode} from '../scripture/index.js';

/** The reference that covers a book. */
export const wholeBook = (code) => ({
  book_code: code,
  chapter: 1,
  chapter_end: bookByCode(code)?.verses.length,
  verse_start: null,
  verse_end: null,
});
