import {useCallback, useMemo, useRef, useState} from 'react';
import {findInSermon} from '../../logic/search/explainMatch.js';

// Keeps a few lines above the match in view.
const ROOM_ABOVE = 140;
const NONE = {matches: []};

/** Where the `terms` of a search are in a sermon's long text, and which match is in view. */
export function useSermonMatches(sermon, terms) {
  const {outline, notes, manuscript} = sermon ?? {};
  const {pattern, matches, first} = useMemo(
    () =>
      terms?.length && manuscript !== undefined
        ? findInSermon({outline, notes, manuscript}, terms)
        : NONE,
    [outline, notes, manuscript, terms],
  );
  const [chosen, moveTo] = useState(null);
  const [isClosed, setClosed] = useState(false);
  const position = Math.min(chosen ?? first, matches.length - 1);
  const current = matches[position];
  const isOpen = matches.length > 0 && !isClosed;

  const listRef = useRef(null);
  const placeRef = useRef(null);
  const scrollTo = useCallback((place) => {
    const list = listRef.current;
    placeRef.current = place;
    place?.measureLayout(list.getNativeScrollRef().getInnerViewRef(), (x, y) =>
      list.scrollToOffset({offset: y - ROOM_ABOVE, animated: false}),
    );
  }, []);

  return {
    listRef,
    hasAny: matches.length > 0,
    field: current?.field,
    /** Where in a field the current match starts, or else 0. */
    offsetIn: (field) => (current?.field === field ? current.start : 0),
    leaveMatch: () => moveTo(-1),
    bar: isOpen && {
      position,
      total: matches.length,
      // A lone match is its own next, and the page may have been scrolled away from it.
      onMove: (to) =>
        to === position ? scrollTo(placeRef.current) : moveTo(to),
      onClose: () => setClosed(true),
    },
    /** RichText's props for a section of a field. */
    marksIn(field, {start, text}) {
      const isInside = (match) =>
        match?.field === field &&
        match.start >= start &&
        match.start < start + text.length;
      return (
        isOpen && {
          pattern,
          current: isInside(current)
            ? position - matches.findIndex(isInside)
            : -1,
          onReachCurrent: scrollTo,
        }
      );
    },
  };
}
