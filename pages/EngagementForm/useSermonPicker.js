import {useState} from 'react';
import {useSermonSearch} from '../../data/store/useSermonSearch.js';

export default function useSermonPicker() {
  const [query, setQuery] = useState('');
  return {query, setQuery, search: useSermonSearch({query})};
}
