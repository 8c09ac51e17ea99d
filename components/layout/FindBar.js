import {StyleSheet, View} from 'react-native';
import {t} from '../../logic/wording/index.js';
import IconAction from '../buttons/IconAction.js';
import BodyText from '../text/BodyText.js';

/**
 * Steps through `total` matches, round and round, in a page's footer. `position`
 * counts from 0, and is -1 before any is chosen.
 */
export default function FindBar(props) {
  const {position, total, onMove, onClose, testID} = props;
  const step = (icon, label, to) => (
    <IconAction
      repeats
      icon={icon}
      label={t(label)}
      disabled={total === 0}
      onPress={() => onMove(to % total)}
    />
  );
  return (
    <View style={styles.bar} testID={testID}>
      <BodyText bold aria-live="polite" style={styles.count}>
        {position < 0
          ? t('library.find.matches', {count: total})
          : t('library.find.place', {number: position + 1, total})}
      </BodyText>
      {step(
        'chevron-up',
        'library.find.previous',
        Math.max(position, 0) + total - 1,
      )}
      {step('chevron-down', 'library.find.next', position + 1)}
      <IconAction
        icon="close"
        label={t('library.find.close')}
        onPress={onClose}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {alignItems: 'center', flexDirection: 'row', marginVertical: -6},
  count: {flex: 1},
});
