import {utils, write} from '@e965/xlsx';
import fc from 'fast-check';
import {CSV_COLUMNS} from '../../../../logic/export/csvColumns.js';
import {csvTable} from '../../../../logic/export/csvTable.js';
import {readPreachingLog} from '../../../../logic/import/index.js';
import {readTime} from '../../../../logic/import/log/cells.js';
import {isLogText} from '../../../../logic/import/log/sheets.js';

const read = (text, answers) =>
  readPreachingLog({name: 'log.csv', bytes: Buffer.from(text), ...answers});
const rowsOf = async (text, answers) => (await read(text, answers)).rows;
const column = async (text, name, answers) =>
  (await rowsOf(text, answers)).map((row) => row[name]);
/** A log with these cells under one more heading. */
const logWith = (heading, cells) =>
  [
    `Church\tTitle\t${heading}`,
    ...cells.map((cell) => `Zion\tRest\t${cell}`),
  ].join('\n');

function workbook(bookType, sheets) {
  const book = utils.book_new();
  for (const [name, rows] of Object.entries(sheets)) {
    utils.book_append_sheet(book, utils.aoa_to_sheet(rows), name);
  }
  return {
    name: `log.${bookType}`,
    bytes: write(book, {bookType, type: 'buffer'}),
  };
}

test('every kind of column is guessed, and the others go to the notes', async () => {
  const [row] = await rowsOf(
    `No.,Date,Service time,Church name,Town,Occasion,Sermon,OT reading,Gospel reading,Themes,Series,Fee,Currency,Paid?,Comments,Church phone
     7,14 Mar 2021,6.30pm,Zion,Leek,Anniversary,Rest,Psalm 23,Matt 11:28,"Rest, Hope",Lent,40,gbp,no,Cold hall,555 0100`.replace(
      /\n +/,
      '\n',
    ),
  );
  expect(row).toMatchObject({
    date: '2021-03-14',
    time: '18:30',
    church: 'Zion',
    location: 'Leek',
    occasion: 'Anniversary',
    title: 'Rest',
    references: [
      {label: 'Psalm 23', is_primary: true},
      {label: 'Matthew 11:28', is_primary: false},
    ],
    themes: ['Rest', 'Hope'],
    series: 'Lent',
    honorarium_minor: 4000,
    currency: 'GBP',
    paid: false,
    notes: 'Cold hall\nNo.: 7\nChurch phone: 555 0100',
  });
});

test.each([
  ['Date,Location,Topic', {church: 'Zion', title: 'Rest'}],
  ['Date,Church,Location', {church: 'Zion', location: 'Rest'}],
  ['Date,Title,Topic', {title: 'Zion', themes: ['Rest']}],
  ['Date,Sermon,Subjects', {title: 'Zion', themes: ['Rest']}],
  ['Datum,Gemeinde,Predigt', {church: 'Zion', title: 'Rest'}],
  ['date_preached,churchName,sermon_title', {church: 'Zion', title: 'Rest'}],
])('the headings %s are read together', async (header, expected) => {
  expect(await rowsOf(`${header}\n2021-03-14,Zion,Rest`)).toMatchObject([
    {date: '2021-03-14', ...expected},
  ]);
});

test('rows pasted without a header are told by their cells', async () => {
  const text = [
    '14/03/2021\t"Come" and See\tHill Chapel\tJohn 1:46\t£40',
    '21/03/2021\tRest\tHill Chapel\tMatt 11:28\t£45',
  ].join('\n');
  expect(isLogText(text)).toBe(true);
  expect(await rowsOf(text)).toMatchObject([
    {
      date: '2021-03-14',
      church: 'Hill Chapel',
      title: '"Come" and See',
      honorarium_minor: 4000,
    },
    {
      date: '2021-03-21',
      church: 'Hill Chapel',
      title: 'Rest',
      honorarium_minor: 4500,
    },
  ]);
});

test.each([
  'The Good Shepherd\n\nPsalm 23, John 10\n\nWhen, church, did we last rest?',
  'Title:\tRest\nDate:\t14 March 2021\nText:\tMatt 11:28\n\nCome to me.',
  'Time, Place\n\nThere is a time for everything.\n\nAnd a place.',
])('a sermon is not taken for a log: %j', (text) => {
  expect(isLogText(text)).toBe(false);
});

test('titles, repeated headers and totals are left out, and listed', async () => {
  const {rows, leftOut} = await read(
    'My services, with fees\n\n2020\nDate;Church;Title;Fee\n6 Dec;Zion;Total Surrender;40,50\nTotal 2020;;;40,50\n2021\nDate;Church;Title;Fee\n3 Jan;ditto;Rest;1.200\n;;;1240,50',
  );
  expect(rows).toMatchObject([
    {date: '2020-12-06', title: 'Total Surrender', honorarium_minor: 4050},
    {date: '2021-01-03', church: 'Zion', honorarium_minor: 120_000},
  ]);
  expect(leftOut.map(({line, reason}) => `${line} ${reason}`)).toEqual([
    '1 heading',
    '3 heading',
    '6 total',
    '7 heading',
    '8 heading',
    '10 unnamed',
  ]);
});

describe('day or month', () => {
  test.each([
    ['13/06/2019', '2019-06-05'],
    ['06/13/2019', '2019-05-06'],
  ])('is settled by %s elsewhere in the column', async (other, expected) => {
    const log = await read(logWith('Date', ['05/06/2019', other]));
    expect(log.rows[0].date).toBe(expected);
    expect(log.unclearDate).toBeNull();
  });

  test.each([[['05/06/2019']], [['05/06/2019', '13/06/2019', '06/13/2019']]])(
    'is asked for %j, and never guessed',
    async (dates) => {
      const text = logWith('Date', dates);
      expect(await read(text)).toMatchObject({
        rows: dates.map((_, index) => ({date: index ? '2019-06-13' : null})),
        unclearDate: {written: '05/06/2019'},
      });
      const [date] = await column(text, 'date', {dateOrder: 'monthFirst'});
      expect(date).toBe('2019-05-06');
    },
  );
});

