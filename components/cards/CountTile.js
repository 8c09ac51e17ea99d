import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {sermonCount} from '../../logic/scripture/sermonCount.js';
import {formatCount} from '../../logic/wording/index.js';
import {metrics} from '../../styles/metrics.js';
import {palette} from '../../styles/palette.js';
import BodyText from '../text/BodyText.js';
import Card from './Card.js';

/** A book or chapter with its number of sermons. With none it is greyed and cannot be tapped. */
export default memo(function CountTile(props) {
  const {
    label,
    name = label,
    count = 0,
    value,
    onOpen,
    small,
    style,
    testID,
  } = props;
  const spoken = `${name}, ${sermonCount(count)}`;
  if (!count) {
    return (
      <View
        accessible
        role="button"
        aria-disabled
        aria-label={spoken}
        testID={testID}
        style={[styles.tile, styles.empty, style]}
      >
        <BodyText small={small} tone="quiet" style={styles.label}>
          {label}
        </BodyText>
      </View>
    );
  }
  return (
    <Card
      label={spoken}
      onPress={() => onOpen(value)}
      testID={testID}
      style={[styles.tile, style]}
    >
      <BodyText small={small} bold style={styles.label}>
        {label}
      </BodyText>
      <View style={styles.badge}>
        <BodyText small bold style={styles.count}>
          {formatCount(count)}
        </BodyText>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  tile: {
    alignContent: 'center',
    alignItems: 'center',
    borderRadius: metrics.radius,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 2,
    justifyContent: 'space-between',
    minHeight: 48,
    paddingHorizontal: metrics.space,
    paddingVertical: 4,
  },
  empty: {borderColor: palette.sage, borderWidth: 1},
  label: {flexShrink: 1},
  badge: {
    alignItems: 'center',
    backgroundColor: palette.pine,
    borderRadius: metrics.radius,
    minWidth: 26,
    paddingHorizontal: 6,
  },
  count: {color: palette.mist},
});
