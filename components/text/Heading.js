import {StyleSheet, Text} from 'react-native';
import {fontSizes} from '../../styles/metrics.js';
import {palette} from '../../styles/palette.js';

export default function Heading(props) {
  const {large, style, ...textProps} = props;
  return (
    <Text
      role="heading"
      aria-level={2}
      {...textProps}
      style={[styles.heading, large && styles.large, style]}
    />
  );
}

const styles = StyleSheet.create({
  heading: {color: palette.ink, fontSize: fontSizes.heading, fontWeight: '700'},
  large: {fontSize: fontSizes.title},
});
