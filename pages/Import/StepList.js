import {FlatList, StyleSheet} from 'react-native';
import {pageContent} from '../../components/layout/Page.js';
import {metrics} from '../../styles/metrics.js';

/** A step's long list, under a header that holds form fields. */
export default function StepList(props) {
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      removeClippedSubviews={false}
      windowSize={7}
      contentContainerStyle={pageContent}
      ListHeaderComponentStyle={styles.header}
      {...props}
    />
  );
}

const styles = StyleSheet.create({header: {gap: metrics.space}});
