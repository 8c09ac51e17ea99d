import {useRef, useState} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import ActionButton from '../../components/buttons/ActionButton.js';
import IconAction from '../../components/buttons/IconAction.js';
import Card from '../../components/cards/Card.js';
import Notice from '../../components/cards/Notice.js';
import CheckRow from '../../components/inputs/CheckRow.js';
import FieldScroller from '../../components/layout/FieldScroller.js';
import Page, {pageContent} from '../../components/layout/Page.js';
import QueryState from '../../components/layout/QueryState.js';
import ConfirmPopup from '../../components/popups/ConfirmPopup.js';
import {t} from '../../logic/wording/index.js';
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

/** The frame of a review: its `list`, the button that imports it, and the one that discards it. */
export function ReviewPage(props) {
  const {
    query,
    list,
    form,
    problem,
    confirmLabel,
    isEmpty,
    onConfirm,
    onDiscard,
    testID,
    children,
  } = props;
  const listRef = useRef(null);
  const [isDiscarding, setDiscarding] = useState(false);
  const isUnanswered = Object.keys(form.formState.errors).length > 0;
  const tickList = <TickList ref={listRef} {...list} />;
  return (
    <Page
      title={t('importing.review.title')}
      scroll={false}
      testID={testID}
      actions={
        <IconAction
          icon="trash-can-outline"
          label={t('importing.review.discard')}
          onPress={() => setDiscarding(true)}
        />
      }
      footer={
        <>
          <Notice
            tone="error"
            message={
              problem ?? (isUnanswered && t('importing.review.unanswered'))
            }
          />
          <ActionButton
            label={confirmLabel}
            disabled={isEmpty}
            onPress={form.handleSubmit(onConfirm, () =>
              listRef.current.scrollToOffset({offset: 0}),
            )}
            testID={`${testID}.confirm`}
          />
        </>
      }
    >
      {query ? (
        <QueryState query={query}>{() => tickList}</QueryState>
      ) : (
        tickList
      )}
      {children}
      <ConfirmPopup
        visible={isDiscarding}
        title={t('importing.review.discardTitle')}
        message={t('importing.review.discardMessage')}
        confirmLabel={t('importing.review.discardConfirm')}
        onConfirm={onDiscard}
        onClose={() => setDiscarding(false)}
      />
    </Page>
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
