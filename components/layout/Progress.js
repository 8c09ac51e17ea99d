import {StyleSheet, View} from 'react-native';
import {ProgressBar} from 'react-native-paper';
import {palette} from '../../styles/palette.js';

const HEIGHT = 8;

/** A bar that is filled to `share`, from 0 to 1. */
export default function Progress(props) {
  const {label, share} = props;
  // In a browser, Paper's bar takes the whole height of what holds it.
  return (
    <View style={styles.track}>
      <ProgressBar aria-label={label} progress={share} style={styles.bar} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {height: HEIGHT},
  bar: {
    backgroundColor: palette.seafoam,
    borderRadius: HEIGHT / 2,
    height: HEIGHT,
  },
});
