import {formatCount, t} from '../../logic/wording/index.js';
import BodyText from '../text/BodyText.js';
import ConfirmPopup from './ConfirmPopup.js';

/** `unsent` counts each kind of work that signing out would lose. */
export default function SignOutPopup(props) {
  const {unsent = {}, ...popupProps} = props;
  const losses = Object.entries(unsent).filter(([, count]) => count > 0);
  const words = `settings.signOut.${losses.length ? 'losing' : 'safe'}`;
  return (
    <ConfirmPopup
      {...popupProps}
      title={t(`${words}.title`)}
      message={t(`${words}.message`)}
      confirmLabel={t(`${words}.confirm`)}
      cancelLabel={t('settings.signOut.stay')}
    >
      {losses.map(([kind, count]) => (
        <BodyText key={kind} bold>
          {t(`settings.signOut.${kind}`, {count, number: formatCount(count)})}
        </BodyText>
      ))}
    </ConfirmPopup>
  );
}
