import {StyleSheet} from 'react-native';
import {BarChart} from 'react-native-gifted-charts';
import BodyText from '../../components/text/BodyText.js';
import {formatCount} from '../../logic/wording/index.js';
import {fontSizes} from '../../styles/metrics.js';
import {palette} from '../../styles/palette.js';

// The library draws the years below the height that it is given.
const LABEL_ROOM = 40;
const WIDEST_BAR = 64;

export default function YearChart(props) {
  const {bars, chosenYear, colors, width, height} = props;
  const totalOf = ({preached, unpreached}) => preached + unpreached;
  const slot = width / bars.length;
  const barWidth = Math.min(WIDEST_BAR, slot * 0.8);
  const stackData = bars.map((bar) => ({
    label: String(bar.year),
    labelTextStyle: [styles.year, bar.year === chosenYear && styles.chosen],
    stacks: Object.entries(colors).map(([part, color]) => ({
      value: bar[part],
      color,
    })),
    topLabelComponent: () => (
      <BodyText small bold numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {formatCount(totalOf(bar))}
      </BodyText>
    ),
  }));
  return (
    <BarChart
      stackData={stackData}
      width={width}
      height={height - LABEL_ROOM}
      maxValue={Math.max(1, ...bars.map(totalOf)) * 1.2}
      barWidth={barWidth}
      spacing={slot - barWidth}
      initialSpacing={(slot - barWidth) / 2}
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

const styles = StyleSheet.create({
  year: {color: palette.slate, fontSize: fontSizes.small, textAlign: 'center'},
  chosen: {color: palette.deepPine, fontWeight: '700'},
});
