import {StyleSheet, View} from 'react-native';
import {metrics} from '../../styles/metrics.js';
import {palette} from '../../styles/palette.js';
import Touchable from '../buttons/Touchable.js';
import BodyText from '../text/BodyText.js';
import Icon from '../text/Icon.js';

const ICONS = {
  checkbox: ['checkbox-blank-outline', 'checkbox-marked'],
  radio: ['radiobox-blank', 'radiobox-marked'],
  switch: ['toggle-switch-off-outline', 'toggle-switch'],
};

/** A tick box whose whole row can be tapped. `role` is 'checkbox', 'radio' or 'switch'. */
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
      <Icon
        name={ICONS[role][checked ? 1 : 0]}
        color={checked ? palette.pine : palette.slate}
        size={role === 'switch' ? metrics.touch : metrics.icon}
      />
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
  row: {alignItems: 'center', flexDirection: 'row', gap: metrics.space},
  words: {flex: 1},
});
