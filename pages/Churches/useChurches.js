import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {listChurchVisits} from '../../data/database/churches.js';
import {useLibraryQuery} from '../../data/store/libraryQueries.js';
import {searchChurches} from '../../logic/engagements/churches.js';

export function useChurches() {
  const navigation = useNavigation();
  const [query, setQuery] = useState('');
  const churches = useLibraryQuery({
    key: ['churchVisits'],
    read: (db) => db.read(listChurchVisits),
  });
  return {
    churches,
    query,
    setQuery,
    shown: searchChurches(churches.data ?? [], query),
    open: ({church, location}) =>
      navigation.push('ChurchHistory', {church, location}),
  };
}
