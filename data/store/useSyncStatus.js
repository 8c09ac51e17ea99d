import {useNavigation} from '@react-navigation/native';
import {useCallback, useMemo, useSyncExternalStore} from 'react';
import {useSelector, useStore} from 'react-redux';
import {describeSync} from '../../logic/syncStatus.js';
import {readLocale} from '../device/locale.js';

/** Whether this device has ever fetched the library, so that an empty list is truly empty. */
export const useHasPulled = () =>
  useSelector(({sync}) => sync.lastSyncedAt !== null);

/** Sync's status for display: see `describeSync`. A screen out of sight is not redrawn for it. */
export function useSyncStatus() {
  const store = useStore();
  const navigation = useNavigation();
  const subscribe = useCallback(
    (onChange) => {
      const stops = [
        store.subscribe(() => navigation.isFocused() && onChange()),
        navigation.addListener('focus', onChange),
      ];
      return () => stops.forEach((stop) => stop());
    },
    [navigation, store],
  );
  const sync = useSyncExternalStore(subscribe, () => store.getState().sync);
  return useMemo(
    () => describeSync(sync, readLocale().uses24HourClock),
    [sync],
  );
}
