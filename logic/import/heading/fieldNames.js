const NAMES = {
  title: 'title, sermon, message, homily, titel, título, titre, タイトル, 제목',
  preached:
    'sermon date, date preached, preached, preached on, preached date, preach date, preaching date, service date, date of service, delivered, date delivered, delivered on, first preached, originally preached, original date',
  date: 'date, datum, fecha, data',
  posted:
    'created, created at, date created, published, publish date, pub date, published at, posted, posted on, upload date, uploaded, written',
  text: 'scripture, scriptures, text, texts, passage, passages, preaching text, bible, scripture references, scripture focus, verse, verses, reference, pericope, predigttext, texto, texte, 본문',
  reading:
    'readings, reading, lessons, lesson, lections, lectionary readings, references, first reading, second reading, first lesson, second lesson, old testament, new testament, old testament reading, new testament reading, old testament lesson, new testament lesson, epistle, epistle reading, epistle lesson, psalm, responsorial psalm, gospel, gospel reading, gospel lesson, gospel text, holy gospel',
  themes:
    'tags, tag, themes, theme, topics, topic, keywords, key words, categories, category, subjects, subject',
  series: 'series, series title, series name',
  occasion:
    'occasion, event, service, liturgical day, liturgical date, feast, season, liturgical season',
  location: 'location, place, where, town, city',
  church: 'church, venue, preached at, congregation, parish',
  summary: 'summary, description, synopsis, abstract, excerpt',
  other:
    'hymn, hymns, songs, translation, version, duration, length, word count, source, link, url, audio, video, channel, language, status, lectionary, year, time, copyright',
  person:
    'author, creator, preacher, speaker, pastor, minister, by, preached by',
};

const lettersOf = (name) => name.toLowerCase().replace(/\P{L}/gu, '');

const FIELDS = new Map(
  Object.entries(NAMES).flatMap(([field, names]) =>
    names.split(', ').map((name) => [lettersOf(name), field]),
  ),
);

const QUALIFIER =
  /^(?:sermon|message|homily|main|primary|key|focus|todays|guest|bible|scripture){1,2}(?=.)/;

/** The field that a label means, however it is cased, spaced or qualified ("mainPassage"). */
export function fieldNamed(label) {
  const letters = /\d/.test(label) ? '' : lettersOf(label);
  return FIELDS.get(letters) ?? FIELDS.get(letters.replace(QUALIFIER, ''));
}
