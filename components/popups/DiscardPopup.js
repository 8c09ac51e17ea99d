import {t} from '../../logic/wording/index.js';
import ConfirmPopup from './ConfirmPopup.js';

export default function DiscardPopup(props) {
  return (
    <ConfirmPopup
      {...props}
      title={t('common.unsaved.title')}
      message={t('common.unsaved.message')}
      confirmLabel={t('common.unsaved.discard')}
      cancelLabel={t('common.unsaved.keep')}
    />
  );
}
