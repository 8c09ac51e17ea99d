import {FlatList, StyleSheet} from 'react-native';
import FieldScroller from '../../components/layout/FieldScroller.js';
import {pageContent} from '../../components/layout/Page.js';
import {metrics} from '../../styles/metrics.js';

const renderScroller = (props) => <FieldScroller {...props} />;

/** A step's long list, under a header that holds form fields. */
export default function StepList(props) {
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

const styles = StyleSheet.create({header: {gap: metrics.space}});
