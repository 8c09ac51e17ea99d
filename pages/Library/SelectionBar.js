import {useIsFocused} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import ActionButton from '../../components/buttons/ActionButton.js';
import IconAction from '../../components/buttons/IconAction.js';
import {useBackButton} from '../../components/device/backButton.js';
import WrapRow from '../../components/layout/WrapRow.js';
import {t} from '../../logic/wording/index.js';

/** The header's actions while sermons are being selected. */
export function SelectionActions(props) {
  const {selection} = props;
  useBackButton(useIsFocused() && !selection.step && selection.stop);
  return (
    <>
      <ActionButton
        small
        kind="secondary"
        label={t('tidy.select.all')}
        busy={selection.isFinding}
        onPress={selection.selectAll}
      />
      <IconAction
        icon="close"
        label={t('tidy.select.stop')}
        onPress={selection.stop}
      />
    </>
  );
}

export default function SelectionBar(props) {
  const {ids, isBusy, isFinding, open, apply} = props.selection;
  const button = (label, kind, onPress) => (
    <ActionButton
      {...{label, kind, onPress}}
      disabled={!ids.size || isBusy || isFinding}
      style={styles.button}
    />
  );
  return (
    <WrapRow>
      {button(t('tidy.select.change'), 'primary', () => open('menu'))}
      {button(t('tidy.select.archive'), 'secondary', () => apply('archive'))}
      {button(t('common.delete'), 'danger', () => open('delete'))}
    </WrapRow>
  );
}

const styles = StyleSheet.create({button: {flexGrow: 1}});
