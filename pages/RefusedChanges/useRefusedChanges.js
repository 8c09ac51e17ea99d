import {useNavigation} from '@react-navigation/native';
import {listRefusedChanges} from '../../data/database/refusedChanges.js';
import {useLibraryQuery} from '../../data/store/libraryQueries.js';

export function useRefusedChanges() {
  const navigation = useNavigation();
  return {
    changes: useLibraryQuery({
      key: ['refusedChanges'],
      read: listRefusedChanges,
    }),
    open({table, id, sermon_id}) {
      if (table === 'sermon_drafts') {
        navigation.navigate('SermonEditor', {sermonId: sermon_id});
      } else if (sermon_id) {
        navigation.push('SermonDetail', {sermonId: sermon_id});
      } else if (table === 'engagements') {
        navigation.navigate('EngagementForm', {engagementId: id});
      } else if (table === 'public_profiles') {
        navigation.push('PublicProfile');
      }
    },
  };
}
