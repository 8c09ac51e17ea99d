import {useEffect, useRef, useState} from 'react';
import {readChurchHabits} from '../../data/database/churchMemory.js';
import {useLibraryQuery} from '../../data/store/libraryQueries.js';
import {usualClock} from '../../logic/engagements/bookings.js';
import {townFor} from '../../logic/engagements/churches.js';

const NO_HABITS = {currency: null, starts: []};

/** Fills a field with `value`, unless that is undefined or the user has chosen another. */
function useOffer({start, getValues, setValue, isChosen}, name, value) {
  const offered = useRef(start.values[name]);
  useEffect(() => {
    const isUntouched = getValues(name) === offered.current && !isChosen(name);
    if (value !== undefined && value !== offered.current && isUntouched) {
      offered.current = value;
      setValue(name, value);
    }
  }, [getValues, isChosen, name, setValue, value]);
}

/** The town goes with the church's name, unless it was typed. Gives what a tapped church calls. */
function useTown({start, getValues, setValue}, churches, church) {
  const opened = start.values;
  const [first, setFirst] = useState(opened);
  const offered = useRef(opened.location);
  const town = townFor(church, {
    churches,
    first,
    isSaved: Boolean(start.saved),
    // Without a church, the form opened with its sermon's location.
    fallback: opened.church ? '' : opened.location,
  });
  useEffect(() => {
    if (['', offered.current].includes(getValues('location'))) {
      offered.current = town;
      setValue('location', town);
    }
  }, [getValues, setValue, town]);

  return (place) => {
    const options = {shouldDirty: true, shouldValidate: true};
    setFirst(place);
    offered.current = place.location;
    setValue('church', place.church, options);
    setValue('location', place.location, options);
  };
}

/**
 * A known church, whether tapped or typed out, brings its town, its currency and,
 * to a new booking, its usual time. Gives what a tapped church calls.
 */
export function useChurchDefaults(form, {churches, place, isKnown, date}) {
  const {start, getValues, isChosen} = form;
  const {data} = useLibraryQuery({
    key: ['churchHabits', place],
    read: (db) => readChurchHabits(db, place),
    enabled: isKnown,
  });
  // Until the churches are read, nothing is known and nothing is offered.
  const habits = isKnown || !churches.length ? data : NO_HABITS;

  const isCurrencyOpen = habits && !getValues('amount');
  useOffer(
    form,
    'currency',
    isCurrencyOpen ? (habits.currency ?? start.currency) : undefined,
  );

  const chosenDate = isChosen('date') ? date : null;
  const usual =
    habits && start.isNewBooking
      ? usualClock(habits.starts, Date.now(), chosenDate)
      : {};
  useOffer(form, 'date', usual.date);
  useOffer(form, 'time', usual.time);
  useOffer(form, 'offset', usual.offset);

  return useTown(form, churches, place.church);
}
