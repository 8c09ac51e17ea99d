import {StyleSheet, View} from 'react-native';
import Card from '../../components/cards/Card.js';
import CheckRow from '../../components/inputs/CheckRow.js';
import {metrics} from '../../styles/metrics.js';

/** A card that is one tick box, with an `action` beside it and its children under the label. */
export default function TickCard(props) {
  const {action, children, testID, ...checkProps} = props;
  return (
    <Card testID={testID} style={styles.card}>
      <View style={styles.row}>
        <CheckRow {...checkProps} style={styles.check} />
        {action}
      </View>
      <View style={styles.notes}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 0},
  row: {alignItems: 'center', flexDirection: 'row'},
  check: {flex: 1},
  notes: {marginLeft: metrics.icon + metrics.space},
});
