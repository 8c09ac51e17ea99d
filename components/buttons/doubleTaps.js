import {createContext, useContext, useEffect, useRef, useState} from 'react';
import {Platform, StyleSheet, View} from 'react-native';

// The second half of a double tap comes within this time, and this many points, of the first.
const DOUBLE_TAP_MS = 350;
const REACH = 30;
// Nobody aims at what has been in view for less than this.
const REACTION_MS = 250;

const AcceptTap = createContext(() => true);
const IsChanging = createContext({current: false});

/** Where and when a finger or a mouse pressed. A key has no place, and is never held back. */
function readTap(event) {
  const {pageX: x, pageY: y, timestamp, timeStamp} = event?.nativeEvent ?? {};
  return x || y ? {x, y, time: timestamp ?? timeStamp} : null;
}

const isSecondHalf = (tap, first) =>
  tap.time - first.time < DOUBLE_TAP_MS &&
  Math.abs(tap.x - first.x) < REACH &&
  Math.abs(tap.y - first.y) < REACH;

/** Takes the touches meant for whatever is under it. */
const Cover = ({style}) => (
  <View collapsable={false} testID="tapCover" style={[styles.cover, style]} />
);

/**
 * Covers the spot of each tap for a moment, so that a second one cannot land on
 * what the first brought there: another screen, the next row, a popup's veil.
 */
export function DoubleTapGuard(props) {
  const {children} = props;
  const [covered, setCovered] = useState(null);
  const last = useRef(null);
  // A busy phone can take the second tap before it has drawn the cover.
  const accept = useRef((tap) => {
    if (last.current && isSecondHalf(tap, last.current)) {
      return false;
    }
    last.current = tap;
    setCovered(tap);
    return true;
  }).current;
  useEffect(() => {
    const timer = covered && setTimeout(() => setCovered(null), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [covered]);
  return (
    <AcceptTap value={accept}>
      {children}
      {covered && (
        <Cover
          style={[
            styles.spot,
            {left: covered.x - REACH, top: covered.y - REACH},
          ]}
        />
      )}
    </AcceptTap>
  );
}

/** Holds a list whose rows are replaced under the finger. It takes no tap just after `showing` changes. */
export function ChangingRows(props) {
  const {showing, children} = props;
  const [seen, setSeen] = useState(showing);
  const isChanging = useRef(false);
  useEffect(() => {
    isChanging.current = seen !== showing;
    const timer = setTimeout(() => {
      isChanging.current = false;
      setSeen(showing);
    }, REACTION_MS);
    return () => clearTimeout(timer);
  }, [seen, showing]);
  return (
    <View style={styles.rows}>
      <IsChanging value={isChanging}>{children}</IsChanging>
      {seen !== showing && <Cover style={StyleSheet.absoluteFill} />}
    </View>
  );
}

/** A control's press handler, deaf to unmeant taps. One that `repeats` takes them all. */
export function useSingleTap(onPress, repeats) {
  const accept = useContext(AcceptTap);
  const isChanging = useContext(IsChanging);
  return (event) => {
    const tap = !repeats && readTap(event);
    if (!tap || (!isChanging.current && accept(tap))) {
      onPress();
    }
  };
}

const styles = StyleSheet.create({
  rows: {flex: 1},
  cover: {userSelect: 'none'},
  spot: {
    height: 2 * REACH,
    // In a wide browser window the app does not start at the left edge.
    position: Platform.OS === 'web' ? 'fixed' : 'absolute',
    width: 2 * REACH,
  },
});
