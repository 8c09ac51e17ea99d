import {useContext} from 'react';
import {StyleSheet, Text} from 'react-native';
import {fontSizes, textLimits} from '../../styles/metrics.js';
import {palette} from '../../styles/palette.js';
import TextLimit from './TextLimit.js';

export default function Heading(props) {
  const {large, style, ...textProps} = props;
  const limit = useContext(TextLimit) ?? (large ? textLimits.title : undefined);
  return (
    <Text
      role="heading"
      aria-level={2}
      maxFontSizeMultiplier={limit}
      {...textProps}
      style={[styles.heading, large && styles.large, style]}
    />
  );
}

const styles = StyleSheet.create({
  heading: {color: palette.ink, fontSize: fontSizes.heading, fontWeight: '700'},
  large: {fontSize: fontSizes.title},
});
