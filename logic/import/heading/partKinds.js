import {isDayAndMonth} from '../dates.js';

const anyOf = (words) => `(?:${words.trim().split(/\s+/).join('|')})`;
const whole = (pattern, flags = 'iu') => new RegExp(`^(?:${pattern})$`, flags);

// "Sunday Morning Sermon" and "Final draft 2" say nothing, but "Morning" may be a title.
const FILLER =
  anyOf(`sermons? homil(?:y|ies) messages? reflection devotional notes? outline
  manuscript transcript(?:ion)? text recording audio video draft final copy untitled
  document doc file index scan img metadata sunday \\w*predigt preek prédication sermón sermão homil[ií]a homélie`);
const BESIDE_FILLER = anyOf(`an? the my for of on from and new revised edited
  formatted raw full microsoft morning evening worship service am pm no v version vom am del? du para`);
const SECTION = anyOf(`intro(?:duction)? opening(?:\\sprayer)? welcome
  scriptures?(?:\\sreadings?)? (?:bible\\s)?readings? announcements
  (?:\\w+\\s)?(?:summary|overview|context) context\\sand\\s\\w+ background speakers? contents (?:big|main|key)\\s(?:idea|point|theme)s?
  call\\sto\\sworship readings?\\sfrom\\s.* point(?:\\s\\w+)? illustration application conclusion question`);
const GREETING =
  anyOf(`good\\s(?:morning|afternoon|evening)(?:$|[,.!]|\\s(?:church|every|all|to))
  dear(?:ly)?\\s(?:friends|beloved|brothers|sisters|people|saints|church)
  (?:my\\s)?brothers\\sand\\ssisters let\\sus\\spray\\W*$ let['’]s\\spray
  in\\sthe\\sname\\sof\\s(?:the\\sfather|god) may\\sthe\\swords
  grace,?\\s(?:mercy,?\\s)?(?:and|&)\\speace\\s(?:be|to|from) hello\\b
  please\\s(?:turn|open) turn\\swith\\sme open\\syour\\sbibles`);

const NTH = `(?:\\d\\d?(?:st|nd|rd|th)?|last|(?:twenty|thirty)?[- ]?${anyOf(
  'first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth \\w+teenth twentieth thirtieth',
)})`;
const SEASON = anyOf(`advent christmas epiph(?:any)? lent easter pent(?:ecost)?
  trinity proper ordinary(?:\\stime)?`);
const FEAST = anyOf(`palm passion easter trinity pentecost reformation ascension
  transfiguration christmas all\\ssaints['’]? ash maundy good christ\\sthe\\sking`);
const CHURCH_DAY = `(?:(?:a )?(?:sermon|homily) (?:for|on) )?(?:the )?(?:${NTH} ?(?:sunday )?(?:(?:in|of|after|before) )?(?:the )?${SEASON}|${SEASON} ?(?:\\d\\d?|[ivx]{1,4})|${FEAST} (?:sunday|wednesday|thursday|friday|eve|vigil)|(?:easter|christmas|ascension|all saints['’]?) day)(?:[ ,(]{0,3}(?:year )?[abc]\\)?)?(?: \\d{4})?`;

const NAME = "\\p{Lu}[\\p{L}.'’-]*";
const OFFICES = `Rev Revd Reverend Fr Dr Mr Mrs Ms Pastor Bishop Canon Deacon Elder Pfarrer Pasteur Pr`;
const OFFICE = `${anyOf(`${OFFICES} ${OFFICES.toUpperCase()}`)}\\.?`;
// Whatever follows "A sermon by" or "Sermon preached at" says who, where and when.
const CREDIT = `\\(?(?:An? )?(?:(?:[Ss]ermon|[Hh]omily) (?:[Pp]reached|[Dd]elivered|[Gg]iven) |${anyOf('[Ss]ermon [Hh]omily [Mm]essage [Ss]ervice [Tt]alk [Aa]ddress')} [Bb]y (?:the Rev|${NAME} ${NAME})).*`;
const BY = '(?:[Pp]reached |[Dd]elivered )?by';
const PERSON = `${CREDIT}|Speaker \\d+|(?:(?:${BY}|By) )?(?:(?:[Tt]he |THE )?(?:Very |Rt\\.? |Right )?(?:${OFFICE} ){1,3}|(?:\\p{Lu}\\. ){1,3})${NAME}(?: ${NAME}){0,3}(?:, [\\p{L}. ]{2,30})?|${BY} ${NAME}(?: ${NAME}){1,3}`;

const DENOMINATION = anyOf(`baptist methodist presbyterian lutheran anglican
  episcopal catholic orthodox reformed evangelical congregational pentecostal
  mennonite united uniting community free christian bible memorial parish`);
const BUILDING = anyOf(`church chapel cathedral parish tabernacle abbey minster
  kirk basilica urc umc ucc`);
// "The Praying Church" and "Why Church" are titles.
const NOT_A_NAME =
  '(?!(?:an?|the|be|why|what|my|your|this|one|for|in|to|at|and|is|go|do|early|true|[a-z]{2,}(?<!k|spr|liv|cross)ing) )';
