// A contest is one field of a write beside the value that the server holds for it.
import {
  FIELD_NAMES,
  traitsOf,
  versionsFor,
} from '../../logic/contract/tables.js';
import {START_OF_TIME} from '../../logic/contract/times.js';
import {fingerprint, hasSeen, isOwn, isRepeat, markOf} from './lineage.js';

export const isText = (table, name) => versionsFor(table)?.texts.includes(name);
export const isFlag = (table, name) => traitsOf(table).publicFlag === name;

// A switch has so few values that only its time tells one setting from another.
export const printOf = (table, {name, value, at}) =>
  fingerprint(name, isText(table, name) ? value : `${value} ${at}`);

const hasGivenWay = ({table}, offer, {lineage}) =>
  lineage.replaced.includes(printOf(table, offer));

/** Whether an offer replaces the held value, and whether their writers were unaware of each other. */
function weigh(write, offer, mark) {
  if (!offer.isEdit) {
    const wasSeen = mark.baseEpoch === write.baseEpoch && offer.at <= mark.base;
    return {
      wins: offer.at > mark.at,
      isConflict:
        !wasSeen && mark.at !== START_OF_TIME && mark.epoch !== write.baseEpoch,
    };
  }
  const follows =
    isOwn(write, mark) || (hasSeen(write, mark) && offer.sent > mark.at);
  return {wins: follows || offer.at > mark.at, isConflict: !follows};
}

/** A client that names no fields wins or loses with its whole row. */
function weighWholeRow(write, contests, held) {
  const [{offer}] = contests;
  const follows =
    offer.isEdit &&
    FIELD_NAMES[write.table].every(
      (name) => !weigh(write, offer, markOf(held, name)).isConflict,
    );
  const wins = follows || offer.at > held.row.updated_at;
  return contests
    .filter(({name, differs}) => differs || name === 'deleted_at')
    .map((contest) => ({
      ...contest,
      wins,
      isConflict: contest.isConflict || (offer.isEdit && !wins),
    }));
}

/** In a conflict over a draft, the typing stands against its delete whenever it was done. */
const favourEdit = (table) => (contest) =>
  traitsOf(table).editBeatsDelete &&
  contest.name === 'deleted_at' &&
  contest.isConflict
    ? {...contest, wins: !contest.offer.value}
    : contest;

/** Each offer that is news to the server, beside the value that it would replace. */
export function contestsOf(write, held, epoch) {
  const contests = write.offers
    .filter((offer) =>
      offer.isEdit
        ? !isRepeat(write, offer, held, epoch)
        : offer.at !== START_OF_TIME,
    )
    .map((offer) => {
      const {name, value} = offer;
      const mark = markOf(held, name);
      const differs = value !== held.row[name];
      return {name, offer, mark, differs, ...weigh(write, offer, mark)};
    });
  const weighed =
    write.isWholeRow && contests.length
      ? weighWholeRow(write, contests, held)
      : contests.map(favourEdit(write.table));
  return weighed.filter(
    ({name, offer, mark, differs}) =>
      offer.isEdit ||
      ((differs || offer.at !== mark.at) &&
        (isText(write.table, name) || !hasGivenWay(write, offer, held))),
  );
}

/** In a conflict over a public flag, the withdrawal stands whenever it was made. */
export const favourWithdrawal = (table) => (contest) =>
  isFlag(table, contest.name) && contest.isConflict
    ? {...contest, wins: !contest.offer.value}
    : contest;

export const meetsDelete = ({name, offer, wins, isConflict}, held) =>
  name === 'deleted_at' &&
  isConflict &&
  Boolean(offer.value || (held.row.deleted_at && (offer.isEdit || wins)));

/** The text that a contest would put out of reach, if any: `{name, value, at, by, needsReview}`. */
export function loserOf(
  write,
  held,
  {name, offer, mark, differs, wins, isConflict},
) {
  if (!differs || !isText(write.table, name)) {
    return null;
  }
  const needsReview = isConflict && mark.device !== write.device.id;
  if (wins) {
    // A base from before a restore is not proof, and a profile's first write has none.
    const isUnsure =
      write.baseEpoch ||
      (write.base === START_OF_TIME && write.table === 'public_profiles');
    const loser = {...mark, name, value: held.row[name]};
    return isConflict || isUnsure ? {...loser, needsReview} : null;
  }
  const mayBeStale = write.isWholeRow || !offer.isEdit;
  return mayBeStale && hasGivenWay(write, offer, held)
    ? null
    : {...offer, needsReview};
}

/** The text in a row that a delete hides without its writer having seen it. */
export function hiddenByDelete(write, held, contests) {
  const texts = versionsFor(write.table)?.texts ?? [];
  return texts.flatMap((name) => {
    const won = contests.find((one) => one.name === name && one.wins);
    if (!write.row.deleted_at) {
      return won?.differs && won.offer.isEdit ? won.offer : [];
    }
    const mark = markOf(held, name);
    const isSeen = won || hasSeen(write, mark) || isOwn(write, mark);
    return isSeen ? [] : {...mark, name, value: held.row[name]};
  });
}
