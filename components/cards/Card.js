import {StyleSheet, View} from 'react-native';
import {cardShadow, metrics} from '../../styles/metrics.js';
import {palette} from '../../styles/palette.js';
import Touchable from '../buttons/Touchable.js';
import Heading from '../text/Heading.js';

/** A pale rounded card. With `onPress` it is one button, named by `label` or its text. */
export default function Card(props) {
  const {title, children, style, ...rest} = props;
  const Frame = rest.onPress ? Touchable : View;
  return (
    <Frame {...rest} style={[styles.card, style]}>
      {title && <Heading>{title}</Heading>}
      {children}
    </Frame>
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: palette.mist,
    borderRadius: metrics.radius,
    boxShadow: cardShadow,
    gap: metrics.space,
    padding: 14,
  },
});
