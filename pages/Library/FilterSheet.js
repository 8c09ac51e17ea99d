import {StyleSheet} from 'react-native';
import ActionButton from '../../components/buttons/ActionButton.js';
import DateTimeField from '../../components/device/DateTimeField.js';
import PickerField from '../../components/inputs/PickerField.js';
import QueryState from '../../components/layout/QueryState.js';
import WrapRow from '../../components/layout/WrapRow.js';
import Popup from '../../components/popups/Popup.js';
import {choicesByKey, LIST_FILTERS} from '../../logic/search/filterOptions.js';
import {t} from '../../logic/wording/index.js';

/** Each choice applies at once, so closing the sheet loses nothing. */
export default function FilterSheet(props) {
  const {filters, testID} = props;
  const {values, change} = filters;
  const isBackwards = values.from > values.to;

  function listField(filter, choices) {
    const {name, keyOf, labelOf} = filter;
    const offered = choicesByKey(filter, choices, values[name]);
    return (
      <PickerField
        key={name}
        testID={`${testID}.${name}`}
        label={t(`library.filters.${name}`)}
        placeholder={t('library.filters.any')}
        value={values[name] && keyOf(values[name])}
        options={[...offered].map(([value, choice]) => ({
          value,
          label: labelOf(choice),
        }))}
        onChange={(key) => change({[name]: offered.get(key)})}
      />
    );
  }

  const dateField = (name, error) => (
    <DateTimeField
      clearable
      mode="date"
      testID={`${testID}.${name}`}
      label={t(`library.filters.${name}`)}
      value={values[name] ?? ''}
      error={error}
      onChange={(date) => change({[name]: date})}
    />
  );

  return (
    <Popup
      title={t('library.filters.title')}
      onClose={filters.close}
      testID={testID}
      footer={
        <WrapRow>
          <ActionButton
            kind="secondary"
            label={t('library.filters.clear')}
            onPress={filters.clear}
            style={styles.button}
          />
          <ActionButton
            label={t('library.filters.show')}
            onPress={filters.close}
            style={styles.button}
          />
        </WrapRow>
      }
    >
      <QueryState query={filters.choices}>
        {(choices) => (
          <>
            {LIST_FILTERS.map((filter) => listField(filter, choices))}
            {dateField('from')}
            {dateField('to', isBackwards && t('library.filters.backwards'))}
          </>
        )}
      </QueryState>
    </Popup>
  );
}

const styles = StyleSheet.create({button: {flexGrow: 1}});
