import {FlatList, StyleSheet, View} from 'react-native';
import Card from '../../components/cards/Card.js';
import CheckRow from '../../components/inputs/CheckRow.js';
import FieldScroller from '../../components/layout/FieldScroller.js';
import {pageContent} from '../../components/layout/Page.js';
import {metrics} from '../../styles/metrics.js';

const renderScroller = (props) => <FieldScroller {...props} />;

/** A step's long list of TickCards, under a header that holds form fields. */
export default function TickList(props) {
  return (
    <FlatList
      renderScrollComponent={renderScroller}
      removeClippedSubviews={false}
      windowSize={7}
      contentContainerStyle={pageContent}
      ListHeaderComponentStyle={styles.header}
      {...props}
    />
  );
}

/** A card that is one tick box, with an `action` beside it and its children under the label. */
export function TickCard(props) {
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
  header: {gap: metrics.space},
  card: {gap: 0},
  row: {alignItems: 'center', flexDirection: 'row'},
  check: {flex: 1},
  notes: {gap: 4, marginTop: 4, marginLeft: metrics.icon + metrics.space},
});
