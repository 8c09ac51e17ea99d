import {useState} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import IconAction from '../../components/buttons/IconAction.js';
import {
  INPUT_PART_SIZE,
  longInputRef,
} from '../../components/device/longInput.js';
import BodyText from '../../components/text/BodyText.js';
import {cutPart} from '../../logic/manuscript/sections.js';
import {t} from '../../logic/wording/index.js';
import {fontSizes} from '../../styles/metrics.js';
import {palette} from '../../styles/palette.js';
import WriterStatus from './WriterStatus.js';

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