const WORD = "[\\p{L}.'’&-]+";
const CHURCH = `(?:${anyOf('(?:a\\s)?(?:sermon\\s)?(?:preached|recorded|given|delivered)\\s(?:at|for) at')} )?(?<church>${[
  `(?:${WORD} ){1,4}${DENOMINATION} (?:${BUILDING}|fellowship|assembly|cent(?:er|re))(?: (?:of|in|at) ${WORD}(?: ${WORD}){0,2})?`,
  `${NOT_A_NAME}(?:(?!(?:the|a|in|of|for|to|and|is) )${WORD} ){1,4}${BUILDING}(?: (?:of|in|at) ${WORD}(?: ${WORD}){0,2})?`,
  `(?:the )?(?:church|cathedral|chapel|parish) of (?:st|saint|our lady|the holy)\\b[^,]{0,40}`,
  `(?:st\\.?|saint) \\p{L}+['’]s(?: ${DENOMINATION})?`,
  `first ${DENOMINATION}`,
].join('|')})(?: \\([^)]{1,40}\\))?(?:, (?<town>[^\\d]{2,60}))?`;

const CHURCH_NAME = whole(CHURCH);
const CONTACT =
  /https?:\/\/|www\.|\w@\w|\d{3}[-. )]{1,2}\d{3}[-. ]\d{4}|^\d+ (?:[\p{L}.]+ ){1,3}(?:st|street|ave|avenue|rd|road|drive|blvd|lane)\b\.?(?:,|$)|, [A-Z]{2} \d{5}|^©/iu;
const SITE_WORDS =
  /^(?:home ?[/›»>]|← |skip to |(?:\w+ )?menu$|<!--|\W?(?:mp3|(?:original )?pdf)\b|posted (?:on|by|in) |(?:watch|listen to|download) .*\b(?:sermon|audio|recording)\b[^.?!]*$)/i;

/** `{church, town}` if `text` reads as a church's name, such as "Hill Chapel, Leeds". */
export function churchIn(text) {
  const {church, town = ''} = CHURCH_NAME.exec(text)?.groups ?? {};
  // A name has capitals where a sentence has none.
  return church && !/(?:^| )(?!(?:of|the|in|at|and) )\p{Ll}/u.test(church)
    ? {church, town}
    : null;
}

const GIVEN_NAME =
  anyOf(`Alan Andrew Ann Anne Anthony Barbara Ben Bill Bob Brian Carol
  Catherine Charles Chris Christopher Dan Daniel David Donald Edward Elizabeth Eric
  Frank Gary George Greg Helen Ian James Jane Jason Jeff Jennifer Jim Joe John Jonathan
  Joseph Karen Keith Ken Kevin Laura Linda Margaret Mark Mary Matt Matthew Michael Mike
  Nancy Patrick Paul Peter Philip Rachel Richard Robert Ryan Sarah Scott Simon Stephen
  Steve Steven Susan Thomas Tim Timothy Tom William`);
const BARE_NAME = whole(
  `(?:By )?${GIVEN_NAME}(?: \\p{Lu}\\.)? (?!Magdalene|Peter)${NAME}`,
  'u',
);

/** Whether these words may be only the preacher's name. They may also be a title. */
export const mayBeName = (text) => BARE_NAME.test(text);

const KINDS = Object.entries({
  page: whole('(?:page |p\\. ?)?[-–( ]*\\d{1,3}(?: of \\d+)?[-–). ]*'),
  filler: whole(
    `(?=.*\\b${FILLER}(?![a-z]))(?:(?:${FILLER}|${BESIDE_FILLER})(?![a-z])[\\d #.:()-]*){1,6}|.* sermons`,
  ),
  section: whole(`(?:[\\dIVX]{1,4}[.)] )?${SECTION}[.:]?|.{1,40}:`),
  greeting: new RegExp(`^${GREETING}`, 'i'),
  churchDay: whole(CHURCH_DAY),
  church: {test: churchIn},
  person: whole(PERSON, 'u'),
  contact: CONTACT,
  site: SITE_WORDS,
  translation: whole(
    '\\(?(?:[NT]?KJV|N?RSV(?:ue)?|ESV|T?NIV|NLT|NASB|H?CSB|CEB|NABRE)\\d{0,4}\\)?',
    '',
  ),
});
const LONGEST_PART = 120;

const WHEN = whole(
  `(?:year|cycle) [abc]|(?:19|20)\\d\\d|(?:\\d\\d?[:.]\\d\\d ?)?(?:[ap]m)?|(?:mon|tues?|wed(?:nes)?|thu(?:rs)?|fri|sat(?:ur)?|sun)(?:day)?\\.?(?: [ap]m)?`,
);

/** Whether these words, when beside others, only say when: "Year A", "2020", "6 April". */
export const saysWhen = (text) =>
  WHEN.test(text.replace(/^\(|\)$/g, '')) || isDayAndMonth(text);

/** What a piece of a heading is: one of KINDS, or else 'words', which may be a title. */
export function kindOf(text) {
  const start = text.slice(0, LONGEST_PART);
  return KINDS.find(([, pattern]) => pattern.test(start))?.[0] ?? 'words';
}
