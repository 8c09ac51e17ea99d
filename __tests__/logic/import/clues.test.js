import {readSermonText} from '../../../logic/import/index.js';

const PROSE =
  'She lit a lamp and swept the floor, and she did not stop until it was found.';

const read = (text, name = 'doc1.txt', clues) =>
  readSermonText(text, {name, isMarkdown: name.endsWith('.md'), ...clues});
const mainOf = ({references}) =>
  references.find(({is_primary}) => is_primary)?.label;

describe("a file's title", () => {
  test.each([
    '1',
    'Page 1 of 6',
    'First Baptist Church\n12 Mill Road, Leeds\nwww.example.org',
    'St Mary’s',
    'Rev. Jane Smith',
    'THE REV. ANN LEE',
    'By John Smith',
    '- 1 -',
    'Sermon: March 17, 2019',
    'Luke 15:8-10',
    'Introduction',
    'Good morning, church!',
    'SERMON NOTES',
    'Third Sunday in Lent',
    'Lent 3 – Year C – 2019',
    'Speaker 1',
    'A sermon by Ann Lee of Hill Chapel',
    'Main menu',
    'Call to Worship',
  ])('is found below %j', (above) => {
    const text = `${above}\nThe Lost Coin\n\n${PROSE}`;
    expect(read(text, 'week twelve.txt').title).toBe('The Lost Coin');
  });

  test.each([
    'The Lost Coin - 9 March 2025',
    'SERMON | The Lost Coin | Hill Chapel',
    'The Lost Coin (Luke 15:8-10)',
    'Luke 15:8-10: The Lost Coin',
    'The Lost Coin, March 9, 2025',
    'The Lost Coin, Hill Chapel',
    '“The Lost Coin” – Rev. Jane Smith',
    'Sermon Notes - 9 March - The Lost Coin',
    'Wed – The Lost Coin – 2025',
    '(PM) - The Lost Coin',
    'The Lost Coin\tAda Quill, 9 March 2025',
    'The Lost Coin (Luke 15 and Luke 19)',
  ])('is cut from %j', (line) => {
    expect(read(`${line}\n\n${PROSE}`)).toMatchObject({
      title: 'The Lost Coin',
      manuscript: PROSE,
    });
  });

  test.each([
    'Beyond Psalm 23',
    'Psalm 23 Revisited',
    'Remembering 6 June 1944',
    'By Faith Alone',
    'Sermon by the Sea',
    'Learning to Live Out Romans 12',
    'Friday',
    'The Praying Church',
    'Love - The Mark of the Church',
    'Elijah - Part 2',
    'Who is my neighbour?',
  ])('%j is kept whole', (title) => {
    expect(read(`${title}\n\n${PROSE}`, 'week twelve.txt')).toMatchObject({
      title,
      church: null,
    });
  });

  test.each([
    '2024-02-18 The Lost Coin.txt',
    '2024-02-18-the-lost-coin.md',
    '07 The_Lost_Coin FINAL (2).txt',
    'TheLostCoin-Luke15.txt',
    'The Lost Coin/manuscript.txt',
    'Title - The Lost Coin.txt',
  ])('comes from %j when the text opens with prose', (name) => {
    expect(read(`Good morning.\n\n${PROSE}`, name)).toMatchObject({
      title: 'The Lost Coin',
      manuscript: `Good morning.\n\n${PROSE}`,
    });
  });

  test.each([
    ['The Coin That Rolled Away Luke 15', 'The Coin That Rolled Away'],
    ['Luz de la mañana Juan 1:1-5', 'Luz de la mañana'],
    ['Luke 15 The Coin That Rolled Away', 'The Coin That Rolled Away'],
    ['Title: Sermon: The Lost Coin', 'The Lost Coin'],
    ['Lent 3 – 2019 – year C', 'Lent 3'],
  ])('of %j is %j', (line, title) => {
    expect(read(`${line}\n\n${PROSE}`, 'sermon.txt').title).toBe(title);
  });

  test("is not a word for the kind of talk, left over from the file's name", () => {
    expect(read(PROSE, 'Ruth 2 Devotional.txt').title).toBe(
      'Ruth 2 Devotional',
    );
  });

  test('is not a short sentence, which stays in the manuscript', () => {
    const manuscript = `Ten Coins.\n\n${PROSE}`;
    expect(read(manuscript, 'The Search.txt')).toMatchObject({
      title: 'The Search',
      manuscript,
    });
  });

  test('is not a long quotation that ends in its reference', () => {
    const manuscript = `${PROSE} Then she called her friends and her neighbours in. Luke 15:8`;
    expect(read(manuscript, 'The Search.txt')).toMatchObject({
      title: 'The Search',
      manuscript,
    });
  });

  test('a Title style wins, and the first line is offered', () => {
    const sermon = read(`Parables\n\n# The Lost Coin\n\n${PROSE}`, 'a.docx', {
      styledTitle: 'The Lost Coin',
      isMarked: true,
    });
    expect([sermon.title, sermon.alternatives.title]).toEqual([
      'The Lost Coin',
      'Parables',
    ]);
  });

  test("the file's name tips the balance to a second line", () => {
    const text = `Parables\nThe Lost Coin\n\n${PROSE}`;
    expect(read(text).title).toBe('Parables');
    expect(read(text, 'lost coin.txt').title).toBe('The Lost Coin');
  });

  test('in capitals is joined where its line broke', () => {
    expect(read(`1\nTHE GREATEST THINGS\nOF LIFE\n${PROSE}`)).toMatchObject({
      title: 'THE GREATEST THINGS OF LIFE',
      manuscript: PROSE,
    });
  });

  test("is not a page's menu, though the heading is only a passage", () => {
    const text = `Home / Sermons\n\nMalachi\n\n# Malachi 4:1-6\n\n${PROSE}`;
    const clues = {
      styledTitle: 'Malachi 4:1-6',
      properties: {title: 'Malachi 4:1-6 | Sermons'},
      isMarked: true,
    };
    expect(read(text, 'index.html', clues).title).toBe('Malachi 4:1-6');
  });

  test('is the passage, when the name gives no more', () => {
    expect(read(PROSE, '21-06-2020 - Matthew 5.43-48.txt').title).toBe(
      'Matthew 5.43-48',
    );
  });

  test('with nothing better, is marked as a guess', () => {
    expect(read(PROSE)).toMatchObject({
      manuscript: PROSE,
      isTitleGuessed: true,
    });
  });

  test('pasted text keeps its first line', () => {
    expect(readSermonText(`Luke 15 - Lost\nCoins\n\n${PROSE}`).title).toBe(
      'Luke 15 - Lost',
    );
    expect(readSermonText(`Introduction\nCoins`).title).toBe('Introduction');
  });
});

