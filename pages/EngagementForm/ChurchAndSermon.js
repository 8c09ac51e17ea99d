import {memo} from 'react';
import Tag from '../../components/buttons/Tag.js';
import Notice from '../../components/cards/Notice.js';
import ChoiceBox from '../../components/inputs/ChoiceBox.js';
import FieldFrame from '../../components/inputs/FieldFrame.js';
import FormField from '../../components/inputs/FormField.js';
import {useReturnKeys} from '../../components/inputs/useReturnKeys.js';
import WrapRow from '../../components/layout/WrapRow.js';
import {textRules} from '../../logic/contract/textRules.js';
import {placeName} from '../../logic/engagements/churches.js';
import {t} from '../../logic/wording/index.js';
import SermonPicker from './SermonPicker.js';
import {useChurchAndSermon} from './useChurchAndSermon.js';

/** Where and what, with what that church has already heard. */
function ChurchAndSermon(props) {
  const {control} = props;
  const choice = useChurchAndSermon(props);
  const {suggestions, hasSermon, sermonTitle = ''} = choice;
  const returnKey = useReturnKeys(['church', 'location']);
  const placeField = (name) => (
    <FormField
      {...returnKey(name)}
      testID={`engagementForm.${name}`}
      control={control}
      name={name}
      label={t(`common.fields.${name}`)}
      rules={textRules('engagements', name)}
      placeholder={t(`engagements.form.${name}Hint`)}
      autoCapitalize="words"
      autoCorrect={false}
    />
  );

  return (
    <>
      {placeField('church')}
      {suggestions.length > 0 && (
        <WrapRow testID="engagementForm.suggestions">
          {suggestions.map((place) => (
            <Tag
              key={JSON.stringify(place)}
              label={placeName(place)}
              onPress={() => choice.chooseChurch(place)}
            />
          ))}
        </WrapRow>
      )}
      {placeField('location')}
      <Notice testID="engagementForm.lastVisit" message={choice.lastVisit} />
      <FieldFrame label={t('engagements.form.sermon')}>
        <ChoiceBox
          testID="engagementForm.sermon"
          label={
            hasSermon
              ? t('engagements.form.changeSermon', {title: sermonTitle})
              : t('engagements.form.chooseSermon')
          }
          text={hasSermon ? sermonTitle : t('engagements.form.chooseSermon')}
          isSet={hasSermon}
          icon={!hasSermon && 'magnify'}
          onPress={() => choice.setIsPicking(true)}
          clearLabel={t('engagements.form.unlinkSermon')}
          onClear={() => choice.chooseSermon(null)}
        />
      </FieldFrame>
      <Notice
        testID="engagementForm.repeatWarning"
        tone="warning"
        message={choice.repeats}
      />
      <Notice tone="error" message={choice.problem} />
      {choice.isPicking && (
        <SermonPicker
          visit={choice.visit}
          onChoose={choice.chooseSermon}
          onClose={() => choice.setIsPicking(false)}
        />
      )}
    </>
  );
}

export default memo(ChurchAndSermon);
