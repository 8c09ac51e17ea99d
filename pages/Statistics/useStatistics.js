import {useNavigation} from '@react-navigation/native';
import {keepPreviousData} from '@tanstack/react-query';
import {useCallback, useMemo, useState} from 'react';
import {readStatistics} from '../../data/database/statistics.js';
import {useLibraryQuery} from '../../data/store/libraryQueries.js';
import {useOpenSermon} from '../common/useOpenSermon.js';

export function useStatistics() {
  const navigation = useNavigation();
  const [year, setYear] = useState(null);
  const statistics = useLibraryQuery({
    key: ['statistics', year],
    read: (db) => readStatistics(db, year),
    placeholderData: keepPreviousData,
  });
  const years = statistics.data?.years;
  // An edit can take away the last thing in the chosen year.
  if (year !== null && years && !years.includes(year)) {
    setYear(null);
  }

  return {
    statistics,
    year: year === null ? null : String(year),
    yearOptions: useMemo(
      () => years?.map(String).map((value) => ({label: value, value})),
      [years],
    ),
    chooseYear: useCallback(
      (text) => setYear(text === null ? null : Number(text)),
      [],
    ),
    openSermon: useOpenSermon(),
    writeSermon: () => navigation.navigate('SermonEditor', {}),
  };
}
