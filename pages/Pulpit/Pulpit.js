import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {
  StatusBar,
  StyleSheet,
  Text,
  useWindowDimensions,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import ActionButton from '../../components/buttons/ActionButton.js';
import Notice from '../../components/cards/Notice.js';
import Page from '../../components/layout/Page.js';
import QueryState from '../../components/layout/QueryState.js';
import WrapRow from '../../components/layout/WrapRow.js';
import Heading from '../../components/text/Heading.js';
import TextLimit from '../../components/text/TextLimit.js';
import {mainPassage} from '../../logic/sermons/mainPassage.js';
import {t} from '../../logic/wording/index.js';
import {metrics, textLimits} from '../../styles/metrics.js';
import {palette} from '../../styles/palette.js';
import GoToPopup from './GoToPopup.js';
import LecternBars from './LecternBars.js';
import ScriptReader from './ScriptReader.js';
import TargetPopup from './TargetPopup.js';
import {useLectern, usePulpit, useScreenAwake} from './usePulpit.js';

const LIGHT = {
  page: palette.mist,
  words: palette.ink,
  accent: palette.deepPine,
  late: palette.brick,
};
const DARK = {
  page: palette.night,
  words: palette.seafoam,
  accent: palette.sage,
  late: palette.highlight,
};

// By this mark, web/page.css darkens the margins of a wide window too.
const NIGHT_MARK = {night: ''};

/** What the pulpit asks of the device, but not while the log's form covers it. */
function WhileInView(props) {
  useScreenAwake();
  return (
    <View dataSet={props.isDark ? NIGHT_MARK : undefined}>
      <StatusBar barStyle={props.isDark ? 'light-content' : 'dark-content'} />
    </View>
  );
}

function DraftNotice(props) {
  const [isDismissed, setIsDismissed] = useState(false);
  return isDismissed ? null : (
    <View style={styles.notice}>
      <Notice tone="warning" message={t('sermonEditor.draft.inPulpit')}>
        <WrapRow>
          <ActionButton
            small
            kind="secondary"
            label={t('sermonEditor.draft.open')}
            onPress={props.onOpen}
          />
          <ActionButton
            small
            kind="secondary"
            label={t('versions.dismiss')}
            onPress={() => setIsDismissed(true)}
          />
        </WrapRow>
      </Notice>
    </View>
  );
}

function Lectern(props) {
  const {sermonId, pulpit} = props;
  const {title, references} = pulpit.sermon;
  const lectern = useLectern(sermonId, pulpit);
  const {source, text, size, isDark} = lectern;
  const {width, fontScale} = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isInView = useIsFocused();
  const closePopup = () => lectern.show(null);
  const colors = isDark ? DARK : LIGHT;
  const passage = text
    ? mainPassage(references)?.label
    : t('pulpit.nothingToRead');

  return (
    <View
      testID="pulpit"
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
      {isInView && <WhileInView isDark={isDark} />}
      {/* The pulpit has its own sizes, up to a few words a line. */}
      <TextLimit value={textLimits.tight}>
        <LecternBars lectern={lectern} colors={colors}>
          {pulpit.hasDraft && <DraftNotice onOpen={lectern.openDraft} />}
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
                    maxFontSizeMultiplier={textLimits.tight}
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
        </LecternBars>
      </TextLimit>
      {lectern.popup === 'goTo' && (
        <GoToPopup text={text} onJump={lectern.jumpTo} onClose={closePopup} />
      )}
      {lectern.popup === 'target' && (
        <TargetPopup
          minutes={lectern.targetMinutes}
          onChange={lectern.setTarget}
          onClose={closePopup}
        />
      )}
    </View>
  );
}

export default function Pulpit(props) {
  const {sermonId} = props.route.params;
  const pulpit = usePulpit(sermonId);
  if (pulpit.data) {
    return <Lectern sermonId={sermonId} pulpit={pulpit.data} />;
  }
  return (
    <Page title={t('pulpit.title')}>
      <QueryState query={pulpit} />
    </Page>
  );
}

const styles = StyleSheet.create({
  page: {flex: 1},
  notice: {paddingHorizontal: metrics.space},
});
