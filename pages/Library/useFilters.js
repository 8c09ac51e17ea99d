import {useState} from 'react';
import {listFilterChoices} from '../../data/database/search/filterChoices.js';
import {useLibraryQuery} from '../../data/store/libraryQueries.js';

/** The Library's filters and their sheet. A filter that is not set has no key. */
export function useFilters() {
  const [values, setValues] = useState({});
  const [isOpen, setOpen] = useState(false);
  const choices = useLibraryQuery({
    key: ['filterChoices'],
    read: listFilterChoices,
    enabled: isOpen,
  });
  return {
    values,
    isAnySet: Object.keys(values).length > 0,
    choices,
    isOpen,
    open: () => setOpen(true),
    close: () => setOpen(false),
    clear: () => setValues({}),
    change: (changes) =>
      setValues((current) =>
        Object.fromEntries(
          Object.entries({...current, ...changes}).filter(([, value]) => value),
        ),
      ),
  };
}
