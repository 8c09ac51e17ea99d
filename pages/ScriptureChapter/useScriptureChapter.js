import {useNavigation} from '@react-navigation/native';
import {listChapterCitations} from '../../data/database/scriptureIndex.js';
import {useLibraryQuery} from '../../data/store/libraryQueries.js';
import {withLabel} from '../../logic/scripture/reference.js';

export function useScriptureChapter({bookCode, chapter, mainOnly}) {
  const navigation = useNavigation();
  const whole = withLabel({book_code: bookCode, chapter});
  const query = useLibraryQuery({
    key: ['scripture', bookCode, chapter, {mainOnly}],
    read: (db) => listChapterCitations(db, bookCode, chapter, mainOnly),
  });
  const openList = ({label}, filters) =>
    navigation.push('SermonList', {
      title: label,
      filters: {...filters, mainOnly},
    });
  return {
    title: whole.label,
    query,
    openSermons: () => openList(whole, {reference: whole}),
    openReference: (reference) =>
      openList(reference, {exactReference: reference}),
  };
}
