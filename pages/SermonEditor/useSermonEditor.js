import {useState} from 'react';
import {openDraft} from '../../data/drafts/openDraft.js';
import {useLibraryQuery} from '../../data/store/libraryQueries.js';
import {newId} from '../../logic/contract/ids.js';

/** Reads the sermon and its draft once. Nothing that a pull brings may replace the form. */
export function useSermonEditor(params) {
  const [visit, setVisit] = useState(() => ({id: newId(), request: params}));
  return {
    opening: useLibraryQuery({
      key: ['editorOpening', visit.id],
      once: true,
      read: (db) => openDraft(db, visit.request ?? {}),
    }),
    startAnother: () => setVisit({id: newId(), request: {startsOver: true}}),
  };
}
