import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {searchChurches} from '../../logic/engagements/churches.js';
import {useNameTidying} from '../common/useNameTidying.js';

export function useChurches() {
  const navigation = useNavigation();
  const [query, setQuery] = useState('');
  const tidying = useNameTidying('church');
  return {
    tidying,
    query,
    setQuery,
    shown: searchChurches(tidying.names, query),
    open: ({church, location}) =>
      navigation.push('ChurchHistory', {church, location}),
  };
}
