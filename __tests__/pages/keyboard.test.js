import {act, fireEvent, screen} from '@testing-library/react-native';
import {
  DeviceEventEmitter,
  Keyboard,
  ScrollView,
  TextInput,
} from 'react-native';
import {
  launchNewPhone,
  openTab,
  press,
  signUp,
  withRealServer,
} from '../../jest/app.js';

withRealServer();
afterEach(() => jest.restoreAllMocks());

/** The labels of the fields that Return leads through, from `label` on. */
async function followReturnKey(label) {
  const input = await screen.findByLabelText(label);
  if (input.props.returnKeyType !== 'next') {
    return [label];
  }
  expect(input.props.submitBehavior).toBe('submit');
  fireEvent(input, 'submitEditing');
  const focused = TextInput.prototype.focus.mock.contexts.at(-1);
  return [label, ...(await followReturnKey(focused.props['aria-label']))];
}

test('Return moves on to the next field of each form', async () => {
  await launchNewPhone();
  await press('Sign up');
  expect(await followReturnKey('Display name')).toEqual([
    'Display name',
    'E-mail',
    'Password',
  ]);

  await signUp();
  await press('New sermon');
  expect(await followReturnKey('Title')).toEqual(['Title', 'Scripture']);
  await press('Back');
  await openTab('Engagements');
  await press('Add engagement');
  expect(await followReturnKey('Church')).toEqual(['Church', 'Location']);
  await press('Back');
  await openTab('Settings');
  await press('Public profile');
  expect(await followReturnKey('Link name')).toEqual([
    'Link name',
    'Display name',
    'Ministry role',
    'Bio',
  ]);
});

test('on iOS a focused field scrolls into the room that the keyboard leaves', async () => {
  await signUp();
  await openTab('Engagements');
  await press('Add engagement');
  await screen.findByLabelText('Notes');
  const form = screen.UNSAFE_getAllByType(ScrollView).at(-1);
  const setRoom = (height) =>
    fireEvent(form, 'layout', {nativeEvent: {layout: {height}}});
  const target = {measureLayout: (_, give) => give(0, 500, 300, 110)};
  const {scrollTo} = ScrollView.prototype;
  scrollTo.mockClear();

  setRoom(700);
  fireEvent(form, 'focus', {target});
  expect(scrollTo).not.toHaveBeenCalled();
  setRoom(400);
  const [{y}] = scrollTo.mock.lastCall;
  expect(y).toBeLessThanOrEqual(500);
  expect(y + 400).toBeGreaterThanOrEqual(500 + 110);
});

test('the tabs make way for the keyboard, and a popup puts it away', async () => {
  await signUp();
  const keyboard = (event) =>
    act(() => DeviceEventEmitter.emit(event, {endCoordinates: {height: 300}}));
  keyboard('keyboardDidShow');
  expect(screen.queryByRole('tab', {name: 'Library'})).not.toBeOnTheScreen();
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await press('Filters');
  expect(dismiss).toHaveBeenCalled();
  keyboard('keyboardDidHide');
  await press('Close');
  expect(screen.getByRole('tab', {name: 'Library'})).toBeOnTheScreen();
});
