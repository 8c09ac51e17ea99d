import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';

/** Opens the sermon of a row. The function stays the same, so that rows are not redrawn for it. */
export function useOpenSermon() {
  const navigation = useNavigation();
  return useCallback(
    ({id}) => navigation.push('SermonDetail', {sermonId: id}),
    [navigation],
  );
}
