import {lazy, Suspense, useDeferredValue, useMemo, useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import IconAction from '../../components/buttons/IconAction.js';
import WrapRow from '../../components/layout/WrapRow.js';
import BodyText from '../../components/text/BodyText.js';
import {barsAround, yearBars} from '../../logic/statistics/yearBars.js';
import {t} from '../../logic/wording/index.js';
import {metrics} from '../../styles/metrics.js';
import {palette} from '../../styles/palette.js';
import FigureCard from './FigureCard.js';

const CHART_HEIGHT = 190;
const NARROWEST_YEAR = 54;

const YearChart = lazy(() => import('./YearChart.js'));

function LazyYearChart(props) {
  // Deferred, so that neither the cards wait for the chart nor the chart for a fallback.
  const isWanted = useDeferredValue(true, false);
  return <Suspense>{isWanted && <YearChart {...props} />}</Suspense>;
}
// The page's and the card's padding: a first guess at the width, until it is measured.
const MARGINS = 48;
const COLORS = {preached: palette.pine, unpreached: palette.sage};

/** As many years as fit, with arrows to the rest. A screen reader hears their figures. */
export default function SermonsByYear(props) {
  const {years, chosenYear} = props;
  const screen = useWindowDimensions();
  const [turned, setTurned] = useState(null);
  const [width, setWidth] = useState(
    Math.min(screen.width, metrics.widestPage) - MARGINS,
  );
  const room = Math.max(1, Math.floor(width / NARROWEST_YEAR));
  const focus = turned?.from === chosenYear ? turned.to : chosenYear;
  const {bars, earlier, later} = useMemo(
    () => barsAround(yearBars(years), focus, room),
    [years, focus, room],
  );
  const arrow = (side, icon, to) => (
    <IconAction
      icon={icon}
      label={t(`statistics.${side}Years`)}
      disabled={!to}
      onPress={() => setTurned({from: chosenYear, to})}
    />
  );

  return (
    <FigureCard subject="byYear" isEmpty={!bars.length}>
      <View
        accessible
        role="img"
        onLayout={({nativeEvent: {layout}}) =>
          layout.width && setWidth(Math.floor(layout.width))
        }
        aria-label={bars
          .map((bar) => t('statistics.yearFigures', bar))
          .join('. ')}
      >
        <View aria-hidden inert style={styles.chart}>
          <LazyYearChart
            bars={bars}
            chosenYear={chosenYear}
            colors={COLORS}
            width={width}
            height={CHART_HEIGHT}
          />
        </View>
      </View>
      <WrapRow>
        <WrapRow style={styles.legend}>
          {Object.entries(COLORS).map(([part, backgroundColor]) => (
            <View key={part} style={styles.row}>
              <View style={[styles.swatch, {backgroundColor}]} />
              <BodyText small tone="quiet" style={styles.key}>
                {t(`statistics.${part}`)}
              </BodyText>
            </View>
          ))}
        </WrapRow>
        {Boolean(earlier || later) && (
          <View style={styles.row}>
            {arrow('earlier', 'chevron-left', earlier)}
            {arrow('later', 'chevron-right', later)}
          </View>
        )}
      </WrapRow>
    </FigureCard>
  );
}

const styles = StyleSheet.create({
  chart: {minHeight: CHART_HEIGHT, overflow: 'hidden', pointerEvents: 'none'},
  row: {alignItems: 'center', flexDirection: 'row', gap: 6, maxWidth: '100%'},
  legend: {columnGap: 14, flexGrow: 1, flexShrink: 1, rowGap: 0},
  swatch: {borderRadius: 3, height: 14, width: 14},
  key: {flexShrink: 1},
});
