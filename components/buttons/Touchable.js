import {Platform, StyleSheet} from 'react-native';
import {TouchableRipple} from 'react-native-paper';
import {metrics} from '../../styles/metrics.js';
import {palette} from '../../styles/palette.js';
import {useSingleTap} from './doubleTaps.js';

/** The base of buttons, chips and rows. `repeats` is for a control that is meant to be tapped in quick succession. */
export default function Touchable(props) {
  const {
    label,
    role = 'button',
    onPress,
    repeats,
    style,
    children,
    ...rest
  } = props;
  return (
    <TouchableRipple
      borderless
      role={role}
      aria-label={label}
      rippleColor={palette.pressed}
      onPress={useSingleTap(onPress, repeats)}
      {...rest}
      style={[styles.target, style, rest.disabled && styles.dimmed]}
    >
      <>{children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: metrics.touch,
    minWidth: metrics.touch,
    // Paper fades the ground in a browser, which leaves a chosen chip's label unreadable meanwhile.
    ...Platform.select({web: {transition: 'none'}}),
  },
  dimmed: {opacity: 0.6},
});
