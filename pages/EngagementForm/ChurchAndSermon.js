import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import IconAction from '../../components/buttons/IconAction.js';
import Tag from '../../components/buttons/Tag.js';
import Touchable from '../../components/buttons/Touchable.js';
import Notice from '../../components/cards/Notice.js';
import FieldFrame, {inputBox} from '../../components/inputs/FieldFrame.js';
import FormField from '../../components/inputs/FormField.js';
import WrapRow from '../../components/layout/WrapRow.js';
import BodyText from '../../components/text/BodyText.js';
import Icon from '../../components/text/Icon.js';
import {textRules} from '../../logic/contract/textRules.js';
import {placeName} from '../../logic/engagements/churches.js';
import {t} from '../../logic/wording/index.js';
import {metrics} from '../../styles/metrics.js';
import SermonPicker from './SermonPicker.js';
import useChurchAndSermon from './useChurchAndSermon.js';

/** Where and what, with what that church has already heard. */
function ChurchAndSermon(props) {
  const {control} = props;
  const choice = useChurchAndSermon(props);
  const {suggestions, hasSermon, sermonTitle = ''} = choice;
  const placeField = (name) => (
    <FormField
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
        <View style={styles.box}>
          <Touchable
            testID="engagementForm.sermon"
            label={
              hasSermon
                ? t('engagements.form.changeSermon', {title: sermonTitle})
                : t('engagements.form.chooseSermon')
            }
            onPress={() => choice.setIsPicking(true)}
            style={styles.sermon}
          >
            <BodyText tone={hasSermon ? 'plain' : 'quiet'} style={styles.title}>
              {hasSermon ? sermonTitle : t('engagements.form.chooseSermon')}
            </BodyText>
            {!hasSermon && <Icon name="magnify" />}
          </Touchable>
          {hasSermon && (
            <IconAction
              icon="close"
              label={t('engagements.form.unlinkSermon')}
              onPress={() => choice.chooseSermon(null)}
            />
          )}
        </View>
      </FieldFrame>
      <Notice
        testID="engagementForm.repeatWarning"
        tone="warning"
        message={choice.repeats}
      />
      <Notice tone="error" message={choice.problem} />
      {choice.isPicking && (
        <SermonPicker
          onChoose={choice.chooseSermon}
          onClose={() => choice.setIsPicking(false)}
        />
      )}
    </>
  );
}

export default memo(ChurchAndSermon);

const {backgroundColor, borderColor, borderRadius, borderWidth} = inputBox;

const styles = StyleSheet.create({
  box: {
    alignItems: 'center',
    backgroundColor,
    borderColor,
    borderRadius,
    borderWidth,
    flexDirection: 'row',
  },
  sermon: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    padding: metrics.space,
  },
  title: {flex: 1},
});
