import {memo} from 'react';
import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import {metrics} from '../../styles/metrics.js';
import {palette} from '../../styles/palette.js';

/** Decoration only: the control that holds it carries the accessible name. */
function Icon(props) {
  const {name, color = palette.deepPine, size = metrics.icon, style} = props;
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      color={color}
      size={size}
      style={style}
    />
  );
}

export default memo(Icon);
