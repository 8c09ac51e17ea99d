import {StyleSheet, useWindowDimensions, View} from 'react-native';
import Card from '../../components/cards/Card.js';
import BodyText from '../../components/text/BodyText.js';
import {counted} from '../../logic/statistics/counted.js';
import {formatCount, t} from '../../logic/wording/index.js';
import {fontSizes, metrics} from '../../styles/metrics.js';

const NARROWEST = 140;

export default function Totals(props) {
  const {sermonCount, engagementCount, upcomingCount} = props.figures;
  const {fontScale} = useWindowDimensions();
  const total = (name, count, detail) => (
    <Card
      accessible
      testID={`statistics.${name}`}
      style={[styles.total, {flexBasis: NARROWEST * fontScale}]}
    >
      <BodyText small tone="quiet">
        {t(`statistics.${name}`)}
      </BodyText>
      <BodyText bold tone="accent" style={styles.count}>
        {formatCount(count)}
      </BodyText>
      {detail && (
        <BodyText small tone="quiet">
          {detail}
        </BodyText>
      )}
    </Card>
  );
  return (
    <View style={styles.totals}>
      {total('totalSermons', sermonCount)}
      {total(
        'totalEngagements',
        engagementCount,
        upcomingCount > 0 && counted('upcoming', upcomingCount),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  totals: {flexDirection: 'row', flexWrap: 'wrap', gap: metrics.space},
  total: {flexGrow: 1, flexShrink: 1, gap: 0},
  count: {fontSize: fontSizes.title, lineHeight: 32},
});
