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
    busy,
    error,
    onConfirm,
    children,
    ...popupProps
  } = props;
  return (
    <Popup
      {...popupProps}
      footer={
        <>
          <ActionButton
            kind="danger"
            label={confirmLabel}
            busy={busy}
            onPress={onConfirm}
          />
          <ActionButton
            kind="plain"
            label={cancelLabel}
            onPress={popupProps.onClose}
          />
        </>
      }
    >
      <Notice tone="error" message={error} />
      <BodyText>{message}</BodyText>
      {children}
    </Popup>
  );
}
