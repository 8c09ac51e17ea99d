import {useMutation} from '@tanstack/react-query';
import {useForm} from 'react-hook-form';
import {useAccounts, useLibrary} from '../../data/store/LibraryContext.js';
import {useSnackbar} from '../../data/store/useSnackbar.js';
import {ACCOUNT_RULES} from '../../logic/accountRules.js';
import {t} from '../../logic/wording/index.js';
import {useLeaveGuard} from '../common/useLeaveGuard.js';

const NO_PASSWORDS = {current_password: '', password: ''};

function useChangeForm({defaultValues, change, doneMessage, valuesAfter}) {
  const showSnackbar = useSnackbar();
  const form = useForm({defaultValues});
  const changing = useMutation({
    mutationFn: (values) => change(values),
    onSuccess(answer, values) {
      form.reset(valuesAfter ?? values);
      showSnackbar(doneMessage);
    },
    onError: ({code, message}) =>
      code === 'wrong_password' &&
      form.setError('current_password', {message}, {shouldFocus: true}),
  });
  const {error} = changing;
  return {
    control: form.control,
    isDirty: form.formState.isDirty,
    submit: form.handleSubmit(
      (values) => changing.isPending || changing.mutate(values),
    ),
    isBusy: changing.isPending,
    error: error?.code === 'wrong_password' ? null : error?.message,
  };
}

export function useAccount() {
  const {changeName, changePassword} = useAccounts();
  const {display_name} = useLibrary().account;
  const name = useChangeForm({
    defaultValues: {display_name},
    change: changeName,
    doneMessage: t('account.nameChanged'),
  });
  const password = useChangeForm({
    defaultValues: NO_PASSWORDS,
    change: changePassword,
    doneMessage: t('account.passwordChanged'),
    valuesAfter: NO_PASSWORDS,
  });
  return {
    name,
    password,
    rules: ACCOUNT_RULES,
    leaving: useLeaveGuard(name.isDirty),
  };
}
