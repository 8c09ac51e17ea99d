import {t} from '../../logic/wording/index.js';
import ActionButton from '../buttons/ActionButton.js';
import Notice from './Notice.js';

/** `onOpen` takes the name of a page. */
export default function LostAccountNotice(props) {
  const {onOpen} = props;
  return (
    <Notice tone="warning" message={t('account.lost.notice')}>
      <ActionButton
        small
        label={t('account.lost.createAgain')}
        onPress={() => onOpen('LostAccount')}
      />
      <ActionButton
        small
        kind="secondary"
        label={t('account.lost.export')}
        onPress={() => onOpen('Export')}
      />
    </Notice>
  );
}
