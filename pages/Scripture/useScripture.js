import {useNavigation} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {
  readLocalValue,
  writeLocalValue,
} from '../../data/database/localValues.js';
import {countSermonsByBook} from '../../data/database/scriptureIndex.js';
import {
  useLibraryMutation,
  useLibraryQuery,
} from '../../data/store/libraryQueries.js';
import {BOOKS, bookByCode, hasOneChapter} from '../../logic/scripture/canon.js';

const OLD_TESTAMENT_BOOKS = 39;
const MAIN_ONLY = 'scripture_main_only';

const readBooks = async (db) => ({
  ...(await countSermonsByBook(db)),
  mainOnly: await readLocalValue(db, MAIN_ONLY, false),
});
const keepMainOnly = (db, mainOnly) =>
  db.write((tx) => writeLocalValue(tx, MAIN_ONLY, mainOnly));

export function useScripture() {
  const navigation = useNavigation();
  const [wantsOnlyCited, setOnlyCited] = useState(false);
  const query = useLibraryQuery({
    key: ['scripture'],
    read: readBooks,
  });
  const choice = useLibraryMutation(keepMainOnly);
  const {all = {}, main = {}, mainOnly: kept} = query.data ?? {};
  // The switch moves at once, and holds for this visit even if it cannot be stored.
  const mainOnly = choice.variables ?? kept;
  const counts = mainOnly ? main : all;
  const coverage = {
    all: Object.keys(all).length,
    main: Object.keys(main).length,
  };
  const isCited = ({code}) => Boolean(counts[code]);
  const onlyCited = wantsOnlyCited && BOOKS.some(isCited);
  const testaments = [
    ['oldTestament', BOOKS.slice(0, OLD_TESTAMENT_BOOKS)],
    ['newTestament', BOOKS.slice(OLD_TESTAMENT_BOOKS)],
  ]
    .map(([name, books]) => ({
      name,
      books: onlyCited ? books.filter(isCited) : books,
    }))
    .filter(({books}) => books.length);
  const openBook = useCallback(
    (bookCode) =>
      hasOneChapter(bookByCode(bookCode))
        ? navigation.push('ScriptureChapter', {bookCode, chapter: 1, mainOnly})
        : navigation.push('ScriptureBook', {bookCode, mainOnly}),
    [navigation, mainOnly],
  );
  return {
    query,
    counts,
    coverage,
    testaments,
    mainOnly,
    setMainOnly: choice.mutate,
    onlyCited,
    setOnlyCited,
    openBook,
  };
}
