import {StyleSheet} from 'react-native';
import {IconButton} from 'react-native-paper';
import {metrics} from '../../styles/metrics.js';
import {palette} from '../../styles/palette.js';
import {useSingleTap} from './doubleTaps.js';

/** A bare icon that can be tapped. `label` is its accessible name, and `repeats` is as for Touchable. */
export default function IconAction(props) {
  const {
    label,
    color = palette.deepPine,
    size = metrics.icon,
    onPress,
    repeats,
    style,
    ...rest
  } = props;
  return (
    <IconButton
      aria-label={label}
      iconColor={color}
      size={size}
      rippleColor={palette.pressed}
      hitSlop={0}
      contentStyle={styles.ripple}
      onPress={useSingleTap(onPress, repeats)}
      {...rest}
      style={[styles.action, style, rest.disabled && styles.dimmed]}
    />
  );
}

const styles = StyleSheet.create({
  action: {
    borderRadius: metrics.radius,
    height: metrics.touch,
    margin: 0,
    // Paper's clipping would hide a browser's focus ring.
    overflow: 'visible',
    width: metrics.touch,
  },
  ripple: {borderRadius: metrics.radius},
  dimmed: {opacity: 0.6},
});
