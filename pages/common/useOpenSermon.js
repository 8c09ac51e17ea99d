import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';

/** Opens the sermon of a row, at what a search matched in its text. The function stays the same, so that rows are not redrawn for it. */
export function useOpenSermon() {
  const navigation = useNavigation();
  return useCallback(
    ({id, match}) =>
      navigation.push('SermonDetail', {
        sermonId: id,
        terms: match && [...match.inText, ...match.mentions],
      }),
    [navigation],
  );
}
