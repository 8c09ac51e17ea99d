import {StyleSheet, View} from 'react-native';

/** A row of chips or buttons that runs on to the next line. */
export default function WrapRow(props) {
  const {style, ...viewProps} = props;
  return <View {...viewProps} style={[styles.row, style]} />;
}

const styles = StyleSheet.create({
  row: {alignItems: 'center', flexDirection: 'row', flexWrap: 'wrap', gap: 6},
});
