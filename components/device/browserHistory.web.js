import {CommonActions, StackActions} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {addressOf, trailAt} from '../../logic/navigation/addresses.js';
import {stateOf, trailOf} from '../../logic/navigation/trail.js';
import {answerBack} from './backButton.web.js';

// The browser's history has one entry for each screen of the trail. React Navigation's
// own linking forgets its entries at a reload, and needs every param in the address.

const {history, location} = window;
let isFirstLibrary = true;

const depthNow = () => history.state?.depth ?? 0;
const trailNow = (ownerId) =>
  history.state?.ownerId === ownerId ? history.state.trail : null;

// A browser keeps its entries on disk, so imported text and search words stay out.
const withoutText = ({params, ...screen}) => ({
  ...screen,
  params: params && {...params, prefill: undefined, terms: undefined},
});

/** Keeps the history in step with `navigation`, until the returned function is called. */
function followNavigation(navigation, ownerId) {
  const readTrail = () => trailOf(navigation.getRootState());
  let depth = depthNow();
  let isMoving = false;

  function write(method, trail) {
    history[method](
      {ownerId, depth, trail: trail.slice(0, depth + 1).map(withoutText)},
      '',
      addressOf(trail[depth]),
    );
  }

  /** Entries up to `deepest` exist. Browsers skip entries that are added without a tap. */
  function catchUp(deepest = depth) {
    if (isMoving || !navigation.isReady()) {
      return;
    }
    const trail = readTrail();
    const steps = Math.min(trail.length - 1, deepest) - depth;
    if (steps) {
      isMoving = true;
      history.go(steps);
      return;
    }
    write('replaceState', trail);
    while (depth < trail.length - 1) {
      depth += 1;
      write('pushState', trail);
    }
  }

  // Back does what it does on Android, so a popup or unsaved text can hold it.
  function goBack() {
    let {length} = readTrail();
    while (length > depth + 1 && !answerBack()) {
      navigation.goBack();
      const before = length;
      ({length} = readTrail());
      if (length >= before) {
        return;
      }
    }
  }

  function goForward() {
    const {tab, name, params} = trailNow(ownerId)?.[readTrail().length] ?? {};
    if (name && !answerBack()) {
      navigation.dispatch(
        name === tab
          ? CommonActions.navigate(`${tab}Tab`)
          : StackActions.push(name, params),
      );
    }
  }

  function onArrival() {
    const from = depth;
    depth = depthNow();
    if (!isMoving) {
      (depth < from ? goBack : goForward)();
    }
    isMoving = false;
    catchUp(Math.max(from, depth));
  }

  window.addEventListener('popstate', onArrival);
  const stops = ['ready', 'state'].map((event) =>
    navigation.addListener(event, () => catchUp()),
  );
  catchUp();
  return () => {
    window.removeEventListener('popstate', onArrival);
    stops.forEach((stop) => stop());
    history.replaceState({depth: depthNow()}, '', '/');
  };
}

/**
 * Gives each screen an address, and answers the browser's Back and Forward. Returns the
 * navigator's first state: the screens before a reload, or else those of the address.
 */
export function useBrowserHistory(navigation, pageNames, ownerId) {
  const [firstState] = useState(() =>
    isFirstLibrary
      ? stateOf(trailNow(ownerId) ?? trailAt(location, pageNames))
      : undefined,
  );
  useEffect(() => {
    isFirstLibrary = false;
    return followNavigation(navigation, ownerId);
  }, [navigation, ownerId]);
  return firstState;
}
