import {useEffect, useReducer} from 'react';
import {StyleSheet, Text} from 'react-native';
import Touchable from '../../components/buttons/Touchable.js';
import BodyText from '../../components/text/BodyText.js';
import Icon from '../../components/text/Icon.js';
import {formatElapsed, readClock} from '../../logic/sermons/clock.js';
import {t} from '../../logic/wording/index.js';
import {textLimits} from '../../styles/metrics.js';

export default function ElapsedClock(props) {
  const {clock, targetMinutes, colors, onPress} = props;
  const [ticks, tick] = useReducer((count) => count + 1, 0);
  const isRunning = clock.runningSince !== null;
  const elapsedMs = readClock(clock, Date.now());
  const elapsed = formatElapsed(elapsedMs);
  const overMs = elapsedMs - targetMinutes * 60_000;
  const isLate = targetMinutes > 0 && overMs >= 1000;
  const color = isLate ? colors.late : colors.words;
  const pace = isLate
    ? t('pulpit.target.over', {time: formatElapsed(overMs)})
    : targetMinutes > 0 && t('pulpit.target.of', {minutes: targetMinutes});
  const action = t(isRunning ? 'pulpit.pause' : 'pulpit.resume', {elapsed});
  useEffect(() => {
    const untilNextSecond = 1000 - (readClock(clock, Date.now()) % 1000);
    const timer = isRunning ? setTimeout(tick, untilNextSecond) : undefined;
    return () => clearTimeout(timer);
  }, [clock, isRunning, ticks]);
  return (
    <Touchable
      label={pace ? `${action}, ${pace}` : action}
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
      {pace && (
        <BodyText
          small
          maxFontSizeMultiplier={textLimits.pinned}
          style={[styles.pace, {color}]}
        >
          {pace}
        </BodyText>
      )}
      <Icon name={isRunning ? 'pause' : 'play'} color={color} size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  clock: {alignItems: 'center', flexDirection: 'row', flexShrink: 1, gap: 6},
  pace: {flexShrink: 1},
  time: {fontSize: 28, fontVariant: ['tabular-nums'], fontWeight: '600'},
});
