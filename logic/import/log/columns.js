import {CSV_COLUMNS} from '../../export/csvColumns.js';
import {parseReferences} from '../../scripture/index.js';
import {foldText} from '../../search/foldText.js';
import {
  readCurrency,
  readDate,
  readMoney,
  readPaid,
  readTime,
} from './cells.js';

const MOST_ROWS_ABOVE_HEADER = 20;
const SAMPLED_ROWS = 60;

const isPassage = (text) =>
  text.length < 200 &&
  /\p{L}\W{0,2}\d/u.test(text) &&
  parseReferences(text).some(({book_code}) => book_code);
const isDate = (text) => readDate(text, 2000);
const isWords = (text) =>
  /\p{L}\p{L}|[^\0-\u2e7f]/u.test(text) && !isDate(text);

/**
 * The headings that name each field, and those that `may`, as "Place" is the church only
 * if no column has a better claim; the earlier field wins a tie. Many of a column's cells must pass `fits`.
 */
const FIELDS = {
  date: {
    names: 'date|dates|date preached|preached on|datum|fecha|data|날짜|日期',
    may: 'when|day|preached|sunday|week|timestamp',
    fits: isDate,
  },
  time: {
    names: 'time|start time|service time|zeit|uhrzeit|hora|heure',
    may: 'start|starts|hour|service|when',
    fits: readTime,
  },
  passage: {
    names:
      'passage|passages|scripture|scriptures|bible|verse|verses|reference|references|reading|readings|bibelstelle|predigttext|pasaje|본문',
    may: 'text|texts|texto|texte|ref|lesson|gospel',
  },
  amount: {
    names:
      'amount|fee|fees|honorarium|honoraria|honorar|stipend|offering|ofrenda|betrag|montant|valor',
    may: 'gift|pay|payment|paid|received|income',
    fits: readMoney,
  },
  currency: {
    names: 'currency|wahrung|moneda|devise|moeda',
    may: 'cur|curr|ccy',
    fits: readCurrency,
  },
  paid: {
    names: 'paid|fee paid|date paid|paid on|bezahlt|pagado|paye|pago',
    may: 'received|payment|status|settled',
    fits: (text) => readPaid(text) !== null,
  },
  church: {
    names:
      'church|churches|chapel|congregation|venue|parish|kirche|gemeinde|iglesia|eglise|igreja|교회',
    may: 'where|place|location|preached at|at|fellowship|assembly|host|ort|lugar|lieu|local',
    fits: isWords,
  },
  title: {
    names: 'title|sermon title|titel|titulo|titre|제목',
    may: 'sermon|sermons|message|homily|talk|subject|topic|name|theme|predigt|thema|tema',
  },
  location: {
    names: 'town|city|village|stadt|ciudad|ville|cidade',
    may: 'location|place|where|ort|lugar|lieu',
    fits: isWords,
  },
  series: {names: 'series|sermon series|reihe|serie'},
  themes: {
    names: 'themes|topics|subjects|categories|tags|keywords',
    may: 'theme|topic|subject|tag|category|thema|tema',
  },
  occasion: {
    names: 'occasion|anlass|ocasion',
    may: 'event|service|type|season|festival|sunday',
    fits: isWords,
  },
  year: {names: 'year|jahr|ano|annee', fits: (text) => /^\d{4}$/.test(text)},
  notes: {
    names: 'notes|note|comments|comment|remarks|notizen|bemerkung|notas',
  },
};

/** What a user can say that a column holds. An `other` one goes to the notes, under its heading. */
export const COLUMN_CHOICES = [...Object.keys(FIELDS), 'other', 'ignored'];

// Our own export's headings, where they are not the field's name.
const EXPORTED = {
  sermon_title: 'title',
  main_passage: 'passage',
  honorarium: 'amount',
  times_preached: 'ignored',
  last_preached: 'ignored',
  attachment_names: 'ignored',
  attachment_paths: 'ignored',
  updated_at: 'ignored',
};

function exportedFields(headings) {
  const names = headings.map((heading) => heading.replace(/_\d+$/, ''));
  const isOurs = (columns) =>
    names.includes('id') &&
    names.length > 8 &&
    names.every((name) => !name || name in columns);
  return Object.values(CSV_COLUMNS).some(isOurs)
    ? names.map((name) => EXPORTED[name] ?? (name || 'other'))
    : null;
}

const wordsOf = (heading) =>
  foldText(heading.slice(0, 60).replace(/([a-z])([A-Z])/g, '$1 $2'))
    .replace(/\(.*\)/, '')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();

// These say something about a field, and are not the field: "Church phone", "Sermon no".
const ABOUT_A_FIELD =
  /\b(no|nr|number|id|phone|email|contact|address|length|file|link|url|version|translation|size|count)$/;

