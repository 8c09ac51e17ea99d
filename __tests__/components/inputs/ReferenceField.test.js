import {fireEvent, render, screen} from '@testing-library/react-native';
import {useState} from 'react';
import ReferenceField from '../../../components/inputs/ReferenceField.js';
import {settleReferences} from '../../../logic/scripture/index.js';

let held;

function Form({references = []}) {
  const [value, setValue] = useState({references, text: ''});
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
  expect([held.references.length, chipCount()]).toEqual([2000, 14]);
  expect(screen.getByText('Tobit 4')).toBeOnTheScreen();
  tap('1,986 more references');
  expect(chipCount()).toBe(64);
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

test('a corrected chip keeps its place', () => {
  paste('Romans 88:28; Psalm 23; John 10:11');
  tap('Correct Romans 88:28, unparsed');
  paste('Romans 8:28');
  fireEvent(input(), 'submitEditing');
  expect(heldLabels()).toEqual(['Romans 8:28', 'Psalm 23', 'John 10:11']);
  paste('Ezekiel 34:11');
  expect(heldLabels()[3]).toBe('Ezekiel 34:11');
});

test('a split reading is one chip, with one star, and goes as a whole', () => {
  paste('Psalm 32; Luke 15:1-3, 11b-32');
  expect(chipCount()).toBe(2);
  tap('Star Luke 15:1-3, 11b-32 as the main passage');
  expect(held.references).toMatchObject([
    {label: 'Psalm 32', is_primary: false},
    {verse_start: 1, verse_end: 3, is_primary: true},
    {verse_start: 11, verse_end: 32, is_primary: false},
  ]);
  tap('Remove Luke 15:1-3, 11b-32');
  expect(heldLabels()).toEqual(['Psalm 32']);
});

test('a book outside the 66 is no error, and can be the main passage', () => {
  paste('Sir 2:1-11; Mk 9:30-37');
  expect(screen.getByText(/^Outside the 66 books/)).toBeOnTheScreen();
  expect(screen.queryByText('unparsed')).toBeNull();
  tap('Star Sirach 2:1-11 as the main passage');
  expect(heldLabels()).toEqual(['*Sirach 2:1-11', 'Mark 9:30-37']);
});

test('passing mentions are folded, and what is added now is not', () => {
  const references = settleReferences({references: [], text: psalms(13)});
  render(<Form references={references} />);
  expect(chipCount()).toBe(1);
  paste('Revelation 22:21');
  expect(chipCount()).toBe(2);
  expect(screen.getByText('12 more')).toBeOnTheScreen();
  tap('12 more references');
  expect(chipCount()).toBe(14);
});
