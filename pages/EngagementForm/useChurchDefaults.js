import {useEffect, useRef} from 'react';
import {readChurchCurrency} from '../../data/database/engagements.js';
import {useLibraryQuery} from '../../data/store/libraryQueries.js';
import {townOf} from '../../logic/engagements/churches.js';

/**
 * A known church, whether tapped or typed out, brings its town and its currency.
 * A town that the user gave stays, and so does the currency of an amount.
 */
export default function useChurchDefaults(
  {start, getValues, setValue},
  {churches, church, places},
) {
  const opened = start.values;
  const isChanged = church !== opened.church;

  const offeredTown = useRef(start.saved ? '' : opened.location);
  const town = isChanged
    ? townOf(churches, church, opened.location)
    : opened.location;
  useEffect(() => {
    if (getValues('location') === offeredTown.current) {
      offeredTown.current = town;
      setValue('location', town);
    }
  }, [getValues, setValue, town]);

  const place = isChanged && places.length === 1 ? places[0] : null;
  const {data: currency} = useLibraryQuery({
    key: ['churchCurrency', place],
    read: (db) => readChurchCurrency(db, place),
    enabled: Boolean(place),
  });
  useEffect(() => {
    if (currency && !getValues('amount')) {
      setValue('currency', currency);
    }
  }, [currency, getValues, setValue]);
}
