import {useMemo, useState} from 'react';
import PickerField from '../../components/inputs/PickerField.js';
import TypeAheadField from '../../components/inputs/TypeAheadField.js';
import {facetKey} from '../../logic/search/foldText.js';
import {formatCount, t} from '../../logic/wording/index.js';
import {choicesByKey} from './filterOptions.js';

const MOST_IN_A_DROPDOWN = 15;
const NO_NAMES = [];

function TypedChoice({options, value, onChange, ...fieldProps}) {
  const chosen = options.find((option) => option.value === value);
  const [typed, setTyped] = useState('');
  const labels = useMemo(() => options.map(({label}) => label), [options]);
  const keys = useMemo(() => labels.map(facetKey), [labels]);
  const typedKey = facetKey(typed);
  const isChoosing = !chosen && typedKey !== '';
  const hasOffers = keys.some((key) => key.includes(typedKey));

  function type(text) {
    const option = options[keys.indexOf(facetKey(text))];
    setTyped(text);
    onChange(option?.value ?? null);
  }

  // "Clear filters" takes the choice away, and its name must not stay behind.
  const isCleared = !chosen && keys.includes(typedKey);
  return (
    <TypeAheadField
      {...fieldProps}
      placeholder={t('library.filters.typeAhead', {
        total: formatCount(options.length),
      })}
      hint={
        isChoosing &&
        !isCleared &&
        t(`library.filters.${hasOffers ? 'chooseOne' : 'unknown'}`)
      }
      value={isCleared ? '' : typed || chosen?.label}
      known={typedKey && !isCleared ? labels : NO_NAMES}
      most={6}
      onChange={type}
    />
  );
}

/** One of LIST_FILTERS: a dropdown, or a type-ahead field if the library has many values for it. */
export default function FilterField(props) {
  const {filter, choices, value, onChange, testID} = props;
  const {name, keyOf, labelOf, isFixed} = filter;
  const offered = useMemo(
    () => choicesByKey(filter, choices, value),
    [filter, choices, value],
  );
  const options = useMemo(
    () =>
      [...offered].map(([key, choice]) => ({
        value: key,
        label: labelOf(choice),
      })),
    [offered, labelOf],
  );
  const Field =
    isFixed || options.length <= MOST_IN_A_DROPDOWN ? PickerField : TypedChoice;
  return (
    <Field
      testID={testID}
      label={t(`library.filters.${name}`)}
      placeholder={t('library.filters.any')}
      value={value && keyOf(value)}
      options={options}
      onChange={(key) => onChange({[name]: offered.get(key)})}
    />
  );
}
