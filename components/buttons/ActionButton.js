import {ActivityIndicator, StyleSheet} from 'react-native';
import {metrics} from '../../styles/metrics.js';
import {palette} from '../../styles/palette.js';
import {useIsNoticed} from '../layout/Spinner.js';
import BodyText from '../text/BodyText.js';
import Icon from '../text/Icon.js';
import Touchable from './Touchable.js';

const INKS = {
  primary: palette.mist,
  secondary: palette.deepPine,
  danger: palette.brick,
  plain: palette.deepPine,
};

/**
 * `kind` is 'primary', 'secondary', 'danger' or 'plain'. `small` is for a button
 * inside a row or a notice, and `name` overrides the spoken label. It stands on Paper's
 * ripple, since Paper's Button cuts its label to one line at large text sizes.
 */
export default function ActionButton(props) {
  const {
    label,
    name = label,
    kind = 'primary',
    icon,
    small,
    busy,
    disabled,
    style,
    ...rest
  } = props;
  const color = INKS[kind];
  const spins = useIsNoticed(busy);
  return (
    <Touchable
      {...rest}
      label={name}
      disabled={disabled || busy}
      style={[styles.button, styles[kind], small && styles.small, style]}
    >
      {spins && <ActivityIndicator aria-hidden color={color} />}
      {icon && !spins && (
        <Icon name={icon} color={color} size={small ? 18 : 22} />
      )}
      <BodyText bold small={small} style={[styles.label, {color}]}>
        {label}
      </BodyText>
    </Touchable>
  );
}

const outlined = (borderColor) => ({
  backgroundColor: palette.mist,
  borderColor,
});

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderColor: 'transparent',
    borderRadius: metrics.radius,
    borderWidth: 1,
    flexDirection: 'row',
    gap: 8,
    justifyContent: 'center',
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: metrics.space,
  },
  small: {gap: 6, paddingHorizontal: 12, paddingVertical: 6},
  label: {flexShrink: 1, textAlign: 'center'},
  primary: {backgroundColor: palette.pine},
  secondary: outlined(palette.pine),
  danger: outlined(palette.brick),
  plain: {},
});
