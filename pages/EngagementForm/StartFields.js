import {Fragment, memo, useState} from 'react';
import {useController} from 'react-hook-form';
import {Platform, StyleSheet} from 'react-native';
import ActionButton from '../../components/buttons/ActionButton.js';
import DateTimeField from '../../components/device/DateTimeField.js';
import PickerField from '../../components/inputs/PickerField.js';
import {
  dateProblem,
  laterDayProblem,
} from '../../logic/engagements/engagementForm.js';
import {timeZoneChoices} from '../../logic/engagements/timeZones.js';
import {t} from '../../logic/wording/index.js';
import FieldPair from './FieldPair.js';

// The wheels of iOS open under their field, and need the whole width.
const Pair = Platform.OS === 'ios' ? Fragment : FieldPair;

/** A picker's props. Choosing marks it as touched, so that no church's habit replaces it. */
function usePicker(control, name, rules) {
  const {field, fieldState} = useController({control, name, rules});
  return {
    testID: `engagementForm.${name}`,
    label: t(`engagements.form.${name}`),
    value: field.value,
    error: fieldState.error?.message,
    onChange(value) {
      field.onChange(value);
      field.onBlur();
    },
  };
}

function StartFields(props) {
  const {control, isLogging} = props;
  const [isZoneWanted, setIsZoneWanted] = useState(false);
  const date = usePicker(control, 'date', {
    validate: (value, values) =>
      dateProblem(value) ??
      (isLogging ? laterDayProblem(values, Date.now()) : null) ??
      true,
  });
  const time = usePicker(control, 'time');
  const zone = usePicker(control, 'offset');
  return (
    <>
      <Pair>
        <DateTimeField {...date} mode="date" />
        <DateTimeField {...time} mode="time" clearable />
      </Pair>
      {isZoneWanted || zone.value !== null ? (
        <PickerField
          {...zone}
          hint={t('engagements.form.zoneHint')}
          placeholder={t('engagements.form.ownZone')}
          options={timeZoneChoices(date.value, zone.value)}
          value={zone.value?.toString()}
          onChange={(minutes) => {
            setIsZoneWanted(true);
            zone.onChange(minutes === null ? null : Number(minutes));
          }}
        />
      ) : (
        <ActionButton
          small
          kind="secondary"
          icon="earth"
          label={t('engagements.form.otherZone')}
          onPress={() => setIsZoneWanted(true)}
          style={styles.otherZone}
        />
      )}
    </>
  );
}

export default memo(StartFields);

const styles = StyleSheet.create({otherZone: {alignSelf: 'flex-start'}});
