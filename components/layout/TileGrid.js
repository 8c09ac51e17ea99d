import {Children, useDeferredValue} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {metrics} from '../../styles/metrics.js';

const GUTTER = 4;

/**
 * Equal columns, as many as leave each child `leastWidth` at the system's text
 * size. The `firstRows` are drawn at once, and the rest in the background.
 */
export default function TileGrid(props) {
  const {leastWidth, firstRows, children, testID} = props;
  const {width, fontScale} = useWindowDimensions();
  const room =
    Math.min(width, metrics.widestPage) - 2 * (metrics.space - GUTTER);
  const columns = Math.max(1, Math.floor(room / (leastWidth * fontScale)));
  // A hair under the exact share, since rounding up would wrap the last column.
  const cell = [styles.cell, {width: `${99.99 / columns}%`}];
  const rows = useDeferredValue(Infinity, firstRows);
  const shown = Children.toArray(children).slice(0, rows * columns);
  return (
    <View testID={testID} style={styles.grid}>
      {shown.map((child) => (
        <View key={child.key} style={cell}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -GUTTER},
  cell: {padding: GUTTER},
});
