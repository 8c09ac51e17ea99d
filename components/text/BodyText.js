import {memo, useContext} from 'react';
import {StyleSheet, Text} from 'react-native';
import {fontSizes} from '../../styles/metrics.js';
import {palette} from '../../styles/palette.js';
import TextLimit from './TextLimit.js';

/** `tone` is 'plain', 'quiet', 'accent' or 'error'. Other props go to Text. */
function BodyText(props) {
  const {tone = 'plain', small, bold, style, ...textProps} = props;
  return (
    <Text
      maxFontSizeMultiplier={useContext(TextLimit)}
      {...textProps}
      style={[
        small ? styles.small : styles.body,
        styles[tone],
        bold && styles.bold,
        style,
      ]}
    />
  );
}

export default memo(BodyText);

const styles = StyleSheet.create({
  body: {fontSize: fontSizes.body, lineHeight: 25},
  small: {fontSize: fontSizes.small, lineHeight: 21},
  bold: {fontWeight: '600'},
  plain: {color: palette.ink},
  quiet: {color: palette.slate},
  accent: {color: palette.deepPine},
  error: {color: palette.brick},
});
