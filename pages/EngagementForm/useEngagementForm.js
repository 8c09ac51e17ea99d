import {useState} from 'react';
import {
  readChurchHabits,
  readSermonBrief,
} from '../../data/database/churchMemory.js';
import {
  listBookingsNearNow,
  readEngagement,
  readLastCurrency,
} from '../../data/database/engagements.js';
import {readLocale} from '../../data/device/locale.js';
import {useLibraryQuery} from '../../data/store/libraryQueries.js';
import {clockWhenLogged, usualClock} from '../../logic/engagements/bookings.js';
import {
  carryOver,
  newEngagement,
  toFormValues,
} from '../../logic/engagements/engagementForm.js';
import {t} from '../../logic/wording/index.js';

async function readOpened(db, {engagementId, sermonId, place}) {
  return engagementId
    ? readEngagement(db, engagementId)
    : {
        ...newEngagement(
          db.now(),
          sermonId && (await readSermonBrief(db, sermonId)),
        ),
        ...place,
      };
}

/** `stored` is the engagement in the form's terms, and `values` what the form opens with. */
async function readStart(db, params, carried) {
  const {engagementId, sermonId, isLogging = false} = params;
  const engagement = await readOpened(db, params);
  if (!engagement) {
    return null;
  }
  const habits = await readChurchHabits(db, engagement);
  const locale = readLocale();
  const currency = (await readLastCurrency(db)) ?? locale.currency;
  const isNewBooking = !engagementId && !isLogging;
  const stored = {
    ...toFormValues(engagement, {
      ...locale,
      currency: habits.currency ?? currency,
    }),
    ...(isNewBooking && usualClock(habits.starts, db.now())),
  };
  const logged = isLogging && clockWhenLogged(engagement, db.now());
  return {
    ...locale,
    currency,
    isLogging,
    isNewBooking,
    saved: engagementId ? engagement : null,
    bookings: sermonId && !engagementId ? await listBookingsNearNow(db) : [],
    stored,
    values: carried ? carryOver({...stored, ...logged}, carried) : stored,
  };
}

/** What the form opens with. It is read once, so that a sync never resets typing. */
export function useEngagementForm({key, params = {}}) {
  // A booking that the form offered takes its place, with what had been typed.
  const [chosen, setChosen] = useState(null);
  const engagementId = chosen?.id ?? params.engagementId;
  return {
    title: t(`engagements.form.${engagementId ? 'edit' : 'new'}Title`),
    start: useLibraryQuery({
      key: ['engagementStart', key, params, engagementId],
      once: true,
      read: (db) =>
        db.read((reader) =>
          readStart(reader, {...params, engagementId}, chosen),
        ),
    }),
    openBooking: setChosen,
  };
}
