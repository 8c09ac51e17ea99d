import FormField from '../../components/inputs/FormField.js';
import {textProblem, textRules} from '../../logic/contract/textRules.js';
import {t} from '../../logic/wording/index.js';

/** A form's `church` and `location`. `isNeeded(values)` says when the church may not be blank. */
export default function ChurchFields(props) {
  const {control, returnKey, hint, isNeeded} = props;
  const validate = (church, values) =>
    (!church.trim() && !isNeeded(values)) ||
    (textProblem('engagements', 'church', church) ?? true);
  return (
    <>
      <FormField
        control={control}
        name="church"
        {...returnKey('church')}
        label={t('common.fields.church')}
        hint={hint}
        autoCapitalize="words"
        rules={{validate}}
      />
      <FormField
        control={control}
        name="location"
        {...returnKey('location')}
        label={t('common.fields.location')}
        autoCapitalize="words"
        rules={textRules('engagements', 'location')}
      />
    </>
  );
}
