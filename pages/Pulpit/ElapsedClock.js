import {useEffect, useReducer} from 'react';
import {StyleSheet, Text} from 'react-native';
import Touchable from '../../components/buttons/Touchable.js';
import Icon from '../../components/text/Icon.js';
import {formatElapsed, readClock} from '../../logic/sermons/clock.js';
import {t} from '../../logic/wording/index.js';
import {textLimits} from '../../styles/metrics.js';

export default function ElapsedClock(props) {
  const {clock, color, onPress} = props;
  const [ticks, tick] = useReducer((count) => count + 1, 0);
  const isRunning = clock.runningSince !== null;
  const elapsed = formatElapsed(readClock(clock, Date.now()));
  useEffect(() => {
    const untilNextSecond = 1000 - (readClock(clock, Date.now()) % 1000);
    const timer = isRunning ? setTimeout(tick, untilNextSecond) : undefined;
    return () => clearTimeout(timer);
  }, [clock, isRunning, ticks]);
  return (
    <Touchable
      label={t(isRunning ? 'pulpit.pause' : 'pulpit.resume', {elapsed})}
      onPress={onPress}
      style={styles.clock}
    >
      <Text
        testID="pulpit.clock"
        maxFontSizeMultiplier={textLimits.pinned}
        style={[styles.time, {color}]}
      >
        {elapsed}
      </Text>
      <Icon name={isRunning ? 'pause' : 'play'} color={color} size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  clock: {alignItems: 'center', flexDirection: 'row', gap: 6},
  time: {fontSize: 28, fontVariant: ['tabular-nums'], fontWeight: '600'},
});
