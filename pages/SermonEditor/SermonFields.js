import memoize from 'lodash.memoize';
import {memo, useState} from 'react';
import {Controller, useWatch} from 'react-hook-form';
import {Pressable, StyleSheet, View} from 'react-native';
import Touchable from '../../components/buttons/Touchable.js';
import DateTimeField from '../../components/device/DateTimeField.js';
import FieldFrame, {inputBox} from '../../components/inputs/FieldFrame.js';
import FormField from '../../components/inputs/FormField.js';
import OccasionField from '../../components/inputs/OccasionField.js';
import PickerField from '../../components/inputs/PickerField.js';
import ReferenceField from '../../components/inputs/ReferenceField.js';
import TypeAheadField from '../../components/inputs/TypeAheadField.js';
import {useReturnKeys} from '../../components/inputs/useReturnKeys.js';
import BelowTheFold from '../../components/layout/BelowTheFold.js';
import BodyText from '../../components/text/BodyText.js';
import Icon from '../../components/text/Icon.js';
import TextLength from '../../components/text/TextLength.js';
import {textRules} from '../../logic/contract/textRules.js';
import {dayOf, isDate, noonOn} from '../../logic/engagements/localTime.js';
import {plainText} from '../../logic/manuscript/readBlocks.js';
import {LIST_RULES} from '../../logic/sermons/settleValues.js';
import {t} from '../../logic/wording/index.js';
import {metrics} from '../../styles/metrics.js';
import ThemeField from './ThemeField.js';

const PREVIEW_LENGTH = 300;
const STATUSES = ['draft', 'ready', 'archived'];

const statusOptions = memoize((current) =>
  [...new Set([...STATUSES, current])].map((value) => ({
    value,
    label: t(`common.status.${value}`),
  })),
);

/** The manuscript's place in the form: its opening words, and the way into its own screen. */
function ManuscriptCard(props) {
  const {control, manuscript} = props;
  const text = useWatch({control, name: 'manuscript'});
  const action = t(
    text ? 'sermonEditor.manuscript.continue' : 'sermonEditor.manuscript.write',
  );

  return (
    <FieldFrame label={t('common.fields.manuscript')} error={manuscript.error}>
      <View style={styles.card}>
        {Boolean(text) && (
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={manuscript.open}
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
          onPress={manuscript.open}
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

function CreatedField(props) {
  const {value, onChange, testID} = props;
  // A browser's field is no date while it is half typed.
  const [typed, setTyped] = useState(null);
  return (
    <DateTimeField
      mode="date"
      label={t('sermonEditor.created')}
      hint={t('sermonEditor.createdHint')}
      value={typed ?? dayOf(value ?? Date.now())}
      onChange={(day) => {
        setTyped(isDate(day) ? null : day);
        if (isDate(day)) {
          onChange(noonOn(day).starts_at);
        }
      }}
      testID={testID}
    />
  );
}

function SermonFields(props) {
  const {control, choices, manuscript} = props;
  const returnKey = useReturnKeys(['title', 'scripture']);
  const text = (name) => ({
    control,
    name,
    label: t(`common.fields.${name}`),
    rules: textRules('sermons', name),
    testID: `sermonEditor.${name}`,
  });
  const controlled = (name, rules, render) => (
    <Controller
      control={control}
      name={name}
      rules={rules}
      render={({field: {value, onChange}, fieldState: {error}}) =>
        render({
          value,
          onChange,
          error: error?.message,
          testID: `sermonEditor.${name}`,
        })
      }
    />
  );
  const suggesting = (name, known) =>
    controlled(name, textRules('sermons', name), (field) => (
      <TypeAheadField
        {...field}
        label={t(`common.fields.${name}`)}
        known={known}
      />
    ));
  return (
    <>
      <FormField
        {...text('title')}
        {...returnKey('title')}
        autoCapitalize="words"
      />
      {controlled('scripture', LIST_RULES.scripture, (field) => (
        <ReferenceField {...field} {...returnKey('scripture')} />
      ))}
      {!manuscript.isOpen && (
        <ManuscriptCard control={control} manuscript={manuscript} />
      )}
      <FormField
        {...text('outline')}
        multiline
        placeholder={t('sermonEditor.outlinePlaceholder')}
      />
      <FormField {...text('summary')} multiline />
      <BelowTheFold>
        {controlled('themes', LIST_RULES.themes, (field) => (
          <ThemeField {...field} known={choices.themes} />
        ))}
        {suggesting('series', choices.series)}
        {controlled('occasion', textRules('sermons', 'occasion'), (field) => (
          <OccasionField {...field} ownOccasions={choices.occasions} />
        ))}
        {suggesting('default_location', choices.locations)}
        {controlled('status', undefined, (field) => (
          <PickerField
            {...field}
            label={t('sermonEditor.status')}
            hint={t('sermonEditor.statusHint')}
            options={statusOptions(field.value)}
          />
        ))}
        {controlled('created_at', undefined, ({value, onChange, testID}) => (
          <CreatedField {...{value, onChange, testID}} />
        ))}
        <FormField
          {...text('notes')}
          multiline
          hint={t('sermonEditor.notesHint')}
        />
      </BelowTheFold>
    </>
  );
}

export default memo(SermonFields);

const styles = StyleSheet.create({
  card: {...inputBox, justifyContent: 'center', paddingVertical: 0},
  preview: {gap: 6, paddingTop: metrics.space},
  action: {alignItems: 'center', flexDirection: 'row', gap: metrics.space},
  words: {flex: 1},
});
