import {Platform, StyleSheet, View} from 'react-native';
import {t} from '../../logic/wording/index.js';
import {metrics} from '../../styles/metrics.js';
import {palette} from '../../styles/palette.js';
import BodyText from '../text/BodyText.js';
import Icon from '../text/Icon.js';
import IconAction from './IconAction.js';
import Touchable from './Touchable.js';

// Phones know only the second, which a browser does not allow on a button.
const CHOSEN = Platform.OS === 'web' ? 'aria-pressed' : 'aria-selected';

/**
 * A chip. With `onPress` or `onRemove` it is thumb-sized; without, a compact label.
 * Paper's Chip would cut a long passage to one line, and its cross is too small for a thumb.
 */
export default function Tag(props) {
  const {
    label,
    name = label,
    pressName = name,
    icon,
    selected,
    oneLine,
    onPress,
    onRemove,
    testID,
  } = props;
  // Lists show many of these, so the plainest kind is a single piece of text.
  if (!icon && !selected && !onPress && !onRemove) {
    return (
      <BodyText
        small
        tone="accent"
        testID={testID}
        numberOfLines={oneLine ? 1 : undefined}
        style={[styles.plain, oneLine && styles.label]}
      >
        {label}
      </BodyText>
    );
  }
  const color = selected ? palette.mist : palette.deepPine;
  const content = (
    <>
      {icon && <Icon name={icon} color={color} size={18} />}
      <BodyText
        small
        tone="accent"
        style={selected ? styles.selectedLabel : styles.label}
      >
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
          {...{[CHOSEN]: selected}}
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

const shape = {
  backgroundColor: palette.seafoam,
  borderRadius: metrics.radius,
  maxWidth: '100%',
};
const padding = {paddingHorizontal: metrics.space, paddingVertical: 2};

const styles = StyleSheet.create({
  plain: {...shape, ...padding, overflow: 'hidden'},
  tag: {...shape, alignItems: 'center', flexDirection: 'row'},
  tappable: {
    backgroundColor: palette.mist,
    borderColor: palette.sage,
    borderWidth: 1,
  },
  selected: {backgroundColor: palette.pine, borderColor: palette.pine},
  content: {
    ...padding,
    alignItems: 'center',
    flexDirection: 'row',
    flexShrink: 1,
    gap: 4,
    justifyContent: 'center',
  },
  roomy: {borderRadius: metrics.radius, paddingVertical: 6},
  label: {flexShrink: 1},
  selectedLabel: {color: palette.mist, flexShrink: 1},
  remove: {marginLeft: -metrics.space},
});