describe("a file's date", () => {
  test.each([
    'January 5, 1940 – March 2, 2021',
    'Born 5 January 1990',
    'June 6, 1944.',
    'June 6, 1944',
    'January 5, 1970\nMarch 2, 2021',
    'November 22, 1963 - Dallas, Texas',
    'September 11, 2001.',
  ])('is not %j, which stays in the manuscript', (line) => {
    const text = `Safe Home\n\n${line}\n\n${PROSE}`;
    const manuscript = `${line}\n\n${PROSE}`;
    expect(read(text)).toMatchObject({date: null, manuscript});
    expect(read(text, '2021-03-08.txt')).toMatchObject({
      date: '2021-03-08',
      manuscript,
    });
  });

  test.each([
    ['date: 2019-06-11\npreached: 1988-07-31', 'a.md'],
    ['date: 2019-06-11 20:14:00', '1988-07-31.md'],
    ['published: 2019-06-11', '1988/07/31/a.md'],
    ['date: 2019-06-11T20:14\ntitle: Bread - 31 July 1988', 'a.md'],
  ])('is the day of preaching, not of posting: %j', (fields, name) => {
    expect(read(`---\n${fields}\n---\n${PROSE}`, name)).toMatchObject({
      date: '1988-07-31',
      alternatives: {date: null},
      notes: expect.stringContaining('2019-06-11'),
    });
  });

  test.each([
    '2023-03/19.txt',
    '2023/March/19th Lamps.txt',
    '2023/03 Mar/19 Lamps.txt',
    'March 2023/19.txt',
    '2023/Lamps March 19.txt',
    '2023/23-03-19.txt',
    '19 de marzo de 2023.txt',
    '2023/03/19/lamps/index.txt',
  ])('comes from %j', (name) => {
    expect(read('Lamps', name).date).toBe('2023-03-19');
  });

  test('comes from a line that has no title', () => {
    const text = `Predigt vom 19.03.2023 - Lukas 15,8-10\n\n${PROSE}`;
    expect(read(text).date).toBe('2023-03-19');
  });

  test("is not a book's number", () => {
    expect(read('Lamps', '2023-03/1 Peter.txt').date).toBeNull();
  });

  test('is settled by its weekday', () => {
    expect(read('Lamps\nSunday 03/02/2019').date).toBe('2019-02-03');
  });

  test('offers a strong clue that disagrees', () => {
    expect(read('Lamps\nDate: 6 April 2014', '2019-04-21.txt')).toMatchObject({
      date: '2014-04-06',
      alternatives: {date: '2019-04-21'},
    });
  });

  test('and church come from a page header or a sentence of the heading', () => {
    const wanted = {date: '2014-04-06', church: 'Hill Chapel'};
    const pageHeaders = ['Hill Chapel | 6 April 2014'];
    expect(read(`Lamps\n${PROSE}`, 'a.pdf', {pageHeaders})).toMatchObject(
      wanted,
    );
    expect(
      read(
        `Lamps\nA sermon preached at Hill Chapel on 6 April 2014.\n\n${PROSE}`,
      ),
    ).toMatchObject({...wanted, manuscript: PROSE});
  });
});

