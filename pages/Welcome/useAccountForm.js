import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {useSelector} from 'react-redux';
import {
  ALLOWS_PLAIN_HTTP,
  BUILT_IN_SERVER_URL,
  CAN_CHANGE_SERVER,
} from '../../data/device/serverAddress.js';
import {useAccounts} from '../../data/store/LibraryContext.js';
import {
  ACCOUNT_RULES,
  readServerAddress,
  serverProblem,
} from '../../logic/accountRules.js';
import {t} from '../../logic/wording/index.js';

/** Signing in, signing up and asking for a reset. `enter` is called to do the first two. */
export function useAccountForm({firstWay, enter, ...known}) {
  const {requestReset} = useAccounts();
  const lastServer = useSelector(({session}) => session.serverUrl);
  const knownServer = (CAN_CHANGE_SERVER && lastServer) || BUILT_IN_SERVER_URL;
  /** 'signin', 'signup' or 'reset'. */
  const [way, setWay] = useState(firstWay);
  const [isServerShown, setIsServerShown] = useState(!knownServer);
  const {control, handleSubmit, clearErrors, setFocus} = useForm({
    // It would go by the order in which the fields first appeared.
    shouldFocusError: false,
    defaultValues: {
      email: known.email,
      password: '',
      display_name: known.display_name ?? '',
      server: knownServer,
    },
  });

  const request = useMutation({
    mutationFn({server, email, password, display_name}) {
      const serverUrl = readServerAddress(server);
      if (way === 'reset') {
        return requestReset({serverUrl, email});
      }
      return enter({
        way,
        serverUrl,
        fields: {email, password, ...(way === 'signup' && {display_name})},
      });
    },
  });
  const typedServer = useWatch({control, name: 'server'});
  const checkServer = (text) => serverProblem(text, ALLOWS_PLAIN_HTTP);

  const fields = [
    CAN_CHANGE_SERVER &&
      (isServerShown || checkServer(knownServer)) &&
      'server',
    way === 'signup' && 'display_name',
    'email',
    way !== 'reset' && 'password',
  ].filter(Boolean);

  return {
    way,
    fields,
    changeWay(nextWay) {
      request.reset();
      clearErrors();
      setWay(nextWay);
    },
    control,
    rules: {
      ...ACCOUNT_RULES,
      ...(way === 'signup' && {password: ACCOUNT_RULES.newPassword}),
      server: {validate: (text) => checkServer(text) ?? true},
    },
    submit: handleSubmit(
      (values) => request.isPending || request.mutate(values),
      (errors) => setFocus(fields.find((name) => errors[name])),
    ),
    isBusy: request.isPending,
    error: request.error?.message,
    notice: way === 'reset' && request.isSuccess && t('welcome.resetSent'),
    serverUrl: !checkServer(typedServer) && readServerAddress(typedServer),
    canChangeServer: CAN_CHANGE_SERVER,
    showServer: () => setIsServerShown(true),
  };
}
