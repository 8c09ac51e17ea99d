import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {readPulpit} from '../../data/database/pulpit.js';
import {useScreenAwake} from '../../data/device/keepAwake.js';
import {useLibraryQuery} from '../../data/store/libraryQueries.js';

export function usePulpit(sermonId) {
  const navigation = useNavigation();
  useScreenAwake();
  // A thumb resting on the edge must not swipe the sermon away.
  useEffect(() => navigation.setOptions({gestureEnabled: false}), [navigation]);
  return useLibraryQuery({
    key: ['pulpit', sermonId],
    // Read once: a pull must not change the page under the preacher's eyes.
    once: true,
    read: (db) => readPulpit(db, sermonId),
  });
}
