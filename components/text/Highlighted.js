import {StyleSheet, Text} from 'react-native';
import {palette} from '../../styles/palette.js';

/** The `[{text, isMatch}]` of a search result. Goes inside a Text. */
export default function Highlighted(props) {
  const {parts, testID} = props;
  return parts.map(({text, isMatch}, index) =>
    isMatch ? (
      <Text key={index} testID={testID} style={styles.match}>
        {text}
      </Text>
    ) : (
      text
    ),
  );
}

const styles = StyleSheet.create({
  match: {
    backgroundColor: palette.highlight,
    color: palette.ink,
    fontWeight: '700',
  },
});