test.each([
  ['10:30', '10:30'],
  ['6pm', '18:00'],
  ['12:15 a.m.', '00:15'],
  ['1030', '10:30'],
  ['10h30', '10:30'],
  ['12 noon', '12:00'],
  ['2021-03-14T09:45:00Z', '09:45'],
  ['11', null],
  ['25:00', null],
  ['morning', null],
])('the time %s', (text, expected) => expect(readTime(text)).toBe(expected));

test.each([
  ['Fee', '$1,250', undefined, 125_000, 'USD'],
  ['Fee', '$1,250', 'CAD', 125_000, 'CAD'],
  ['Fee', '¥10.000', undefined, 10_000, 'JPY'],
  ['Fee', '1 250,50 €', 'USD', 125_050, 'EUR'],
  ['Fee', 'KWD 1.250', undefined, 1250, 'KWD'],
  ['Fee (£)', '75', 'USD', 7500, 'GBP'],
  ['Fee', '75,-', 'CHF', 7500, 'CHF'],
  ['Fee', '75', undefined, 7500, null],
  ['Fee', '-', 'USD', null, null],
])(
  '%s of %s, for a user of %s',
  async (heading, cell, own, honorarium_minor, currency) => {
    expect(
      await rowsOf(logWith(heading, [cell]), {currency: own}),
    ).toMatchObject([{honorarium_minor, currency, notes: ''}]);
  },
);

test('a cell that cannot be read goes to the notes', async () => {
  const [, row] = await rowsOf(
    'Date,Church,Fee\n2021-03-14,Zion,40\n30 Feb 2021,Zion,lunch and 20 for fuel',
  );
  expect(row).toMatchObject({
    date: null,
    honorarium_minor: null,
    unread: ['date', 'amount'],
    notes: 'Date: 30 Feb 2021\nHonorarium: lunch and 20 for fuel',
  });
});

test('a fee is unpaid only where the log says so', async () => {
  expect(await column(logWith('Fee', ['40']), 'paid')).toEqual([null]);
  const paid = (cells) => column(logWith('Paid', cells), 'paid');
  expect(await paid(['Yes', 'not yet', '', '2 May 2021'])).toEqual([
    true,
    false,
    null,
    true,
  ]);
  expect(await paid(['✓', ''])).toEqual([true, false]);
});

test.each(['xlsx', 'xls', 'ods'])(
  'every log sheet of an .%s is read',
  async (type) => {
    const date = {t: 'n', v: 44269.4375, z: 'm/d/yy\\ h:mm'};
    const {rows} = await readPreachingLog(
      workbook(type, {
        2021: [
          ['Date', 'Church', 'Title', 'Fee'],
          [date, 'Zion', 1517, 0.1 + 0.2],
        ],
        Totals: [
          ['Year', 'Fees'],
          [2021, 40],
        ],
        '2022 visits': [
          ['Sermon', 'When', 'Where'],
          ['Rest', '2 January', 'Église'],
        ],
      }),
    );
    expect(rows).toMatchObject([
      {date: '2021-03-14', time: '10:30', title: '1517', honorarium_minor: 30},
      {date: '2022-01-02', time: null, title: 'Rest', church: 'Église'},
    ]);
  },
);

test('a file that cannot be read names the cause', async () => {
  const {name, bytes} = workbook('xlsx', {Log: [['Date', 'Title']]});
  await expect(
    readPreachingLog({name, bytes: bytes.subarray(0, 900)}),
  ).rejects.toThrow('cut short');
  await expect(read('\n,,\n')).rejects.toThrow('no rows');
  await expect(
    read('Date,Title\n2021-03-14,"Rest\n2021-03-21,Hope'),
  ).rejects.toThrow('Row 2 has a quotation mark');
  await expect(
    read(`Date,Title\n${'2021-03-14,Rest\n'.repeat(50_001)}`),
  ).rejects.toThrow('50,000 rows');

  const older = {
    name: 'log.csv',
    bytes: Buffer.from('Date,Church\n2021-03-14,Église', 'latin1'),
  };
  await expect(readPreachingLog(older)).rejects.toMatchObject({
    code: 'encoding_unknown',
  });
  const {rows} = await readPreachingLog({...older, encoding: 'windows-1252'});
  expect(rows[0].church).toBe('Église');
});

test('our own CSV gives back every text as it was, with no apostrophe added inside it', async () => {
  const awkward = fc.string({
    unit: fc.constantFrom(...`'=-+@ \n\t",a🙏`),
    maxLength: 12,
  });
  await fc.assert(
    fc.asyncProperty(awkward, awkward, async (start, atCut) => {
      const manuscript = `${start.padEnd(31_995, 'x')}${atCut} the end`;
      const columns = Object.fromEntries(
        Object.keys(CSV_COLUMNS.sermons).map((name) => [
          name,
          (row) => row[name],
        ]),
      );
      const table = csvTable(columns, {manuscript: manuscript.length});
      const text =
        table.header + table.rows([{id: 'a', title: '=Rest', manuscript}]);
      expect(await rowsOf(text)).toMatchObject([
        {id: 'a', title: '=Rest', manuscript},
      ]);
      const [{cells}] = (await read(text)).sheets;
      expect(cells[1].slice(cells[0].indexOf('manuscript')).join('')).toContain(
        `x${atCut} the end`,
      );
    }),
    {seed: 18, numRuns: 60},
  );
});
