import {listDrafts} from '../database/drafts.js';
import {useLibraryQuery} from '../store/libraryQueries.js';
import {rescueDrafts} from './openDraft.js';

const NONE = [];

/** The drafts that are waiting, from every device, newest first. */
export function useDrafts() {
  const {data} = useLibraryQuery({
    key: ['drafts'],
    read: (db) => rescueDrafts(db).then(() => listDrafts(db)),
  });
  return data ?? NONE;
}
