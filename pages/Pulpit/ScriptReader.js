import {ScrollView, StyleSheet, View} from 'react-native';
import ActionButton from '../../components/buttons/ActionButton.js';
import RichText from '../../components/text/RichText.js';
import {t} from '../../logic/wording/index.js';
import {palette} from '../../styles/palette.js';
import {useReadingWindow} from './useReadingWindow.js';

/** The scrolling text between its `opening` and `ending`, under a line that shows the progress. */
export default function ScriptReader(props) {
  const {size, colors, opening, ending, onJump} = props;
  const reading = useReadingWindow(props);
  return (
    <View style={styles.reader}>
      <View
        role="progressbar"
        aria-label={t('pulpit.progress')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={reading.percent}
        style={styles.track}
      >
        <View
          style={[
            styles.progress,
            {backgroundColor: colors.accent, width: `${reading.percent}%`},
          ]}
        />
      </View>
      <ScrollView
        testID="pulpit.text"
        tabIndex={0}
        scrollsToTop={false}
        {...reading.scrollProps}
        style={!reading.isPlaced && styles.unplaced}
        contentContainerStyle={styles.content}
      >
        {reading.reachesStart ? (
          opening
        ) : (
          <ActionButton
            kind="secondary"
            label={t('pulpit.earlier')}
            onPress={() => onJump(reading.shown[0].start)}
          />
        )}
        {reading.shown.map(({start, text}, position) => (
          <View
            key={start}
            onLayout={({nativeEvent}) =>
              reading.measureSection(position, nativeEvent.layout)
            }
          >
            <RichText
              text={text}
              size={size}
              color={colors.words}
              accent={colors.accent}
            />
          </View>
        ))}
        {reading.reachesEnd && <View style={styles.ending}>{ending}</View>}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  reader: {
    borderBottomColor: palette.sage,
    borderBottomWidth: StyleSheet.hairlineWidth,
    flex: 1,
  },
  track: {
    borderBottomColor: palette.sage,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  progress: {height: 3},
  unplaced: {opacity: 0},
  content: {padding: 20},
  ending: {marginVertical: 40},
});
