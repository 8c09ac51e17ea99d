import {Children} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {metrics} from '../../styles/metrics.js';

const GUTTER = 4;

/** Equal columns, as many as leave each child `leastWidth` at the system's text size. */
export default function TileGrid(props) {
  const {leastWidth, children, testID} = props;
  const {width, fontScale} = useWindowDimensions();
  const room = width - 2 * (metrics.space - GUTTER);
  const columns = Math.max(1, Math.floor(room / (leastWidth * fontScale)));
  // A hair under the exact share, since rounding up would wrap the last column.
  const cell = [styles.cell, {width: `${99.99 / columns}%`}];
  return (
    <View testID={testID} style={styles.grid}>
      {Children.map(children, (child) => (
        <View style={cell}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -GUTTER},
  cell: {padding: GUTTER},
});
