import {StyleSheet} from 'react-native';
import ActionButton from '../../components/buttons/ActionButton.js';
import DateTimeField from '../../components/device/DateTimeField.js';
import QueryState from '../../components/layout/QueryState.js';
import WrapRow from '../../components/layout/WrapRow.js';
import Popup from '../../components/popups/Popup.js';
import {t} from '../../logic/wording/index.js';
import FilterField from './FilterField.js';
import {LIST_FILTERS} from './filterOptions.js';

/** Each choice applies at once, so closing the sheet loses nothing. */
export default function FilterSheet(props) {
  const {filters, testID} = props;
  const {values, change} = filters;
  const isBackwards = values.from > values.to;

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
            {LIST_FILTERS.map((filter) => (
              <FilterField
                key={filter.name}
                filter={filter}
                choices={choices}
                value={values[filter.name]}
                onChange={change}
                testID={`${testID}.${filter.name}`}
              />
            ))}
            {dateField('from')}
            {dateField('to', isBackwards && t('library.filters.backwards'))}
          </>
        )}
      </QueryState>
    </Popup>
  );
}

const styles = StyleSheet.create({button: {flexGrow: 1}});
