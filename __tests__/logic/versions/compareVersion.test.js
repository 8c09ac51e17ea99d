import {compareVersion} from '../../../logic/versions/compareVersion.js';

const sermon = {
  title: 'Grace',
  series: null,
  manuscript: 'One.\nThe lamp is lit.\nThree.\n',
};

test('gives only the fields and passages that differ, word by word', () => {
  const version = {
    title: 'Grace',
    series: '',
    manuscript: 'One.\nThe candle is lit.\nThree.\nFour.\n',
  };
  expect(compareVersion(version, sermon)).toEqual([
    {
      field: 'manuscript',
      passages: [
        [
          {text: 'The ', side: 'both'},
          {text: 'lamp', side: 'current'},
          {text: 'candle', side: 'earlier'},
          {text: ' is lit.', side: 'both'},
        ],
        [{text: 'Four.', side: 'earlier'}],
      ],
    },
  ]);
});

test('shows two long, unrelated texts whole', () => {
  const lines = (word) =>
    Array.from({length: 20_000}, (_, line) => `${word} ${line}`).join('\n');
  const [{passages}] = compareVersion(
    {manuscript: lines('old')},
    {manuscript: lines('new')},
  );
  expect(passages).toEqual([
    [
      {text: lines('new'), side: 'current'},
      {text: lines('old'), side: 'earlier'},
    ],
  ]);
});
