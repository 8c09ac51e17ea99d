import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {BarChart} from 'react-native-gifted-charts';
import BodyText from '../../components/text/BodyText.js';
import {formatCount} from '../../logic/wording/index.js';
import {textLimits} from '../../styles/metrics.js';
import {palette} from '../../styles/palette.js';

// The library draws the years below the height that it is given.
const LABEL_ROOM = 40;
const WIDEST_BAR = 72;
const TOTAL_HEIGHT = 28;

const totalOf = ({preached, unpreached}) => preached + unpreached;

const totalLabel = (bar) => () => (
  <BodyText
    small
    bold
    numberOfLines={1}
    maxFontSizeMultiplier={textLimits.tight}
  >
    {formatCount(totalOf(bar))}
  </BodyText>
);

const yearLabel = (year, isChosen) => () => (
  <BodyText
    small
    bold={isChosen}
    tone={isChosen ? 'accent' : 'quiet'}
    maxFontSizeMultiplier={textLimits.tight}
    style={styles.year}
  >
    {year}
  </BodyText>
);

function YearChart(props) {
  const {bars, chosenYear, colors, width, height} = props;
  const slot = width / bars.length;
  const barWidth = Math.min(slot * 0.7, WIDEST_BAR);
  const stackData = bars.map((bar) => ({
    labelComponent: yearLabel(bar.year, bar.year === chosenYear),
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
      // The library leaves this twice before stacked bars.
      initialSpacing={(slot - barWidth) / 4}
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
  year: {textAlign: 'center'},
  total: {height: TOTAL_HEIGHT, top: -TOTAL_HEIGHT},
});