test.each([
  ['Open Exodus 13. Today we are in verses 17 to 22.', 'Exodus 13:17-22'],
  ['Turn to Mark 2. Now Mark 2, beginning at verse 13.', 'Mark 2:13'],
  ['| Text | John 6:1-14 |\n\nSee Mark 1:1.', 'John 6:1-14'],
  ['Turn to Mark chapter number two, verse number 13.', 'Mark 2:13'],
  ['Find Mark 2. It is on page 9, verses one to twelve.', 'Mark 2:1-12'],
  ['Joy fills Psalm 16:11. Now begins our study of Ruth 1.', 'Ruth 1'],
  ['Find Mark 2. Now hear Mark 2:1-12.', 'Mark 2:1-12'],
  ['Our text is Psalm 23. Psalm 23:4 is its heart.', 'Psalm 23'],
  ['Last week we read Mark 1:1-8. Turn now to Luke 3:1-6.', 'Luke 3:1-6'],
  ['Turn to Ruth 1. Then John 1:1, which is the preaching text.', 'John 1:1'],
  ['Recall Genesis 1:1. My text is John 1:1.', 'John 1:1'],
  ['Readings: Isaiah 40:1-11; Psalm 85; Mark 1:1-8', 'Mark 1:1-8'],
  [
    '![John 3:16](a.png) [x](//a.org/Mark-2:1) Luke3:1.jpg Acts 2:1',
    'Acts 2:1',
  ],
])('the main passage of %j is %s', (text, label) => {
  expect(mainOf(read(`# Lamps\n\n${text}`, 'a.md'))).toBe(label);
});

test.each([
  ['Lamps (Luke 15 -8-10).txt', PROSE, 'Luke 15:8-10'],
  ['Luke 15.txt', 'Like Ezekiel 34:11, so Luke 15:8-10.', 'Luke 15:8-10'],
  [
    'a.md',
    '---\ndescription: On Ruth 2\n---\nSheaves\n\nAs in Psalm 23:1.',
    'Ruth 2',
  ],
  ['a.txt', 'Lamps\nToday’s Text: Ruth 2:1\nSee Mark 1:1.', 'Ruth 2:1'],
])('the main passage of the file %j, %j, is %s', (name, text, label) => {
  expect(mainOf(read(text, name))).toBe(label);
});

