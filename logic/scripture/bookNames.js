import {BOOKS, bookByCode} from './canon.js';
import {wordSet} from './patterns.js';

// Numbered books are listed once, under the first of their kind.
const ABBREVIATIONS = {
  GEN: 'gen ge gn',
  EXO: 'exod exo ex exd',
  LEV: 'lev levit le lv',
  NUM: 'num numb nu nm nb',
  DEU: 'deut deu dt de duet',
  JOS: 'josh jos jsh',
  JDG: 'judg jdg jdgs jg jgs jud',
  RUT: 'rut ru rth rt',
  '1SA': 'sam sa sm saml',
  '1KI': 'kgs ki kg kin kngs king',
  '1CH': 'chron chr chro ch',
  EZR: 'ezr',
  NEH: 'neh ne',
  EST: 'esth est es',
  JOB: 'jb',
  PSA: 'ps psa pss psm psal pslm pslms salm salms',
  PRO: 'prov pro prv pr pv',
  ECC: 'eccl eccles ecc ecl ec qoh',
  SNG: 'song songs sng sos ss sg so son sol cant',
  ISA: 'isa isai is',
  JER: 'jer je jr',
  LAM: 'lam la lm',
  EZK: 'ezek eze ezk ez',
  DAN: 'dan da dn',
  HOS: 'hos ho hs',
  JOL: 'jol joe jl',
  AMO: 'amo am',
  OBA: 'obad oba obd ob',
  JON: 'jon jnh',
  MIC: 'mic mi mc',
  NAM: 'nah nam na',
  HAB: 'hab hb',
  ZEP: 'zeph zep zp',
  HAG: 'hag hagg hg',
  ZEC: 'zech zec zach zc',
  MAL: 'mal ml',
  MAT: 'matt mat matth mt',
  MRK: 'mrk mk mar mr',
  LUK: 'luk lk lu',
  JHN: 'jhn joh jn jno jo',
  ACT: 'act ac',
  ROM: 'rom ro rm',
  '1CO': 'cor co corinth',
  GAL: 'gal ga',
  EPH: 'eph ephes ep',
  PHP: 'phil php phi philip phill phl pp',
  COL: 'col coloss',
  '1TH': 'thess thes ths th',
  '1TI': 'tim ti tm',
  TIT: 'tit',
  PHM: 'philem phlm phm plm phile pm',
  HEB: 'heb he',
  JAS: 'jas jam jms jm ja',
  '1PE': 'pet pe pt ptr',
  JUD: 'jde jd',
  REV: 'rev re rv apoc',
};
const OTHER_NAMES = {
  PSA: 'psalm',
  ECC: 'qoheleth',
  SNG: 'canticles',
  REV: 'revelations apocalypse',
};

/** A full name: "Romans". */
export const NAME = 'name';
/** A usual abbreviation: "Rom". */
export const ABBREVIATION = 'abbreviation';
/** A spelling that more often means something else: "is", "Mar", "Roman". */
export const DOUBTFUL = 'doubtful';
/** Nearly a full name: "Galations". */
export const MISSPELLING = 'misspelling';

const DOUBTFUL_WORDS = wordSet(`is am so he re la ho na de le jr joe mar mr ml
  pm pp rv nb act pro est song songs son sol sos jam duet cant nam philip`);
// In lower case, these are seldom books.
const EVERYDAY_WORDS = wordSet(`job mark acts numbers judges revelation
  revelations apocalypse ex gal mat lam mic col rev num numb tit hag rut nah`);
const PEOPLE = wordSet(`joshua ruth ezra nehemiah esther job isaiah jeremiah
  ezekiel daniel hosea joel amos obadiah jonah micah nahum zechariah malachi
  matthew mark luke john titus philemon james jude dan phil matt josh jon jo zach`);

const keyOf = (book) => book.name.toLowerCase().replace(/^\d |\s/g, '');
const SHORTEST_STEM = 3;

/**
 * What a word can name. `book` is the one it names alone, and `numbered` holds
 * those that it names after 1, 2 or 3. "John" has both.
 */
function familyOf(book) {
  const family = BOOKS.filter(({name}) =>
    name.endsWith(book.name.replace(/^\d /, '')),
  );
  const isNumbered = ({name}) => /^\d/.test(name);
  return {
    book: family.find((other) => !isNumbered(other)) ?? null,
    numbered: family.filter(isNumbered),
  };
}

const listed = (table) =>
  Object.entries(table).flatMap(([code, words]) =>
    words.split(' ').map((word) => [word, bookByCode(code)]),
  );

function buildMeanings() {
  const names = [
    ...BOOKS.map((book) => [keyOf(book), book]),
    ...listed(OTHER_NAMES),
  ];
  const meanings = new Map();
  const families = new Map(BOOKS.map((book) => [book, familyOf(book)]));
  const add = (word, book, kind) =>
    meanings.set(word, {
      ...families.get(book),
      kind,
      isEveryday: EVERYDAY_WORDS.has(word),
      isPerson: PEOPLE.has(word),
    });
  for (const [name, book] of names) {
    for (let size = SHORTEST_STEM; size < name.length; size += 1) {
      add(name.slice(0, size), book, DOUBTFUL);
    }
  }
  for (const [word, book] of listed(ABBREVIATIONS)) {
    add(word, book, DOUBTFUL_WORDS.has(word) ? DOUBTFUL : ABBREVIATION);
  }
  for (const [name, book] of names) {
    add(name, book, NAME);
  }
  return meanings;
}

let meanings;

/** Every known spelling, in lower case, with what it means. Built on first use. */
export const bookMeanings = () => (meanings ??= buildMeanings());

const NUMBER_SPELLINGS = {
  1: ['1 ', '1', 'i '],
  2: ['2 ', '2', 'ii '],
  3: ['3 ', '3', 'iii '],
};

/** The ways in which a book is usually written before a chapter, in lower case. */
export function usualSpellings(code) {
  const {name, singular} = bookByCode(code);
  const [, number, stem] = /^(?:(\d) )?(.*)/.exec(name.toLowerCase());
  const first = BOOKS.find((book) => keyOf(book) === keyOf({name}));
  const abbreviations = ABBREVIATIONS[first.code]
    .split(' ')
    .filter((word) => !DOUBTFUL_WORDS.has(word));
  return number
    ? NUMBER_SPELLINGS[number].flatMap((prefix) =>
        [stem, ...abbreviations].map((word) => prefix + word),
      )
    : [...new Set([stem, singular.toLowerCase(), ...abbreviations])];
}
