import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {useSermonSearch} from '../../data/store/useSermonSearch.js';

export function useSermonList(filters) {
  const navigation = useNavigation();
  const search = useSermonSearch({filters});
  const openSermon = useCallback(
    ({id}) => navigation.push('SermonDetail', {sermonId: id}),
    [navigation],
  );
  return {search, openSermon};
}
