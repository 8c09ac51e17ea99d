import {keepPreviousData} from '@tanstack/react-query';
import {useState} from 'react';
import {useController, useWatch} from 'react-hook-form';
import {listChurches} from '../../data/database/churches.js';
import {
  listHeardAt,
  readSermonBrief,
  recallChurch,
} from '../../data/database/churchMemory.js';
import {useLibraryQuery} from '../../data/store/libraryQueries.js';
import {useSermonSearch} from '../../data/store/useSermonSearch.js';
import {startIfOld} from '../../logic/engagements/bookings.js';
import {
  matchingChurches,
  suggestChurches,
} from '../../logic/engagements/churches.js';
import {
  describeHeardHere,
  describeLastVisit,
  describeRepeats,
} from '../../logic/engagements/describeMemory.js';
import {t} from '../../logic/wording/index.js';
import {useChurchDefaults} from './useChurchDefaults.js';

/** The search for a sermon, whose rows say what the church of this `visit` has heard or booked. */
export function useSermonPicker(visit) {
  const [query, setQuery] = useState('');
  const search = useSermonSearch({query});
  const sermonIds = search.data?.map(({id}) => id);
  const {data: heard = []} = useLibraryQuery({
    key: ['heardAt', visit, sermonIds],
    read: (db) => listHeardAt(db, visit, sermonIds),
    enabled: Boolean(sermonIds),
    placeholderData: keepPreviousData,
  });
  const data = search.data?.map((sermon) => {
    const own = heard.filter(({sermon_id}) => sermon_id === sermon.id);
    return own.length ? {...sermon, warning: describeHeardHere(own)} : sermon;
  });
  return {query, setQuery, search: {...search, data}};
}

export function useChurchAndSermon(form) {
  const {control, start} = form;
  const [isPicking, setIsPicking] = useState(false);
  const [church, location, date, time, offset] = useWatch({
    control,
    name: ['church', 'location', 'date', 'time', 'offset'],
  });
  const place = {church, location};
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
  const isKnown = matchingChurches(churches, place).length > 0;
  const chooseChurch = useChurchDefaults(form, {
    churches,
    place,
    isKnown,
    date,
  });
  const visit = {
    place,
    exceptId: start.saved?.id,
    before: startIfOld({date, time, offset}, Date.now()),
  };
  const memory = useLibraryQuery({
    key: ['churchMemory', visit, sermonId],
    read: (db) => recallChurch(db, {...visit, sermonId}),
    enabled: isKnown,
  });

  return {
    visit,
    suggestions: suggestChurches(churches, place),
    chooseChurch,
    lastVisit: memory.data && describeLastVisit(memory.data),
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
