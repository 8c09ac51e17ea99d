import {memo} from 'react';
import {Keyboard, SectionList, StyleSheet, View} from 'react-native';
import {t} from '../../logic/wording/index.js';
import {metrics} from '../../styles/metrics.js';
import {pageContent} from '../layout/Page.js';
import QueryState from '../layout/QueryState.js';
import BodyText from '../text/BodyText.js';
import Heading from '../text/Heading.js';
import EngagementRow from './EngagementRow.js';

const Row = memo(EngagementRow);

const monthHeading = ({section}) => (
  <View style={styles.headings}>
    {section.period && <Heading>{t(`engagements.${section.period}`)}</Heading>}
    <BodyText small bold role="heading" aria-level={3} tone="quiet">
      {section.title}
    </BodyText>
  </View>
);

/** Upcoming and past engagements by month. Other props go to the SectionList. */
export default function EngagementList(props) {
  const {
    query,
    months,
    uses24HourClock,
    onOpen,
    onChurchPress,
    testID,
    ...listProps
  } = props;
  return (
    <QueryState query={query}>
      {() => (
        <SectionList
          {...listProps}
          testID={testID}
          sections={months}
          renderSectionHeader={monthHeading}
          renderItem={({item}) => (
            <Row
              engagement={item}
              uses24HourClock={uses24HourClock}
              onPress={onOpen}
              onChurchPress={onChurchPress}
              style={styles.row}
              testID={`${testID}.row`}
            />
          )}
          stickySectionHeadersEnabled={false}
          keyboardShouldPersistTaps="handled"
          onScrollBeginDrag={Keyboard.dismiss}
          windowSize={5}
          onEndReached={query.loadMore}
          onEndReachedThreshold={1.5}
          contentContainerStyle={styles.content}
        />
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({
  // A gap would not be counted in the heights that the list measures.
  content: {...pageContent, gap: 0},
  headings: {gap: 2, paddingHorizontal: 4, paddingVertical: 6},
  row: {marginBottom: metrics.space},
});
