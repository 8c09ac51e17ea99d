import {StyleSheet} from 'react-native';
import {t} from '../../logic/wording/index.js';
import ActionButton from './ActionButton.js';

/** Save, for the header of a full-screen form, where the keyboard cannot cover it. */
export default function SaveButton(props) {
  return (
    <ActionButton {...props} label={t('common.save')} style={styles.save} />
  );
}

const styles = StyleSheet.create({
  save: {marginRight: 4, paddingHorizontal: 12, paddingVertical: 6},
});
