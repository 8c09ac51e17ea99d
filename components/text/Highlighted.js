import {StyleSheet, Text} from 'react-native';
import {palette} from '../../styles/palette.js';

/** The `parts` that logic/search/highlight.js cuts, with match number `current` set apart. Goes inside a Text. */
export default function Highlighted(props) {
  const {parts, current = -1, testID} = props;
  return parts.map(({text, isMatch, match}, index) =>
    isMatch ? (
      <Text
        key={index}
        testID={match === current ? 'currentMatch' : testID}
        style={[styles.match, match === current && styles.current]}
      >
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
  current: {backgroundColor: palette.pine, color: palette.mist},
});
