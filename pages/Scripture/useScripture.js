import {useNavigation} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {countSermonsByBook} from '../../data/database/scriptureIndex.js';
import {useLibraryQuery} from '../../data/store/libraryQueries.js';
import {BOOKS, bookByCode, hasOneChapter} from '../../logic/scripture/canon.js';

const OLD_TESTAMENT_BOOKS = 39;

export function useScripture() {
  const navigation = useNavigation();
  const [wantsOnlyCited, setOnlyCited] = useState(false);
  const query = useLibraryQuery({
    key: ['scripture'],
    read: countSermonsByBook,
  });
  const isCited = ({code}) => Boolean(query.data?.[code]);
  const citedBooks = BOOKS.filter(isCited).length;
  const onlyCited = wantsOnlyCited && citedBooks > 0;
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
        ? navigation.push('ScriptureChapter', {bookCode, chapter: 1})
        : navigation.push('ScriptureBook', {bookCode}),
    [navigation],
  );
  return {query, testaments, citedBooks, onlyCited, setOnlyCited, openBook};
}
