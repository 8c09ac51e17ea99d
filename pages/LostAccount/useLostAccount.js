import {useAccounts, useLibrary} from '../../data/store/LibraryContext.js';
import {useAccountForm} from '../Welcome/useAccountForm.js';

export function useLostAccount() {
  const {enterWithLibrary} = useAccounts();
  const {email, display_name} = useLibrary().account;
  return useAccountForm({
    firstWay: 'signup',
    email,
    display_name,
    enter: enterWithLibrary,
  });
}
