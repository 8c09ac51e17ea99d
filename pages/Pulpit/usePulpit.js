import {useNavigation} from '@react-navigation/native';
import {useCallback, useEffect, useRef, useState} from 'react';
import {keepPulpit, readPulpit} from '../../data/database/pulpit.js';
import {watchLeaving} from '../../data/device/draftRescue.js';
import {useLibrary} from '../../data/store/LibraryContext.js';
import {useLibraryQuery} from '../../data/store/libraryQueries.js';
import {startClock, toggleClock} from '../../logic/sermons/clock.js';
import {landmarkAt, resumePulpit} from '../../logic/sermons/resumePulpit.js';
import {SOURCES, sourcesOf} from '../../logic/sermons/sources.js';
import {usePrintCommand} from '../common/usePrintCommand.js';

const SIZES = [18, 21, 24, 28, 32, 38, 46, 56];
const FIRST_LOOK = {size: 28, isDark: false};
const KEEP_WITHIN_MS = 300;

/** The pulpit's state: which text, where in it, how it looks, and the clock. */
export function useLectern(sermonId, pulpit) {
  const {sermon, look: lastLook, place} = pulpit;
  const {db} = useLibrary();
  const navigation = useNavigation();
  const sources = sourcesOf(sermon);
  const [source, setSource] = useState(
    sources.includes(place?.source) ? place.source : sources[0],
  );
  const [look, setLook] = useState(lastLook ?? FIRST_LOOK);
  const [resumed] = useState(() => resumePulpit(sermon, place, Date.now()));
  const [clock, setClock] = useState(resumed.clock);
  const [popup, setPopup] = useState(null);
  const [jumps, setJumps] = useState(0);
  const {offsets} = resumed;
  const isPreached = useRef(false);
  const keepTimer = useRef(null);

  usePrintCommand(sermon, source, pulpit.typeSize);

  const keep = useCallback(() => {
    clearTimeout(keepTimer.current);
    keepTimer.current = null;
    const landmarks = Object.fromEntries(
      SOURCES.map((name) => [name, landmarkAt(sermon[name], offsets[name])]),
    );
    const here = {source, offsets, landmarks, clock, leftAt: Date.now()};
    // A place that cannot be stored is no reason to interrupt a sermon.
    keepPulpit(db, sermonId, {
      look,
      place: isPreached.current ? null : here,
    }).catch(() => {});
    return true;
  }, [clock, db, look, offsets, sermon, sermonId, source]);

  useEffect(() => {
    keep();
    const stops = [
      watchLeaving(keep),
      navigation.addListener('beforeRemove', () => {
        // Only a saved log closes the pulpit from a screen above it.
        isPreached.current = !navigation.isFocused();
        keep();
      }),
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
      setPopup(null);
    },
    popup,
    show: setPopup,
    setTarget(targetMinutes) {
      setLook({...look, targetMinutes});
      setPopup(null);
    },
    switchSource: () => setSource(otherSource),
    shrink: resizer(-1),
    enlarge: resizer(1),
    toggleDark: () => setLook({...look, isDark: !look.isDark}),
    pauseOrResume: () => setClock(toggleClock(clock, Date.now())),
    resetClock: () => setClock(startClock(Date.now())),
    leave: navigation.goBack,
    openDraft: () => navigation.replace('SermonEditor', {sermonId}),
    logPreaching: () =>
      navigation.navigate('EngagementForm', {sermonId, isLogging: true}),
  };
}

export {useScreenAwake} from '../../data/device/keepAwake.js';

export function usePulpit(sermonId) {
  const navigation = useNavigation();
  // A thumb resting on the edge must not swipe the sermon away.
  useEffect(() => navigation.setOptions({gestureEnabled: false}), [navigation]);
  return useLibraryQuery({
    key: ['pulpit', sermonId],
    // Read once: a pull must not change the page under the preacher's eyes.
    once: true,
    read: (db) => readPulpit(db, sermonId),
  });
}
