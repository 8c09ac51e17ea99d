import {listDrafts} from '../database/drafts.js';
import {useLibraryQuery} from '../store/libraryQueries.js';
import {rescueDrafts} from './rescueDrafts.js';

const NONE = [];

/** The drafts that are waiting, newest first. */
export const useDrafts = () =>
  useLibraryQuery({
    key: ['drafts'],
    read: (db) => rescueDrafts(db).then(() => listDrafts(db)),
  }).data ?? NONE;
