import {StyleSheet, View} from 'react-native';
import {metrics} from '../../styles/metrics.js';
import IconAction from '../buttons/IconAction.js';
import Touchable from '../buttons/Touchable.js';
import BodyText from '../text/BodyText.js';
import Icon from '../text/Icon.js';
import {fieldBox, invalidBox, placeholderText} from './FieldFrame.js';

/**
 * A field's box whose value is chosen elsewhere: `text`, greyed unless `isSet`.
 * With a `clearLabel` it can be emptied. Other props go to its button.
 */
export default function ChoiceBox(props) {
  const {text, isSet, icon, isInvalid, clearLabel, onClear, ...rest} = props;
  return (
    <View style={[styles.box, isInvalid && invalidBox]}>
      <Touchable {...rest} style={styles.value}>
        <BodyText style={[styles.text, !isSet && placeholderText]}>
          {text}
        </BodyText>
        {icon && <Icon name={icon} size={22} />}
      </Touchable>
      {isSet && clearLabel && (
        <IconAction
          icon="close"
          size={22}
          label={clearLabel}
          onPress={onClear}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {...fieldBox, alignItems: 'center', flexDirection: 'row'},
  value: {
    alignItems: 'center',
    borderRadius: metrics.radius,
    flex: 1,
    flexDirection: 'row',
    padding: metrics.space,
  },
  text: {flex: 1},
});
