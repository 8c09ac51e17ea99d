import {StyleSheet, View} from 'react-native';
import {Checkbox, RadioButton, Switch} from 'react-native-paper';
import Touchable from '../buttons/Touchable.js';
import BodyText from '../text/BodyText.js';

// The Android marks on both systems, since iOS's show nothing while unticked.
const status = (checked) => (checked ? 'checked' : 'unchecked');
const MARKS = {
  checkbox: (checked) => <Checkbox.Android status={status(checked)} />,
  radio: (checked) => <RadioButton.Android status={status(checked)} />,
  switch: (checked) => <Switch value={checked} style={styles.switch} />,
};

/** A tick box whose whole row is the control. `role` is 'checkbox', 'radio' or 'switch'. */
export default function CheckRow(props) {
  const {
    label,
    detail,
    checked,
    onChange,
    role = 'checkbox',
    style,
    ...rest
  } = props;
  return (
    <Touchable
      role={role}
      label={label}
      aria-checked={Boolean(checked)}
      onPress={() => onChange(!checked)}
      {...rest}
      style={[styles.row, style]}
    >
      <View aria-hidden inert style={styles.mark}>
        {MARKS[role](Boolean(checked))}
      </View>
      <View style={styles.words}>
        <BodyText>{label}</BodyText>
        {Boolean(detail) && (
          <BodyText small tone="quiet">
            {detail}
          </BodyText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {alignItems: 'center', flexDirection: 'row'},
  mark: {pointerEvents: 'none'},
  switch: {marginLeft: 4, marginRight: 10},
  words: {flex: 1},
});
