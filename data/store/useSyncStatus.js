import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {describeSync} from '../../logic/syncStatus.js';
import {readLocale} from '../device/locale.js';

/** Sync's status for display: see `describeSync`. */
export function useSyncStatus() {
  const sync = useSelector((state) => state.sync);
  return useMemo(
    () => describeSync(sync, readLocale().uses24HourClock),
    [sync],
  );
}
