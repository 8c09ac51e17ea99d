import {readSermonBrief} from '../../data/database/churchMemory.js';
import {
  listSameDay,
  readChurchCurrency,
  readEngagement,
  readLastCurrency,
} from '../../data/database/engagements.js';
import {readLocale} from '../../data/device/locale.js';
import {useLibraryQuery} from '../../data/store/libraryQueries.js';
import {
  newEngagement,
  toFormValues,
} from '../../logic/engagements/engagementForm.js';
import {t} from '../../logic/wording/index.js';

async function readStart(db, {engagementId, sermonId, place}) {
  const engagement = engagementId
    ? await readEngagement(db, engagementId)
    : {
        ...newEngagement(
          db.now(),
          sermonId && (await readSermonBrief(db, sermonId)),
        ),
        ...place,
      };
  if (!engagement) {
    return null;
  }
  const {decimalSeparator, currency} = readLocale();
  return {
    saved: engagementId ? engagement : null,
    decimalSeparator,
    bookings:
      sermonId && !engagementId ? await listSameDay(db, engagement) : [],
    values: toFormValues(
      {...engagement, sermon_id: sermonId ?? engagement.sermon_id},
      {
        decimalSeparator,
        currency:
          (engagement.church
            ? await readChurchCurrency(db, engagement)
            : null) ??
          (await readLastCurrency(db)) ??
          currency,
      },
    ),
  };
}

/** What the form opens with. It is read once, so that a sync never resets typing. */
export default function useEngagementForm({key, params = {}}) {
  return {
    title: t(`engagements.form.${params.engagementId ? 'edit' : 'new'}Title`),
    start: useLibraryQuery({
      key: ['engagementStart', key, params],
      once: true,
      read: (db) => db.read((reader) => readStart(reader, params)),
    }),
  };
}
