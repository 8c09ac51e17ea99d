import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {searchNames} from '../../logic/tidy/names.js';
import {useNameTidying} from '../common/useNameTidying.js';

export function useTidy() {
  const navigation = useNavigation();
  const [kind, setKind] = useState('theme');
  const [query, setQuery] = useState('');
  const tidying = useNameTidying(kind);
  const {named} = tidying;
  function showSermons() {
    tidying.close();
    navigation.push('SermonList', {
      title: named.name,
      filters: {[kind]: named.name},
    });
  }
  return {
    tidying,
    query,
    setQuery,
    shown: searchNames(tidying.names, query),
    showSermons: named?.sermons && showSermons,
    choose(next) {
      if (next === 'church') {
        navigation.push('Churches');
      } else {
        setKind(next);
        setQuery('');
      }
    },
  };
}
