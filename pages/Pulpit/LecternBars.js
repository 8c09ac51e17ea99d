import {StyleSheet, View} from 'react-native';
import IconAction from '../../components/buttons/IconAction.js';
import Touchable from '../../components/buttons/Touchable.js';
import BodyText from '../../components/text/BodyText.js';
import {t} from '../../logic/wording/index.js';
import ElapsedClock from './ElapsedClock.js';

const STEPPER = {repeats: true};

/** The clock above `children`, and the tools below. */
export default function LecternBars(props) {
  const {lectern, colors, children} = props;
  const {otherSource, isDark} = lectern;
  const control = (icon, label, onPress, options) => (
    <IconAction
      {...options}
      icon={icon}
      label={t(`pulpit.${label}`)}
      color={colors.accent}
      disabled={!onPress}
      onPress={onPress}
    />
  );
  const link = (word, onPress, label = word) => (
    <Touchable label={label} onPress={onPress} style={styles.link}>
      <BodyText small bold style={{color: colors.accent}}>
        {word}
      </BodyText>
    </Touchable>
  );

  return (
    <>
      <View style={styles.bar}>
        {control('close', 'leave', lectern.leave)}
        <ElapsedClock
          clock={lectern.clock}
          targetMinutes={lectern.targetMinutes}
          colors={colors}
          onPress={lectern.pauseOrResume}
        />
        <View style={styles.pair}>
          {/* Only a paused clock can be reset, so a stray touch cannot lose the time. */}
          {control(
            'restart',
            'reset',
            lectern.clock.runningSince === null && lectern.resetClock,
          )}
          {control('timer-outline', 'target.title', () =>
            lectern.show('target'),
          )}
        </View>
      </View>
      {children}
      <View style={styles.bar}>
        {control(
          'format-font-size-decrease',
          'smaller',
          lectern.shrink,
          STEPPER,
        )}
        {control(
          'format-font-size-increase',
          'larger',
          lectern.enlarge,
          STEPPER,
        )}
        {isDark
          ? control('white-balance-sunny', 'light', lectern.toggleDark)
          : control('weather-night', 'dark', lectern.toggleDark)}
        {otherSource &&
          link(
            t(`common.fields.${otherSource}`),
            lectern.switchSource,
            t(`pulpit.show.${otherSource}`),
          )}
        {link(t('pulpit.goTo'), () => lectern.show('goTo'))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    flexDirection: 'row',
    justifyContent: 'space-between',
    padding: 6,
  },
  pair: {flexDirection: 'row'},
  link: {justifyContent: 'center', paddingHorizontal: 6},
});
