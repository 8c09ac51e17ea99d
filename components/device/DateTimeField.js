import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import moment from 'moment';
import {useState} from 'react';
import {Keyboard, Platform, StyleSheet, View} from 'react-native';
import {uses24HourClock} from 'react-native-localize';
import {t} from '../../logic/wording/index.js';
import {metrics} from '../../styles/metrics.js';
import {palette} from '../../styles/palette.js';
import ActionButton from '../buttons/ActionButton.js';
import IconAction from '../buttons/IconAction.js';
import Touchable from '../buttons/Touchable.js';
import FieldFrame, {inputBox} from '../inputs/FieldFrame.js';
import BodyText from '../text/BodyText.js';
import Icon from '../text/Icon.js';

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
    shown: () => (uses24HourClock() ? 'HH:mm' : 'h:mm A'),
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
      <View style={[styles.box, frameProps.error && styles.invalid]}>
        <Touchable
          label={label}
          aria-valuetext={text}
          onPress={open}
          style={styles.value}
          testID={testID}
        >
          <BodyText tone={value ? 'plain' : 'quiet'} style={styles.text}>
            {text}
          </BodyText>
          <Icon name={icon} size={22} />
        </Touchable>
        {clearable && Boolean(value) && (
          <IconAction
            icon="close"
            size={22}
            label={t('device.clear', {label})}
            onPress={() => onChange('')}
          />
        )}
      </View>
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
  box: {...inputBox, flexDirection: 'row', padding: 0},
  invalid: {borderColor: palette.brick},
  value: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    padding: metrics.space,
  },
  text: {flex: 1},
  wheels: {alignSelf: 'center'},
});
