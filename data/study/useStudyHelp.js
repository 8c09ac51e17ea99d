import {keepPreviousData} from '@tanstack/react-query';
import {useMemo} from 'react';
import {citedIn, markLinked} from '../../logic/study/manuscriptReferences.js';
import {findRelatedSermons} from '../database/studyHelp.js';
import {useLibraryPages} from '../store/libraryQueries.js';

const FIRST_PAGE = 4;
const LATER_PAGES = 20;

/** What Study Help shows for a sermon, saved or not. It does no work until `enabled`. */
export function useStudyHelp({
  sermonId,
  references,
  themes,
  manuscript,
  enabled,
}) {
  const related = useLibraryPages({
    key: [
      'studyHelp',
      sermonId,
      enabled && [
        references.map(({label, is_primary}) => [label, is_primary]),
        themes,
      ],
    ],
    enabled,
    // Linking a reference changes the key, and the sheet must not jump under the thumb.
    placeholderData: keepPreviousData,
    read: (db, after) =>
      findRelatedSermons(db, {
        sermonId,
        references,
        themes,
        after,
        limit: after ? LATER_PAGES : FIRST_PAGE,
      }),
  });
  const cited = useMemo(
    () => (enabled ? citedIn(manuscript) : []),
    [enabled, manuscript],
  );
  return {
    related,
    hasMoreRelated: Boolean(related.pages?.[related.pages.length - 1].next),
    found: enabled ? markLinked(cited, references) : [],
  };
}
