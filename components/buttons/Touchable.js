import {Pressable, StyleSheet} from 'react-native';
import {metrics} from '../../styles/metrics.js';

/** The base of everything that can be tapped: thumb-sized, and dimmed while pressed. */
export default function Touchable(props) {
  const {label, role = 'button', disabled, onPress, style, ...rest} = props;
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      {...rest}
      style={({pressed}) => [
        styles.target,
        style,
        (pressed || disabled) && styles.dimmed,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: {minHeight: metrics.touch, minWidth: metrics.touch},
  dimmed: {opacity: 0.6},
});
