import {useNavigation} from '@react-navigation/native';
import {listChapterCitations} from '../../data/database/scriptureIndex.js';
import {useLibraryQuery} from '../../data/store/libraryQueries.js';
import {groupCitations} from '../../logic/scripture/groupCitations.js';
import {withLabel} from '../../logic/scripture/reference.js';

export function useScriptureChapter({bookCode, chapter}) {
  const navigation = useNavigation();
  const whole = withLabel({book_code: bookCode, chapter});
  const query = useLibraryQuery({
    key: ['scripture', bookCode, chapter],
    read: async (db) =>
      groupCitations(await listChapterCitations(db, bookCode, chapter)),
  });
  const openList = ({label}, filters) =>
    navigation.push('SermonList', {title: label, filters});
  return {
    title: whole.label,
    query,
    openSermons: () => openList(whole, {reference: whole}),
    openReference: (reference) =>
      openList(reference, {exactReference: reference}),
  };
}