test('of readings under any name, the Gospel is the main passage', () => {
  const text = `+++\ncitation = 'Isa 7:10-14'\ncitation = 'Matt 1:18-24'\n+++\nAdvent`;
  expect(mainOf(read(text, 'a.md'))).toBe('Matthew 1:18-24');
});

test("a passage in the file's name that disagrees with the label is offered", () => {
  const sermon = read('Lamps\nText: Mark 2:1', 'luke-15-11-32.txt');
  expect([mainOf(sermon), sermon.alternatives.passage]).toEqual([
    'Mark 2:1',
    'Luke 15:11-32',
  ]);
});

describe('the manuscript holds only what is preached', () => {
  test("tags and template code go, and a preacher's cues stay", () => {
    const text = `# Gate\n<audio src="a.mp3">No audio.</audio>\n{{< youtube x >}}<!--more-->
<p>Enter <b>now</b>. <pause> 1 < 2{% endraw %}</p><!-- check this quote -->`;
    expect(read(text, 'a.md')).toMatchObject({
      manuscript: 'Enter **now**. <pause> 1 < 2',
      notes: 'check this quote',
    });
  });

  test.each([
    'Guest speaker: Ann Lee',
    'Main Scripture Reference: Luke 15:8 (NIV)',
    'Main text: Luke 15:8-10 (New Living Translation)',
    '(Sermon preached at a retreat in the hills.)',
    'Posted on 6 April 2014 by Ann Lee',
    'Listen to this sermon · 24 minutes',
    '<!-- print on both sides -->',
  ])('%j goes to the notes', (line) => {
    expect(read(`Coin\n\n${line}\n\n${PROSE}`)).toMatchObject({
      manuscript: PROSE,
      notes: line,
    });
  });

  test.each([
    'Listen to the greatest sermon ever preached.',
    'This message was given by Gabriel.',
  ])('%j stays', (line) => {
    const manuscript = `${line}\n\n${PROSE}`;
    expect(read(`Coin\n\n${manuscript}`).manuscript).toBe(manuscript);
  });

  test('a closing Notes section goes to the notes, with its references linked', () => {
    expect(read(`# Coin\n${PROSE}\n\n## Notes\n\nSee Ruth 2:1.`)).toMatchObject(
      {
        manuscript: PROSE,
        notes: 'See Ruth 2:1.',
        references: [{label: 'Ruth 2:1'}],
      },
    );
    const goesOn = `${PROSE}\n\n## Notes\n\nOf grace.\n\n## The coin\n\nAmen.`;
    expect(read(`# Coin\n${goesOn}`).manuscript).toBe(goesOn);
  });

  test.each([
    ['God is faithful, even when we are not', true],
    ['Lost, and found again by grace.', true],
    ['grace, the love of God, hope', false],
  ])('Theme: %s', (value, isSummary) => {
    expect(read(`Coin\nTheme: ${value}\n\n${PROSE}`)).toMatchObject(
      isSummary
        ? {summary: value, themes: []}
        : {summary: '', themes: value.split(', ')},
    );
  });
});

test.each([
  ['Church: Bethel\nLocation: Leeds', 'Bethel', 'Leeds'],
  ['Location: Hill Chapel, Leeds', 'Hill Chapel', 'Leeds'],
  ['Location: Leeds', null, 'Leeds'],
  ['Oban Free Church of Scotland', 'Oban Free Church of Scotland', ''],
])('%j names the church %j in %j', (lines, church, town) => {
  expect(read(`Coin\n${lines}\n\n${PROSE}`)).toMatchObject({
    church,
    town,
    manuscript: PROSE,
  });
});

test.each([
  ['Sermons/Elijah/Ravens.txt', 'Elijah', false],
  ['Elijah/2019-04-21/Ravens.txt', 'Elijah', false],
  ['My sermons/Ravens.txt', null, false],
  ['2019/April/Ravens.txt', null, false],
  ['Sermons/README.md', null, true],
])(
  '%s offers the series %j, and is set aside: %j',
  (name, folderSeries, isAside) => {
    expect(read('Ravens', name)).toMatchObject({folderSeries, isAside});
  },
);
