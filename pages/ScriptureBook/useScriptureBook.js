import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {countSermonsByChapter} from '../../data/database/scriptureIndex.js';
import {useLibraryQuery} from '../../data/store/libraryQueries.js';
import {bookByCode} from '../../logic/scripture/index.js';

export function useScriptureBook({bookCode, mainOnly}) {
  const navigation = useNavigation();
  const book = bookByCode(bookCode);
  const query = useLibraryQuery({
    key: ['scripture', bookCode, {mainOnly}],
    read: (db) => countSermonsByChapter(db, bookCode, mainOnly),
  });
  return {
    book,
    query,
    openChapter: useCallback(
      (chapter) =>
        navigation.push('ScriptureChapter', {bookCode, chapter, mainOnly}),
      [navigation, bookCode, mainOnly],
    ),
    openSermons: () =>
      navigation.push('SermonList', {
        title: book.name,
        filters: {book: bookCode, mainOnly},
      }),
  };
}
