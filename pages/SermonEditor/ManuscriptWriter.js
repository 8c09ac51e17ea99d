import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {StyleSheet, TextInput, View} from 'react-native';
import IconAction from '../../components/buttons/IconAction.js';
import {
  INPUT_PART_SIZE,
  longInputRef,
} from '../../components/device/longInput.js';
import WrapRow from '../../components/layout/WrapRow.js';
import BodyText from '../../components/text/BodyText.js';
import TextLength from '../../components/text/TextLength.js';
import TextLimit from '../../components/text/TextLimit.js';
import {textProblem} from '../../logic/contract/textRules.js';
import {cutPart} from '../../logic/manuscript/sections.js';
import {t} from '../../logic/wording/index.js';
import {fontSizes, textLimits} from '../../styles/metrics.js';
import {palette} from '../../styles/palette.js';

function WriterStatus(props) {
  const {control, isKept} = props;
  const text = useWatch({control, name: 'manuscript'});
  const problem = textProblem('sermons', 'manuscript', text);
  return (
    <WrapRow style={styles.status}>
      <TextLimit value={textLimits.pinned}>
        {problem ? (
          <BodyText small role="alert" tone="error" style={styles.words}>
            {problem}
          </BodyText>
        ) : (
          <TextLength
            testID="sermonEditor.length"
            text={text}
            style={styles.words}
          />
        )}
        {isKept && (
          <BodyText small tone="accent">
            {t('sermonEditor.draft.kept')}
          </BodyText>
        )}
      </TextLimit>
    </WrapRow>
  );
}

/** The full-screen manuscript. The input keeps its own text, so a keystroke renders nothing here. */
export default function ManuscriptWriter(props) {
  const {control, manuscript, isKept} = props;
  const [part, setPart] = useState(() => ({
    ...cutPart(manuscript.read(), INPUT_PART_SIZE, 0),
    visit: 0,
  }));
  const showPartAt = (offset) =>
    setPart({
      ...cutPart(manuscript.read(), INPUT_PART_SIZE, offset),
      visit: part.visit + 1,
    });

  function type(text) {
    manuscript.write(part.before + text + part.after);
    if (text.length > 3 * INPUT_PART_SIZE) {
      showPartAt(part.before.length + text.length - 1);
    }
  }

  return (
    <View style={styles.writer}>
      {part.total > 1 && (
        <View style={styles.pager}>
          <IconAction
            icon="chevron-left"
            label={t('sermonEditor.manuscript.previousPart')}
            disabled={!part.before}
            onPress={() => showPartAt(part.before.length - 1)}
          />
          <BodyText small bold style={styles.place}>
            {t('sermonEditor.manuscript.part', {
              number: part.number,
              total: part.total,
            })}
          </BodyText>
          <IconAction
            icon="chevron-right"
            label={t('sermonEditor.manuscript.nextPart')}
            disabled={!part.after}
            onPress={() =>
              showPartAt(manuscript.read().length - part.after.length)
            }
          />
        </View>
      )}
      <TextInput
        key={part.visit}
        ref={longInputRef}
        testID="sermonEditor.manuscript"
        aria-label={t('common.fields.manuscript')}
        multiline
        autoFocus={!part.text}
        disableFullscreenUI
        importantForAutofill="no"
        defaultValue={part.text}
        onChangeText={type}
        placeholder={t('sermonEditor.manuscript.placeholder')}
        placeholderTextColor={palette.slate}
        cursorColor={palette.pine}
        style={styles.input}
      />
      <WriterStatus control={control} isKept={isKept} />
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    justifyContent: 'space-between',
    paddingHorizontal: 16,
    paddingVertical: 6,
  },
  words: {flexShrink: 1},
  writer: {flex: 1},
  pager: {alignItems: 'center', flexDirection: 'row'},
  place: {flex: 1, textAlign: 'center'},
  input: {
    backgroundColor: palette.mist,
    color: palette.ink,
    flex: 1,
    fontSize: fontSizes.body,
    lineHeight: 27,
    outlineStyle: 'solid',
    outlineWidth: 0,
    padding: 16,
    paddingTop: 16,
    textAlignVertical: 'top',
  },
});
