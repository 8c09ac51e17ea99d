import {StyleSheet, useWindowDimensions, View} from 'react-native';
import WrapRow from '../layout/WrapRow.js';
import BodyText from '../text/BodyText.js';
import CheckRow from './CheckRow.js';

const OPTION_WIDTH = 150;

/** One choice among short `options`, as many to a row as fit. */
export default function RadioGroup(props) {
  const {label, options, labelOf, value, onChange} = props;
  const width = OPTION_WIDTH * useWindowDimensions().fontScale;
  return (
    <View role="radiogroup" aria-label={label}>
      <BodyText small bold>
        {label}
      </BodyText>
      <WrapRow style={styles.options}>
        {options.map((option) => (
          <View key={option} style={[styles.option, {width}]}>
            <CheckRow
              role="radio"
              label={labelOf(option)}
              checked={option === value}
              onChange={() => onChange(option)}
            />
          </View>
        ))}
      </WrapRow>
    </View>
  );
}

const styles = StyleSheet.create({
  options: {rowGap: 0},
  option: {maxWidth: '100%'},
});
