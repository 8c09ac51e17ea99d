import {useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {useForm} from 'react-hook-form';
import {useAccounts, useLibrary} from '../../data/store/LibraryContext.js';
import {t} from '../../logic/wording/index.js';

export function useDeleteAccount() {
  const navigation = useNavigation();
  const {deleteAccount} = useAccounts();
  const {account} = useLibrary();
  const {control, handleSubmit} = useForm({defaultValues: {confirmation: ''}});
  const deleting = useMutation({mutationFn: deleteAccount});
  const word = t('settings.deletion.word');
  return {
    email: account.email,
    word,
    control,
    rules: {
      validate: (typed) =>
        typed.trim().toUpperCase() === word ||
        t('settings.deletion.mistyped', {word}),
    },
    submit: handleSubmit(() => deleting.mutate()),
    isBusy: deleting.isPending,
    error: deleting.error?.message,
    openExport: () => navigation.push('Export'),
  };
}
