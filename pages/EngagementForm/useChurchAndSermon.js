import {useEffect, useRef, useState} from 'react';
import {useController, useWatch} from 'react-hook-form';
import {
  readSermonBrief,
  recallChurch,
} from '../../data/database/churchMemory.js';
import {listChurches} from '../../data/database/churches.js';
import {readChurchCurrency} from '../../data/database/engagements.js';
import {useLibraryQuery} from '../../data/store/libraryQueries.js';
import {useSermonSearch} from '../../data/store/useSermonSearch.js';
import {
  matchingChurches,
  suggestChurches,
  townOf,
} from '../../logic/engagements/churches.js';
import {
  describeLastVisit,
  describeRepeats,
} from '../../logic/engagements/describeMemory.js';
import {t} from '../../logic/wording/index.js';

export function useSermonPicker() {
  const [query, setQuery] = useState('');
  return {query, setQuery, search: useSermonSearch({query})};
}

/**
 * A known church, whether tapped or typed out, brings its town and its currency.
 * A town that the user gave stays, and so does the currency of an amount.
 */
function useChurchDefaults(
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

export default function useChurchAndSermon(form) {
  const {control, setValue, start} = form;
  const engagementId = start.saved?.id;
  const [isPicking, setIsPicking] = useState(false);
  const [church, location] = useWatch({control, name: ['church', 'location']});
  const {field: sermonField} = useController({control, name: 'sermon_id'});
  const sermonId = sermonField.value;

  const {data: churches = []} = useLibraryQuery({
    key: ['churches'],
    read: listChurches,
  });
  const sermon = useLibraryQuery({
    key: ['sermonBrief', sermonId],
    read: (db) => readSermonBrief(db, sermonId),
    enabled: Boolean(sermonId),
  });
  const places = matchingChurches(churches, {church, location});
  useChurchDefaults(form, {churches, church, places});
  const memory = useLibraryQuery({
    key: ['churchMemory', church, location, sermonId, engagementId],
    read: (db) =>
      recallChurch(db, {
        place: {church, location},
        sermonId,
        exceptId: engagementId,
      }),
    enabled: places.length > 0,
  });

  return {
    suggestions: suggestChurches(churches, {church, location}),
    chooseChurch(place) {
      const options = {shouldDirty: true, shouldValidate: true};
      setValue('church', place.church, options);
      setValue('location', place.location, options);
    },
    lastVisit: memory.data && describeLastVisit(memory.data.last),
    repeats: memory.data && describeRepeats(memory.data).join('\n'),
    problem: memory.error?.message,
    hasSermon: Boolean(sermonId),
    sermonTitle:
      sermon.data === null
        ? t('engagements.form.deletedSermon')
        : sermon.data?.title,
    isPicking,
    setIsPicking,
    chooseSermon(id) {
      sermonField.onChange(id);
      setIsPicking(false);
    },
  };
}
