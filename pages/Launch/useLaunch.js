import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {useSelector} from 'react-redux';
import {useAccounts} from '../../data/store/LibraryContext.js';

export function useLaunch() {
  const {resume, downloadAfresh, signOut} = useAccounts();
  const {phase, failure, account} = useSelector(({session}) => session);
  /** 'download', 'signOut' or null. */
  const [question, setQuestion] = useState(null);
  const step = useMutation({mutationFn: (action) => action()});
  const run = (action) => () => {
    setQuestion(null);
    step.mutate(action);
  };
  return {
    failure: phase === 'failed' && !step.isPending ? failure.message : null,
    isSignedIn: Boolean(account),
    // A second copy would need still more room.
    canDownload: Boolean(account) && failure?.code !== 'storage_full',
    question,
    ask: setQuestion,
    retry: run(resume),
    download: run(downloadAfresh),
    signOut: run(signOut),
  };
}
