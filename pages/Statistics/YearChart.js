import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {BarChart} from 'react-native-gifted-charts';
import BodyText from '../../components/text/BodyText.js';
import {formatCount} from '../../logic/wording/index.js';
import {fontSizes} from '../../styles/metrics.js';
import {palette} from '../../styles/palette.js';

// The library draws the years below the height that it is given.
const LABEL_ROOM = 40;
const TOTAL_HEIGHT = 28;

const totalOf = ({preached, unpreached}) => preached + unpreached;

const totalLabel = (bar) => () => (
  <BodyText small bold numberOfLines={1} maxFontSizeMultiplier={1.3}>
    {formatCount(totalOf(bar))}
  </BodyText>
);

function YearChart(props) {
  const {bars, room, chosenYear, colors, width, height} = props;
  const slot = width / room;
  const barWidth = slot * 0.8;
  const stackData = bars.map((bar) => ({
    label: String(bar.year),
    labelTextStyle: [styles.year, bar.year === chosenYear && styles.chosen],
    stacks: Object.entries(colors).map(([part, color]) => ({
      value: bar[part],
      color,
    })),
    topLabelComponent: totalLabel(bar),
    topLabelContainerStyle: styles.total,
  }));
  return (
    <BarChart
      stackData={stackData}
      width={width}
      height={height - LABEL_ROOM}
      maxValue={Math.max(1, ...bars.map(totalOf)) * 1.2}
      barWidth={barWidth}
      spacing={slot - barWidth}
      initialSpacing={2}
      endSpacing={0}
      hideRules
      hideYAxisText
      yAxisThickness={0}
      yAxisLabelWidth={0}
      xAxisColor={palette.slate}
      animationDuration={0}
      disableScroll
      disablePress
    />
  );
}

export default memo(YearChart);

const styles = StyleSheet.create({
  year: {color: palette.slate, fontSize: fontSizes.small, textAlign: 'center'},
  total: {height: TOTAL_HEIGHT, top: -TOTAL_HEIGHT},
  chosen: {color: palette.deepPine, fontWeight: '700'},
});
