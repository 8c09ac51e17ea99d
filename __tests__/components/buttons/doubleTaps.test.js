import {fireEvent, render, screen} from '@testing-library/react-native';
import ActionButton from '../../../components/buttons/ActionButton.js';
import {DoubleTapGuard} from '../../../components/buttons/doubleTaps.js';

const tap = (timestamp, pageY = 100) => ({
  nativeEvent: {pageX: 100, pageY, timestamp},
});

// These taps reach the button, as on a phone too busy to have drawn the cover.
test.each([
  ['a double tap', {}, [tap(0), tap(150, 110)], 1],
  ['two slow taps', {}, [tap(0), tap(400)], 2],
  ['quick taps a row apart', {}, [tap(0), tap(150, 144)], 2],
  ['quick taps on a stepper', {repeats: true}, [tap(0), tap(150)], 2],
  ['quick presses of a key', {}, [{nativeEvent: {}}, {nativeEvent: {}}], 2],
])('what counts of %s', (name, props, events, times) => {
  const onPress = jest.fn();
  render(
    <DoubleTapGuard>
      <ActionButton {...props} label="Go" onPress={onPress} />
    </DoubleTapGuard>,
  );
  events.forEach((event) => fireEvent.press(screen.getByRole('button'), event));
  expect(onPress).toHaveBeenCalledTimes(times);
});