/** How strongly a heading names a field: by being one of its names, or by holding one. */
function claimOf(heading, {names, may = ''}) {
  const words = wordsOf(heading);
  const is = (name) => name === words;
  const holds = (name) =>
    ` ${words} `.includes(` ${name} `) && !ABOUT_A_FIELD.test(words);
  const [sure, possible] = [names, may].map((list) =>
    list.split('|').filter(Boolean).map(foldText),
  );
  const claims = [
    [8, sure.some(is)],
    [6, sure.some(holds)],
    // The earlier a name is listed, the better.
    [5 - possible.findIndex(is) / 1000, possible.some(is)],
    [2, possible.some(holds)],
  ];
  return claims.find(([, isMade]) => isMade)?.[0] ?? 0;
}

const namesAField = (heading) =>
  Object.values(FIELDS).some((field) => claimOf(heading, field) > 2);

/** The row that names the most columns, or -1. "Hill Chapel" names one too, but beside a date. */
function findHeaderRow(cells) {
  const counts = cells
    .slice(0, MOST_ROWS_ABOVE_HEADER)
    .map((row) =>
      row.some((text) => /^\W*\d/.test(text) && isDate(text))
        ? 0
        : row.filter(namesAField).length,
    );
  const most = Math.max(0, ...counts);
  const isList = cells.every((row) => row.filter(Boolean).length < 2);
  return most >= (isList ? 1 : 2) ? counts.indexOf(most) : -1;
}

const shareOf = (texts, test) =>
  texts.filter((text) => test(text)).length / texts.length;

const CHURCH_WORD =
  /\b(church|chapel|st|saint|baptist|methodist|lutheran|presbyterian|umc|urc|fellowship|assembly|cathedral|parish|tabernacle|bethel|first|hall)\b/i;

// With no heading to go by, a column's cells tell what it is.
const BY_CELLS = {
  date: (texts) =>
    shareOf(texts, (text) => !/^[\d.]{1,5}$/.test(text) && readDate(text)) >
      0.5 && 1.9,
  passage: (texts) => shareOf(texts, isPassage) > 0.6 && 1.8,
};
const BY_CELLS_ALONE = {
  ...BY_CELLS,
  time: (texts) =>
    shareOf(texts, (text) => /[:m]/i.test(text) && readTime(text)) > 0.6 && 1.7,
  amount: (texts) =>
    shareOf(texts, (text) => readMoney(text)?.sign) > 0.5 && 1.6,
  // A church comes round again more often than a title does.
  church: (texts) =>
    shareOf(texts, isWords) > 0.6 &&
    0.6 +
      shareOf(texts, (text) => CHURCH_WORD.test(text)) / 2 -
      new Set(texts).size / texts.length / 4,
  title: (texts) =>
    shareOf(texts, isWords) > 0.6 &&
    0.4 + new Set(texts).size / texts.length / 10,
};

function claimsOn({heading, texts}, hasHeader) {
  const byCells = hasHeader ? BY_CELLS : BY_CELLS_ALONE;
  return Object.entries(FIELDS).map(([field, rule], place) => {
    const fits =
      !rule.fits || !texts.length || shareOf(texts, rule.fits) >= 0.3;
    const named = fits ? claimOf(heading, rule) : 0;
    return {
      field,
      claim: (named && named - place / 50) || byCells[field]?.(texts) || 0,
    };
  });
}

/**
 * `{headerRow, headings, fields}` for a sheet's rows of text. `fields` says what
 * each column holds, and `headerRow` is -1 if there is none.
 */
export function guessColumns(cells) {
  const headerRow = findHeaderRow(cells);
  const body = cells.slice(headerRow + 1);
  const width = cells.reduce((most, row) => Math.max(most, row.length), 0);
  const headings = Array.from(
    {length: width},
    (_, column) => cells[headerRow]?.[column] ?? '',
  );
  const exported = exportedFields(headings);
  if (exported) {
    return {headerRow, headings, fields: exported, isOurExport: true};
  }
  const fields = headings.map(() => 'other');
  const claims = headings.flatMap((heading, column) => {
    const texts = body
      .map((row) => row[column])
      .filter((text) => text && text !== heading)
      .slice(0, SAMPLED_ROWS);
    return claimsOn({heading, texts}, headerRow >= 0).map((claim) => ({
      ...claim,
      column,
    }));
  });
  claims.sort(
    (one, other) => other.claim - one.claim || one.column - other.column,
  );
  for (const {field, column, claim} of claims) {
    // A service can have several readings, and a log several kinds of note.
    const isFree =
      !fields.includes(field) ||
      (claim > 5 && ['passage', 'notes'].includes(field));
    if (claim && isFree && fields[column] === 'other') {
      fields[column] = field;
    }
  }
  return {headerRow, headings, fields};
}
