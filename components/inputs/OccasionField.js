import {memo, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {occasionChoices} from '../../logic/engagements/occasions.js';
import {t} from '../../logic/wording/index.js';
import {metrics} from '../../styles/metrics.js';
import PickerField from './PickerField.js';
import TextField from './TextField.js';

// Saved occasions are trimmed, so none can equal this.
const ANOTHER = ' another ';

/** An occasion from the list or in the user's own words. None is ''. */
function OccasionField(props) {
  const {value, onChange, ownOccasions, error, testID} = props;
  const [isNaming, setIsNaming] = useState(false);
  const picked = isNaming ? null : value;
  const options = useMemo(
    () => [
      {label: t('engagements.occasion.other'), value: ANOTHER},
      ...occasionChoices(ownOccasions ?? [], picked).map((name) => ({
        label: name,
        value: name,
      })),
    ],
    [ownOccasions, picked],
  );

  function pick(choice) {
    setIsNaming(choice === ANOTHER);
    if (choice !== ANOTHER) {
      onChange(choice ?? '');
    }
  }

  return (
    <View style={styles.field}>
      <PickerField
        label={t('common.fields.occasion')}
        placeholder={t('engagements.occasion.none')}
        options={options}
        value={isNaming ? ANOTHER : value}
        onChange={pick}
        error={isNaming ? undefined : error}
        testID={testID}
      />
      {isNaming && (
        <TextField
          label={t('engagements.occasion.name')}
          value={value ?? ''}
          onChangeText={onChange}
          error={error}
          selectTextOnFocus
          testID={testID && `${testID}.name`}
        />
      )}
    </View>
  );
}

export default memo(OccasionField);

const styles = StyleSheet.create({field: {gap: metrics.space}});
