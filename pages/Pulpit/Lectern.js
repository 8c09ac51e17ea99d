import {
  StatusBar,
  StyleSheet,
  Text,
  useWindowDimensions,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import ActionButton from '../../components/buttons/ActionButton.js';
import IconAction from '../../components/buttons/IconAction.js';
import Touchable from '../../components/buttons/Touchable.js';
import BodyText from '../../components/text/BodyText.js';
import Heading from '../../components/text/Heading.js';
import TextLimit from '../../components/text/TextLimit.js';
import {mainPassage} from '../../logic/sermons/mainPassage.js';
import {t} from '../../logic/wording/index.js';
import {textLimits} from '../../styles/metrics.js';
import {palette} from '../../styles/palette.js';
import ElapsedClock from './ElapsedClock.js';
import GoToPopup from './GoToPopup.js';
import ScriptReader from './ScriptReader.js';
import {useLectern} from './useLectern.js';

const LIGHT = {
  page: palette.mist,
  words: palette.ink,
  accent: palette.deepPine,
};
const DARK = {
  page: palette.night,
  words: palette.seafoam,
  accent: palette.sage,
};

// By this mark, web/page.css darkens the margins of a wide window too.
const NIGHT_MARK = {night: ''};

export default function Lectern(props) {
  const {sermonId, pulpit} = props;
  const {title, references} = pulpit.sermon;
  const lectern = useLectern(sermonId, pulpit);
  const {source, otherSource, text, size, isDark} = lectern;
  const {width, fontScale} = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const colors = isDark ? DARK : LIGHT;
  const passage = text
    ? mainPassage(references)?.label
    : t('pulpit.nothingToRead');
  const control = (icon, label, onPress) => (
    <IconAction
      icon={icon}
      label={t(`pulpit.${label}`)}
      color={colors.accent}
      disabled={!onPress}
      onPress={onPress}
    />
  );
  const link = (word, onPress, label = word) => (
    <Touchable label={label} onPress={onPress} style={styles.link}>
      <BodyText
        small
        bold
        maxFontSizeMultiplier={textLimits.header}
        style={{color: colors.accent}}
      >
        {word}
      </BodyText>
    </Touchable>
  );

  return (
    <View
      testID="pulpit"
      dataSet={isDark ? NIGHT_MARK : undefined}
      style={[
        styles.page,
        {
          backgroundColor: colors.page,
          paddingTop: insets.top,
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <View style={styles.bar}>
        {control('close', 'leave', lectern.leave)}
        <ElapsedClock
          clock={lectern.clock}
          color={colors.words}
          onPress={lectern.pauseOrResume}
        />
        {/* Only a paused clock can be reset, so a stray touch cannot lose the time. */}
        {control(
          'restart',
          'reset',
          lectern.clock.runningSince === null && lectern.resetClock,
        )}
      </View>
      {/* The pulpit has its own sizes, up to a few words a line. */}
      <TextLimit value={textLimits.header}>
        <ScriptReader
          // Anything that reflows the text lays it out afresh around the same place.
          key={[source, size, width, fontScale, lectern.jumps].join()}
          text={text}
          offset={lectern.offset}
          size={size}
          colors={colors}
          onPlace={lectern.markPlace}
          onJump={lectern.jumpTo}
          opening={
            <>
              <Heading
                aria-level={1}
                style={{color: colors.words, fontSize: size * 1.3}}
              >
                {title}
              </Heading>
              {passage && (
                <Text
                  maxFontSizeMultiplier={textLimits.header}
                  style={{color: colors.accent, fontSize: size * 0.85}}
                >
                  {passage}
                </Text>
              )}
            </>
          }
          ending={
            <ActionButton
              icon="calendar-check"
              label={t('pulpit.log')}
              onPress={lectern.logPreaching}
            />
          }
        />
      </TextLimit>
      <View style={styles.bar}>
        {control('format-font-size-decrease', 'smaller', lectern.shrink)}
        {control('format-font-size-increase', 'larger', lectern.enlarge)}
        {isDark
          ? control('white-balance-sunny', 'light', lectern.toggleDark)
          : control('weather-night', 'dark', lectern.toggleDark)}
        {otherSource &&
          link(
            t(`common.fields.${otherSource}`),
            lectern.switchSource,
            t(`pulpit.show.${otherSource}`),
          )}
        {link(t('pulpit.goTo'), lectern.askWhere)}
      </View>
      {lectern.isAskingWhere && (
        <GoToPopup
          text={text}
          onJump={lectern.jumpTo}
          onClose={lectern.stayHere}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: {flex: 1},
  bar: {
    alignItems: 'center',
    flexDirection: 'row',
    justifyContent: 'space-between',
    padding: 6,
  },
  link: {justifyContent: 'center', paddingHorizontal: 6},
});
