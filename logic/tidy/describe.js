import {formatMoney} from '../engagements/money.js';
import {formatCount, t} from '../wording/index.js';
import {nameLabel} from './names.js';

/** Such as "1,250 sermons". */
export const countOf = (key, count) =>
  t(`tidy.${key}`, {count, total: formatCount(count)});

/** What has a listed name: "3 sermons and 1 engagement". */
export function usesOf(named) {
  const [one, other] = ['sermons', 'engagements']
    .filter((key) => named[key])
    .map((key) => countOf(key, named[key]));
  return other ? t('tidy.both', {one, other}) : one;
}

/** The sentences that say what goes with a church. */
export function churchLosses(church, honoraria) {
  const booked = church.count - church.visits;
  return [
    t('tidy.deleteChurch', {name: nameLabel(church), uses: usesOf(church)}),
    booked > 0 && t('tidy.bookings', {count: booked}),
    ...honoraria.map(({currency, total, unpaid}) =>
      t(unpaid ? 'tidy.honorariaUnpaid' : 'tidy.honoraria', {
        total: formatMoney(total, currency),
        unpaid: formatMoney(unpaid, currency),
      }),
    ),
    t('tidy.sermonsStay'),
  ].filter(Boolean);
}
