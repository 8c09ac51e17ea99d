import {readSermonText} from '../../../logic/import/index.js';

describe("a sermon's date", () => {
  test.each([
    'Date: 2019-04-21',
    'Date: 21/04/2019',
    'Date: 4/21/19',
    'Date: 21.4.2019',
    'Date: 21-Apr-19',
    'Sunday, April 21st, 2019',
    'the 21st of April 2019',
    'Apr. 21, 2019 | John 20',
    'Hill Chapel, 21 April 2019',
    'A sermon preached at dawn on 21 April 2019.',
    'Text: John 20   Date: 21 April 2019',
  ])('%j', (line) => {
    expect(readSermonText(`Risen\n${line}\n\nHe is not here.`).date).toBe(
      '2019-04-21',
    );
  });

  test.each([
    ['2019-04-21 Easter.txt', '2019-04-21'],
    ['easter_20190421.docx', '2019-04-21'],
    ['Easter_21_April_2019.txt', '2019-04-21'],
    ['Sermon 4-21-19.txt', '2019-04-21'],
    ['2019.04.21/notes.txt', '2019-04-21'],
    ['21042019 Easter.txt', '2019-04-21'],
    ['Sermons 2019/Lent/April 21 Easter.txt', '2019-04-21'],
    ['2019/21st Apr.txt', '2019-04-21'],
    ['2019/04-21 Easter.txt', '2019-04-21'],
    ['2019/Mar 6.txt', null],
    ['2019/1-14 Easter.txt', null],
    ['Backup 2024-01-15/Easter.txt', null],
    ['2024-01-15/Sermons/Easter.txt', null],
    ['Luke 15-11-32.txt', null],
    ['Mark 3 2019.txt', null],
  ])('the name %j', (name, date) => {
    expect(readSermonText('Risen', {name})).toMatchObject({
      date,
      unclearDate: null,
    });
  });

  test.each([
    'Date: 31 February 2019',
    'On 6 June 1944 the Allies landed on the',
  ])('%j dates nothing', (line) => {
    expect(readSermonText(`Title\n\n${line}`)).toMatchObject({
      date: null,
      manuscript: line,
    });
  });

  test("one that could be either order is not guessed, unless the file's name settles it", () => {
    const text = 'Risen\nDate: 03/04/2019';
    expect(readSermonText(text)).toMatchObject({
      date: null,
      notes: 'Date: 03/04/2019',
      unclearDate: {
        written: '03/04/2019',
        readings: {dayFirst: '2019-04-03', monthFirst: '2019-03-04'},
      },
    });
    expect(readSermonText(text, {name: '2019-03-04.txt'}).date).toBe(
      '2019-03-04',
    );
    for (const name of ['19-04-21.txt', '190421 Easter.txt']) {
      expect(readSermonText('Risen', {name}).unclearDate.readings).toEqual({
        dayFirst: '2021-04-19',
        yearFirst: '2019-04-21',
      });
    }
  });
});
