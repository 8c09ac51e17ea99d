import {useOpenSermon} from '../shared/useOpenSermon.js';
import {useSermonSearch} from '../../data/store/useSermonSearch.js';

export const useSermonList = (filters) => ({
  search: useSermonSearch({filters}),
  openSermon: useOpenSermon(),
});
