import {useWatch} from 'react-hook-form';
import {Keyboard, Pressable, StyleSheet, View} from 'react-native';
import Touchable from '../../components/buttons/Touchable.js';
import FieldFrame, {inputBox} from '../../components/inputs/FieldFrame.js';
import BodyText from '../../components/text/BodyText.js';
import Icon from '../../components/text/Icon.js';
import TextLength from '../../components/text/TextLength.js';
import {plainText} from '../../logic/manuscript/readBlocks.js';
import {t} from '../../logic/wording/index.js';
import {metrics} from '../../styles/metrics.js';

const PREVIEW_LENGTH = 300;

/** The manuscript's place in the form: its opening words, and the way into its own screen. */
export default function ManuscriptCard(props) {
  const {control, manuscript} = props;
  const text = useWatch({control, name: 'manuscript'});
  const action = t(
    text ? 'sermonEditor.manuscript.continue' : 'sermonEditor.manuscript.write',
  );

  function open() {
    // The form is only hidden, so its focused field would go on taking the keys.
    Keyboard.dismiss();
    manuscript.open();
  }

  return (
    <FieldFrame label={t('common.fields.manuscript')} error={manuscript.error}>
      <View style={styles.card}>
        {Boolean(text) && (
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={open}
            style={styles.preview}
          >
            <BodyText numberOfLines={3}>
              {plainText(text.slice(0, PREVIEW_LENGTH))}
            </BodyText>
            <TextLength text={text} />
          </Pressable>
        )}
        <Touchable
          testID="sermonEditor.openManuscript"
          label={action}
          onPress={open}
          style={styles.action}
        >
          <Icon name="fountain-pen-tip" size={22} />
          <BodyText bold tone="accent" style={styles.words}>
            {action}
          </BodyText>
          <Icon name="chevron-right" />
        </Touchable>
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  card: {...inputBox, justifyContent: 'center', paddingVertical: 0},
  preview: {gap: 6, paddingTop: metrics.space},
  action: {alignItems: 'center', flexDirection: 'row', gap: metrics.space},
  words: {flex: 1},
});
