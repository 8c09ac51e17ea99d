import {StyleSheet, View, unstable_createElement} from 'react-native';
import {t} from '../../logic/wording/index.js';
import IconAction from '../buttons/IconAction.js';
import FieldFrame, {inputBox, invalidBox} from '../inputs/FieldFrame.js';

export default function DateTimeField(props) {
  const {label, mode, value, onChange, clearable, testID, ...frameProps} =
    props;
  return (
    <FieldFrame label={label} {...frameProps}>
      <View style={styles.row}>
        {unstable_createElement('input', {
          type: mode,
          value: value ?? '',
          // Without this, the year takes six digits.
          max: mode === 'date' ? '9999-12-31' : undefined,
          'aria-label': label,
          'aria-invalid': Boolean(frameProps.error),
          onChange: (event) => onChange(event.target.value),
          style: [styles.input, frameProps.error && invalidBox],
          testID,
        })}
        {clearable && Boolean(value) && (
          <IconAction
            icon="close"
            size={22}
            label={t('device.clear', {label})}
            onPress={() => onChange('')}
          />
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  input: {
    ...inputBox,
    borderStyle: 'solid',
    boxSizing: 'border-box',
    flex: 1,
    fontFamily: 'System',
    minWidth: 0,
  },
});
