const NAMES = {
  title:
    'title, sermon title, sermon, message title, message, homily, titel, título, titre, タイトル, 제목',
  preached:
    'sermon date, date preached, preached, preached on, preached date, preach date, preaching date, service date, date of service, delivered, date delivered, delivered on, first preached, originally preached, original date',
  date: 'date, datum, fecha, data',
  posted:
    'created, created at, date created, published, publish date, pub date, published at, posted, posted on, upload date, uploaded, written',
  text: 'scripture, scriptures, text, texts, sermon text, sermon texts, sermon scripture, sermon passage, passage, passages, main passage, main text, main scripture, primary text, primary passage, primary scripture, preaching text, bible text, bible passage, bible verse, bible reference, bible, scripture text, scripture passage, scripture reference, scripture references, key text, key verse, key passage, key scripture, focus text, focus scripture, scripture focus, verse, verses, reference, pericope, predigttext, texto, texte, 본문',
  reading:
    'readings, reading, scripture reading, scripture readings, bible reading, bible readings, lessons, lesson, scripture lesson, lections, lectionary readings, references, first reading, second reading, first lesson, second lesson, old testament, new testament, old testament reading, new testament reading, old testament lesson, new testament lesson, epistle, epistle reading, epistle lesson, psalm, responsorial psalm, todays readings, gospel, gospel reading, gospel lesson, gospel text, holy gospel',
  themes:
    'tags, tag, themes, theme, topics, topic, keywords, key words, categories, category, subjects, subject',
  series: 'series, sermon series, series title, series name',
  occasion:
    'occasion, event, service, liturgical day, liturgical date, feast, season, liturgical season',
  location: 'location, place, where, town, city',
  church: 'church, venue, preached at, congregation, parish',
  summary: 'summary, sermon summary, description, synopsis, abstract, excerpt',
  other:
    'hymn, hymns, songs, translation, version, bible version, duration, length, word count, source, link, url, audio, video, channel, language, status, lectionary, year, time, copyright',
  person: 'author, preacher, speaker, pastor, minister, by, preached by',
};

const lettersOf = (name) => name.toLowerCase().replace(/\P{L}/gu, '');

const FIELDS = new Map(
  Object.entries(NAMES).flatMap(([field, names]) =>
    names.split(', ').map((name) => [lettersOf(name), field]),
  ),
);

/** The field that a label means, however it is cased or spaced ("sermonDate"). */
export const fieldNamed = (label) =>
  /\d/.test(label) ? undefined : FIELDS.get(lettersOf(label));
