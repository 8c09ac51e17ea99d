import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import moment from 'moment';
import {useState} from 'react';
import {Keyboard, Platform, StyleSheet} from 'react-native';
import {uses24HourClock} from 'react-native-localize';
import {clockFormat} from '../../logic/engagements/localTime.js';
import {t} from '../../logic/wording/index.js';
import ActionButton from '../buttons/ActionButton.js';
import ChoiceBox from '../inputs/ChoiceBox.js';
import FieldFrame from '../inputs/FieldFrame.js';

// Noon, and a day in January, exist whatever a change of the clocks skips.
const MODES = {
  date: {
    icon: 'calendar',
    stored: 'YYYY-MM-DD',
    shown: () => 'ddd D MMM YYYY',
    toMoment: (value) => moment(`${value}T12:00`),
  },
  time: {
    icon: 'clock-outline',
    stored: 'HH:mm',
    shown: () => clockFormat(uses24HourClock()),
    toMoment: (value) => moment(`2001-01-15T${value}`),
  },
};

/** The system's picker for a `value` of 'YYYY-MM-DD' or 'HH:mm', or '' for none. */
export default function DateTimeField(props) {
  const {label, mode, value, onChange, clearable, testID, ...frameProps} =
    props;
  const [isOpen, setIsOpen] = useState(false);
  const {icon, stored, shown, toMoment} = MODES[mode];
  const current = toMoment(value || moment().format(stored));
  const text = value ? current.format(shown()) : t(`device.choose.${mode}`);
  const picker = {
    mode,
    value: current.toDate(),
    onValueChange: (event, date) => onChange(moment(date).format(stored)),
  };

  function open() {
    Keyboard.dismiss();
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({...picker, is24Hour: uses24HourClock()});
    } else {
      setIsOpen(!isOpen);
    }
  }

  // The wheels report nothing until they are turned.
  function accept() {
    setIsOpen(false);
    onChange(current.format(stored));
  }

  return (
    <FieldFrame label={label} {...frameProps}>
      <ChoiceBox
        label={label}
        aria-valuetext={text}
        text={text}
        isSet={Boolean(value)}
        icon={icon}
        isInvalid={Boolean(frameProps.error)}
        onPress={open}
        clearLabel={clearable && t('device.clear', {label})}
        onClear={() => onChange('')}
        testID={testID}
      />
      {isOpen && (
        <>
          <DateTimePicker
            {...picker}
            display="spinner"
            themeVariant="light"
            style={styles.wheels}
            testID="dateTimePicker"
          />
          <ActionButton
            kind="secondary"
            label={t('common.done')}
            onPress={accept}
          />
        </>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  wheels: {alignSelf: 'center'},
});
