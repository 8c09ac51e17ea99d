import {StyleSheet, View} from 'react-native';
import {t} from '../../logic/wording/index.js';
import {metrics} from '../../styles/metrics.js';
import {palette} from '../../styles/palette.js';
import BodyText from '../text/BodyText.js';
import Icon from '../text/Icon.js';
import IconAction from './IconAction.js';
import Touchable from './Touchable.js';

/** A chip. With `onPress` or `onRemove` it is thumb-sized; without, a compact label. */
export default function Tag(props) {
  const {
    label,
    name = label,
    pressName = name,
    icon,
    selected,
    onPress,
    onRemove,
    testID,
  } = props;
  const color = selected ? palette.mist : palette.deepPine;
  const content = (
    <>
      {icon && <Icon name={icon} color={color} size={18} />}
      <BodyText small style={[styles.label, {color}]}>
        {label}
      </BodyText>
    </>
  );
  return (
    <View
      testID={testID}
      style={[
        styles.tag,
        (onPress || onRemove) && styles.tappable,
        selected && styles.selected,
      ]}
    >
      {onPress ? (
        <Touchable
          label={pressName}
          aria-pressed={selected}
          onPress={onPress}
          style={[styles.content, styles.roomy]}
        >
          {content}
        </Touchable>
      ) : (
        <View style={[styles.content, onRemove && styles.roomy]}>
          {content}
        </View>
      )}
      {onRemove && (
        <IconAction
          icon="close"
          size={18}
          color={color}
          label={t('common.remove', {name})}
          onPress={onRemove}
          style={styles.remove}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    alignItems: 'center',
    backgroundColor: palette.seafoam,
    borderRadius: metrics.radius,
    flexDirection: 'row',
    maxWidth: '100%',
  },
  tappable: {
    backgroundColor: palette.mist,
    borderColor: palette.sage,
    borderWidth: 1,
  },
  selected: {backgroundColor: palette.pine, borderColor: palette.pine},
  content: {
    alignItems: 'center',
    flexDirection: 'row',
    flexShrink: 1,
    gap: 4,
    justifyContent: 'center',
    paddingHorizontal: metrics.space,
    paddingVertical: 2,
  },
  roomy: {paddingVertical: 6},
  label: {flexShrink: 1},
  remove: {marginLeft: -metrics.space},
});
