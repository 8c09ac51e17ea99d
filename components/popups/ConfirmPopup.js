import {t} from '../../logic/wording/index.js';
import ActionButton from '../buttons/ActionButton.js';
import Notice from '../cards/Notice.js';
import BodyText from '../text/BodyText.js';
import Popup from './Popup.js';

/** Asks before something that is hard to take back. `error` shows why it failed. */
export default function ConfirmPopup(props) {
  const {
    message,
    confirmLabel,
    cancelLabel = t('common.cancel'),
    kind = 'danger',
    busy,
    error,
    onConfirm,
    children,
    ...popupProps
  } = props;
  return (
    <Popup {...popupProps}>
      <BodyText>{message}</BodyText>
      {children}
      <Notice tone="error" message={error} />
      <ActionButton
        kind={kind}
        label={confirmLabel}
        busy={busy}
        onPress={onConfirm}
      />
      <ActionButton
        kind="plain"
        label={cancelLabel}
        onPress={popupProps.onClose}
      />
    </Popup>
  );
}
