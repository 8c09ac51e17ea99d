import {StyleSheet} from 'react-native';
import Icon from '../text/Icon.js';
import Touchable from './Touchable.js';

/** A bare icon that can be tapped. `label` is its accessible name. */
export default function IconAction(props) {
  const {icon, color, size, style, ...rest} = props;
  return (
    <Touchable {...rest} style={[styles.action, style]}>
      <Icon name={icon} color={color} size={size} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: {alignItems: 'center', justifyContent: 'center'},
});
