import ActionButton from '../../components/buttons/ActionButton.js';
import EmptyState from '../../components/layout/EmptyState.js';
import Page from '../../components/layout/Page.js';
import Spinner from '../../components/layout/Spinner.js';
import ConfirmPopup from '../../components/popups/ConfirmPopup.js';
import SignOutPopup from '../../components/popups/SignOutPopup.js';
import {t} from '../../logic/wording/index.js';
import {useLaunch} from './useLaunch.js';

export default function Launch() {
  const launch = useLaunch();
  const {failure, question, ask} = launch;
  return (
    <Page testID="launch">
      {failure ? (
        <EmptyState
          icon="database-alert-outline"
          title={t('welcome.couldNotOpen')}
          hint={failure}
        >
          <ActionButton label={t('common.tryAgain')} onPress={launch.retry} />
          {launch.canDownload && (
            <ActionButton
              kind="secondary"
              label={t('account.damaged.download')}
              onPress={() => ask('download')}
            />
          )}
          {launch.isSignedIn && (
            <ActionButton
              kind="plain"
              label={t('settings.signOut.action')}
              onPress={() => ask('signOut')}
            />
          )}
        </EmptyState>
      ) : (
        <Spinner />
      )}
      <ConfirmPopup
        visible={question === 'download'}
        title={t('account.damaged.title')}
        message={t('account.damaged.about')}
        confirmLabel={t('account.damaged.confirm')}
        onConfirm={launch.download}
        onClose={() => ask(null)}
      />
      <SignOutPopup
        visible={question === 'signOut'}
        unsent={{unreadable: 1}}
        onConfirm={launch.signOut}
        onClose={() => ask(null)}
      />
    </Page>
  );
}
