import {Children} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {metrics} from '../../styles/metrics.js';

const NARROWEST_FIELD = 165;

/** Two fields side by side, or one above the other when either would be cramped. */
export default function FieldPair(props) {
  const {children} = props;
  const {fontScale} = useWindowDimensions();
  const field = [styles.field, {flexBasis: NARROWEST_FIELD * fontScale}];
  return (
    <View style={styles.pair}>
      {Children.map(children, (child) => (
        <View style={field}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: {flexDirection: 'row', flexWrap: 'wrap', gap: metrics.space},
  field: {flexGrow: 1, flexShrink: 1},
});
