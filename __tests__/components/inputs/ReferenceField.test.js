import {fireEvent, render, screen} from '@testing-library/react-native';
import {useState} from 'react';
import ReferenceField from '../../../components/inputs/ReferenceField.js';

let held;

function Form() {
  const [value, setValue] = useState({references: [], text: ''});
  held = value;
  return <ReferenceField value={value} onChange={setValue} />;
}

const input = () => screen.getByLabelText('Scripture');
const paste = (text) => fireEvent.changeText(input(), text);
const type = (keys) => [...keys].forEach((key) => paste(held.text + key));
const tap = (name) => fireEvent.press(screen.getByRole('button', {name}));
const heldLabels = () =>
  held.references.map(({label, is_primary}) =>
    is_primary ? `*${label}` : label,
  );
const chipCount = () => screen.queryAllByTestId('references.chip').length;

beforeEach(() => {
  render(<Form />);
});

test('chips follow the typing, and a list keeps its book', () => {
  type('Romu');
  expect(chipCount()).toBe(0);
  paste('');
  type('Rom 3:23-24; 5:8');
  expect(screen.getByText('Romans 3:23-24')).toBeOnTheScreen();
  expect(screen.getByText('Romans 5:8')).toBeOnTheScreen();
  expect(held.text).toBe('Rom 3:23-24; 5:8');
  fireEvent(input(), 'submitEditing');
  expect([held.text, heldLabels()]).toEqual([
    '',
    ['Romans 3:23-24', 'Romans 5:8'],
  ]);
});

test('one reference at most is starred, and any can be removed', () => {
  paste('Psalm 23\nJohn 10:11');
  type('Ezek 34');
  tap('Star Ezekiel 34 as the main passage');
  tap('Star John 10:11 as the main passage');
  tap('Remove Psalm 23');
  expect([held.text, heldLabels()]).toEqual([
    '',
    ['*John 10:11', 'Ezekiel 34'],
  ]);
  tap('Unstar John 10:11, the main passage');
  expect(heldLabels()).toEqual(['John 10:11', 'Ezekiel 34']);
});

test('an unparsed reference is kept with its reason, and can be corrected', () => {
  type('Rom 17');
  fireEvent(input(), 'blur');
  expect(held.references).toMatchObject([
    {book_code: null, label: 'Romans 17'},
  ]);
  expect(screen.getByText('unparsed')).toBeOnTheScreen();
  expect(screen.getByText('Romans has 16 chapters')).toBeOnTheScreen();
  tap('Correct Romans 17, unparsed');
  expect(held).toEqual({references: [], text: 'Romans 17'});
});

const psalms = (count) =>
  Array.from(
    {length: count},
    (_, n) => `Ps 119:${1 + (n % 100)}-${101 + Math.floor(n / 100)}`,
  ).join('\n');

test('of 2,000 references the latest are drawn, and one more is refused', () => {
  paste(`Tobit 4\n${psalms(1999)}`);
  expect([held.references.length, chipCount()]).toEqual([2000, 13]);
  expect(screen.getByText('Tobit 4')).toBeOnTheScreen();
  tap('Show earlier references (1,987)');
  expect(chipCount()).toBe(63);
  paste('Revelation 22:21');
  expect(
    screen.getByText('A sermon can have at most 2,000 scripture references.'),
  ).toBeOnTheScreen();
  expect([held.references.length, held.text]).toEqual([
    2000,
    'Revelation 22:21',
  ]);
});

test('a label over the limit stays in the field, with the limit named', () => {
  const text = `John 3:16; ${'q'.repeat(201)}`;
  paste(text);
  fireEvent(input(), 'blur');
  expect(
    screen.getByText(/the limit is 200 characters, and this has 201/),
  ).toBeOnTheScreen();
  expect(held).toEqual({references: [], text});
});
