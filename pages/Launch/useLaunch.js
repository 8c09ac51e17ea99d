import {useSelector} from 'react-redux';
import {useAccounts} from '../../data/store/LibraryContext.js';

export default function useLaunch() {
  const {resume} = useAccounts();
  const failure = useSelector(({session}) =>
    session.phase === 'failed' ? session.notice : null,
  );
  return {failure, retry: resume};
}
