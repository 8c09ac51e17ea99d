import {useEffect, useRef, useState} from 'react';
import {useWatch} from 'react-hook-form';
import {StyleSheet, TextInput, View} from 'react-native';
import IconAction from '../../components/buttons/IconAction.js';
import LongInput, {INPUT_PART_SIZE} from '../../components/device/LongInput.js';
import {placeholderText} from '../../components/inputs/FieldFrame.js';
import WrapRow from '../../components/layout/WrapRow.js';
import BodyText from '../../components/text/BodyText.js';
import TextLength from '../../components/text/TextLength.js';
import TextLimit from '../../components/text/TextLimit.js';
import {textProblem} from '../../logic/contract/textRules.js';
import {FORMATS} from '../../logic/manuscript/format.js';
import {t} from '../../logic/wording/index.js';
import {fontSizes, metrics, textLimits} from '../../styles/metrics.js';
import {palette} from '../../styles/palette.js';
import FindInManuscript from './FindInManuscript.js';
import {useWriter} from './useWriter.js';

const FORMAT_ICONS = {
  heading: 'format-header-1',
  bold: 'format-bold',
  italic: 'format-italic',
  quotation: 'format-quote-close',
  list: 'format-list-bulleted',
};

function Tools(props) {
  const {onFormat, onFind, onOutline} = props;
  return (
    <View style={styles.row}>
      {FORMATS.map((name) => (
        <IconAction
          key={name}
          icon={FORMAT_ICONS[name]}
          label={t(`sermonEditor.formats.${name}`)}
          onPress={() => onFormat(name)}
        />
      ))}
      <View style={styles.fill} />
      <IconAction
        icon="magnify"
        label={t('sermonEditor.manuscript.find')}
        onPress={onFind}
      />
      {onOutline && (
        <IconAction
          icon="file-tree"
          label={t('sermonEditor.manuscript.showOutline')}
          onPress={onOutline}
        />
      )}
    </View>
  );
}

function Pager(props) {
  const {part, showPrevious, showNext} = props.writer;
  return (
    <View style={styles.row}>
      <IconAction
        icon="chevron-left"
        label={t('sermonEditor.manuscript.previousPart')}
        disabled={!part.before}
        onPress={showPrevious}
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
        onPress={showNext}
      />
    </View>
  );
}

function Outline(props) {
  const {control, onChange, onClose} = props;
  const text = useWatch({control, name: 'outline'});
  return (
    <View style={onClose ? styles.over : styles.beside}>
      <View style={styles.row}>
        <BodyText small bold style={styles.outlineTitle}>
          {t('common.fields.outline')}
        </BodyText>
        {onClose && (
          <IconAction
            icon="fountain-pen-tip"
            label={t('sermonEditor.manuscript.hideOutline')}
            onPress={onClose}
          />
        )}
      </View>
      <TextInput
        testID="sermonEditor.outlineBeside"
        aria-label={t('common.fields.outline')}
        multiline
        importantForAutofill="no"
        value={text}
        onChangeText={onChange}
        placeholder={t('sermonEditor.outlinePlaceholder')}
        placeholderTextColor={placeholderText.color}
        cursorColor={palette.pine}
        style={[styles.input, !text && styles.empty]}
      />
    </View>
  );
}

function Status(props) {
  const {control, keeping} = props;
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
        {keeping && (
          <BodyText small tone="accent" aria-live="polite">
            {t(`sermonEditor.draft.${keeping}`)}
          </BodyText>
        )}
      </TextLimit>
    </WrapRow>
  );
}

/** The full-screen manuscript. The input keeps its own text, so a keystroke renders nothing here. */
export default function ManuscriptWriter(props) {
  const {control, manuscript, isWide, keeping} = props;
  const writer = useWriter(manuscript, INPUT_PART_SIZE);
  const {input, part} = writer;
  const find = useRef(null);
  const [isFinding, setIsFinding] = useState(false);
  const [isEmpty, setIsEmpty] = useState(!part.text);
  const isCovered = manuscript.showsOutline && !isWide;

  // The manuscript lies under the outline as it was, and takes the cursor back.
  const wasCovered = useRef(false);
  useEffect(() => {
    if (wasCovered.current && !isCovered) {
      input.current.select(input.current.selection());
    }
    wasCovered.current = isCovered;
  }, [input, isCovered]);

  return (
    <View style={styles.desk}>
      {(isWide || isCovered) && (
        <Outline
          control={control}
          onChange={manuscript.writeOutline}
          onClose={isCovered ? manuscript.open : null}
        />
      )}
      <View aria-hidden={isCovered} style={styles.manuscript}>
        <Tools
          onFormat={writer.format}
          onFind={() => setIsFinding(!isFinding)}
          onOutline={!isWide && manuscript.openOutline}
        />
        {part.total > 1 && <Pager writer={writer} />}
        <LongInput
          key={part.visit}
          ref={input}
          testID="sermonEditor.manuscript"
          aria-label={t('common.fields.manuscript')}
          autoFocus={!part.text}
          defaultValue={part.text}
          onChangeText={(text) => {
            setIsEmpty(!text);
            writer.type(text);
          }}
          onKeyPress={(event) => find.current?.hearKey(event)}
          onSubmitEditing={isFinding ? () => find.current.next() : undefined}
          placeholder={t('sermonEditor.manuscript.placeholder')}
          placeholderTextColor={placeholderText.color}
          cursorColor={palette.pine}
          style={[styles.input, isEmpty && !part.text && styles.empty]}
        />
        {isFinding ? (
          <FindInManuscript
            ref={find}
            control={control}
            writer={writer}
            onClose={() => setIsFinding(false)}
          />
        ) : (
          <Status control={control} keeping={keeping} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  desk: {flex: 1, flexDirection: 'row', gap: metrics.space},
  manuscript: {flex: 2},
  beside: {flex: 1},
  over: {
    backgroundColor: palette.seafoam,
    bottom: 0,
    left: 0,
    position: 'absolute',
    right: 0,
    top: 0,
    zIndex: 1,
  },
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    minHeight: metrics.touch,
    paddingHorizontal: 4,
  },
  fill: {flex: 1},
  outlineTitle: {flex: 1, paddingHorizontal: 12},
  place: {flex: 1, textAlign: 'center'},
  status: {
    justifyContent: 'space-between',
    paddingHorizontal: 16,
    paddingVertical: 6,
  },
  words: {flexShrink: 1},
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
  empty: {fontStyle: placeholderText.fontStyle},
});
