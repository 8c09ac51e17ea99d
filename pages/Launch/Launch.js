import ActionButton from '../../components/buttons/ActionButton.js';
import EmptyState from '../../components/layout/EmptyState.js';
import Page from '../../components/layout/Page.js';
import Spinner from '../../components/layout/Spinner.js';
import {t} from '../../logic/wording/index.js';
import useLaunch from './useLaunch.js';

export default function Launch() {
  const {failure, retry} = useLaunch();
  return (
    <Page testID="launch">
      {failure ? (
        <EmptyState
          icon="database-alert-outline"
          title={t('welcome.couldNotOpen')}
          hint={failure}
        >
          <ActionButton label={t('common.tryAgain')} onPress={retry} />
        </EmptyState>
      ) : (
        <Spinner />
      )}
    </Page>
  );
}
