import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import DateTimeField from '../../../components/device/DateTimeField.js';
import {createPhone} from '../../../jest/phone.js';

const press = (name) => fireEvent.press(screen.getByRole('button', {name}));
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('on iOS, Done accepts today without the wheels being turned', () => {
  jest.useFakeTimers({now: new Date(2026, 11, 31, 23, 30)});
  const onChange = jest.fn();
  render(
    <DateTimeField label="From" mode="date" value="" onChange={onChange} />,
  );
  press('From');
  press('Done');
  expect(onChange.mock.calls).toEqual([['2026-12-31']]);
});

test("on Android, a time follows the phone's clock style and can be cleared", () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  createPhone().locale.uses24HourClock = true;
  const onChange = jest.fn();
  render(
    <DateTimeField
      label="Time"
      mode="time"
      value="18:30"
      clearable
      onChange={onChange}
    />,
  );
  expect(screen.getByText('18:30')).toBeOnTheScreen();
  press('Time');
  const {value, is24Hour, onValueChange} =
    DateTimePickerAndroid.open.mock.lastCall[0];
  expect([value.getHours(), value.getMinutes(), is24Hour]).toEqual([
    18,
    30,
    true,
  ]);
  onValueChange({}, new Date(2001, 0, 15, 9, 5));
  press('Clear Time');
  expect(onChange.mock.calls).toEqual([['09:05'], ['']]);
});
