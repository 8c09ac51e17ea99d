import {t} from '../../logic/wording/index.js';
import ActionButton from '../buttons/ActionButton.js';
import EmptyState from './EmptyState.js';
import Spinner from './Spinner.js';

/** Shows a query's loading or failure, and else `children(data)`. */
export default function QueryState(props) {
  const {query, children} = props;
  if (query.error) {
    return (
      <EmptyState
        scrolls
        icon="alert-circle-outline"
        title={t('common.pageFailed')}
        hint={query.error.message}
      >
        <ActionButton label={t('common.tryAgain')} onPress={query.refetch} />
      </EmptyState>
    );
  }
  return query.data === undefined ? <Spinner /> : children(query.data);
}
