import {Fragment, memo} from 'react';
import {Controller} from 'react-hook-form';
import {Platform} from 'react-native';
import DateTimeField from '../../components/device/DateTimeField.js';
import BodyText from '../../components/text/BodyText.js';
import {dateProblem} from '../../logic/engagements/engagementForm.js';
import {
  formatUtcOffset,
  isInOtherTimeZone,
} from '../../logic/engagements/localTime.js';
import {t} from '../../logic/wording/index.js';
import FieldPair from './FieldPair.js';

// The wheels of iOS open under their field, and need the whole width.
const Pair = Platform.OS === 'ios' ? Fragment : FieldPair;

function StartFields(props) {
  const {control, saved} = props;
  const picker = (name, rules) => (
    <Controller
      control={control}
      name={name}
      rules={rules}
      render={({field, fieldState}) => (
        <DateTimeField
          testID={`engagementForm.${name}`}
          label={t(`engagements.form.${name}`)}
          mode={name}
          clearable={name === 'time'}
          value={field.value}
          onChange={field.onChange}
          error={fieldState.error?.message}
        />
      )}
    />
  );
  return (
    <>
      <Pair>
        {picker('date', {validate: (date) => dateProblem(date) ?? true})}
        {picker('time')}
      </Pair>
      {saved && isInOtherTimeZone(saved) && (
        <BodyText small tone="quiet">
          {t('engagements.form.ownClock', {
            zone: formatUtcOffset(saved.utc_offset_minutes),
          })}
        </BodyText>
      )}
    </>
  );
}

export default memo(StartFields);
