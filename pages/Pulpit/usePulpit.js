import {useNavigation} from '@react-navigation/native';
import {useCallback, useEffect, useRef, useState} from 'react';
import {keepPulpit, readPulpit} from '../../data/database/pulpit.js';
import {watchLeaving} from '../../data/device/draftRescue.js';
import {useScreenAwake} from '../../data/device/keepAwake.js';
import {useLibrary} from '../../data/store/LibraryContext.js';
import {useLibraryQuery} from '../../data/store/libraryQueries.js';
import {startClock, toggleClock} from '../../logic/sermons/clock.js';
import {resumePulpit, SOURCES} from '../../logic/sermons/resumePulpit.js';

const SIZES = [18, 21, 24, 28, 32, 38, 46, 56];
const FIRST_LOOK = {size: 28, isDark: false};
const KEEP_WITHIN_MS = 300;

/** The pulpit's state: which text, where in it, how it looks, and the clock. */
export function useLectern(sermonId, {sermon, look: lastLook, place}) {
  const {db} = useLibrary();
  const navigation = useNavigation();
  const sources = SOURCES.filter((name) => /\S/.test(sermon[name]));
  const [source, setSource] = useState(
    sources.includes(place?.source) ? place.source : sources[0],
  );
  const [look, setLook] = useState(lastLook ?? FIRST_LOOK);
  const [resumed] = useState(() => resumePulpit(sermon, place, Date.now()));
  const [clock, setClock] = useState(resumed.clock);
  const [isAskingWhere, setIsAskingWhere] = useState(false);
  const [jumps, setJumps] = useState(0);
  const {offsets} = resumed;
  const isPreached = useRef(false);
  const keepTimer = useRef(null);

  const keep = useCallback(() => {
    clearTimeout(keepTimer.current);
    keepTimer.current = null;
    const here = {source, offsets, clock, leftAt: Date.now()};
    // A place that cannot be stored is no reason to interrupt a sermon.
    keepPulpit(db, sermonId, {
      look,
      place: isPreached.current ? null : here,
    }).catch(() => {});
    return true;
  }, [clock, db, look, offsets, sermonId, source]);

  useEffect(() => {
    keep();
    const stops = [
      watchLeaving(keep),
      navigation.addListener('beforeRemove', keep),
    ];
    return () => {
      clearTimeout(keepTimer.current);
      stops.forEach((stop) => stop());
    };
  }, [keep, navigation]);

  function markPlace(offset) {
    offsets[source] = offset;
    keepTimer.current ??= setTimeout(keep, KEEP_WITHIN_MS);
  }

  function resizer(step) {
    const size = SIZES[SIZES.indexOf(look.size) + step];
    return size && (() => setLook({...look, size}));
  }

  const otherSource = sources.find((name) => name !== source);
  return {
    ...look,
    source,
    otherSource,
    text: sermon[source] ?? '',
    offset: offsets[source] ?? 0,
    jumps,
    clock,
    markPlace,
    jumpTo(offset) {
      markPlace(offset);
      setJumps(jumps + 1);
      setIsAskingWhere(false);
    },
    isAskingWhere,
    askWhere: () => setIsAskingWhere(true),
    stayHere: () => setIsAskingWhere(false),
    switchSource: () => setSource(otherSource),
    shrink: resizer(-1),
    enlarge: resizer(1),
    toggleDark: () => setLook({...look, isDark: !look.isDark}),
    pauseOrResume: () => setClock(toggleClock(clock, Date.now())),
    resetClock: () => setClock(startClock(Date.now())),
    leave: navigation.goBack,
    logPreaching() {
      isPreached.current = true;
      navigation.replace('EngagementForm', {sermonId, isLogging: true});
    },
  };
}

export function usePulpit(sermonId) {
  const navigation = useNavigation();
  useScreenAwake();
  // A thumb resting on the edge must not swipe the sermon away.
  useEffect(() => navigation.setOptions({gestureEnabled: false}), [navigation]);
  return useLibraryQuery({
    key: ['pulpit', sermonId],
    // Read once: a pull must not change the page under the preacher's eyes.
    once: true,
    read: (db) => readPulpit(db, sermonId),
  });
}
