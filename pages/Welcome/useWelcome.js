import {useSelector} from 'react-redux';
import {useAccounts} from '../../data/store/LibraryContext.js';
import {t} from '../../logic/wording/index.js';
import {useAccountForm} from './useAccountForm.js';

export function useWelcome() {
  const {enter, openLost} = useAccounts();
  const {notice, lastEmail, deviceId, libraries} = useSelector(
    ({session}) => session,
  );
  const form = useAccountForm({firstWay: 'signin', email: lastEmail, enter});
  const isFirstVisit = form.way === 'signin' && !deviceId;
  return {
    form,
    heading: t(`welcome.headings.${isFirstVisit ? 'firstVisit' : form.way}`),
    notice,
    lost: libraries.filter(({isLost, state}) => isLost && state === 'kept'),
    openLost,
  };
}
