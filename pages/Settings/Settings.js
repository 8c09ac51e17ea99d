import PrivacyLink from '../../components/buttons/PrivacyLink.js';
import Card from '../../components/cards/Card.js';
import MenuRow from '../../components/cards/MenuRow.js';
import Notice from '../../components/cards/Notice.js';
import Page from '../../components/layout/Page.js';
import ConfirmPopup from '../../components/popups/ConfirmPopup.js';
import BodyText from '../../components/text/BodyText.js';
import {formatCount, t} from '../../logic/wording/index.js';
import SyncCard from './SyncCard.js';
import useSettings from './useSettings.js';

export default function Settings() {
  const settings = useSettings();
  const {account, open, unsentWork} = settings;
  return (
    <Page title={t('common.tabs.Settings')} testID="settings">
      <Card title={account.display_name} testID="settings.account">
        <BodyText>{account.email}</BodyText>
        <BodyText small tone="quiet">
          {t('settings.server', {address: settings.serverUrl})}
        </BodyText>
      </Card>
      <SyncCard
        status={settings.status}
        isBusy={settings.isSyncingNow}
        onSync={settings.syncNow}
        onShowRefused={() => open('RefusedChanges')}
      />
      <MenuRow
        icon="card-account-details-outline"
        label={t('profile.title')}
        onPress={() => open('PublicProfile')}
      />
      <MenuRow
        icon="export-variant"
        label={t('settings.export')}
        onPress={() => open('Export')}
      />
      <MenuRow
        icon="delete-restore"
        label={t('versions.deleted.title')}
        onPress={() => open('RecentlyDeleted')}
      />
      <MenuRow
        icon="logout"
        label={t('settings.signOut.action')}
        onPress={settings.askToSignOut}
      />
      <Notice tone="error" message={settings.signOutError} />
      <MenuRow
        danger
        icon="account-remove-outline"
        label={t('settings.deletion.title')}
        onPress={() => open('DeleteAccount')}
      />
      <PrivacyLink serverUrl={settings.serverUrl} />
      <ConfirmPopup
        visible={unsentWork.length > 0}
        title={t('settings.signOut.title')}
        message={t('settings.signOut.warning')}
        confirmLabel={t('settings.signOut.anyway')}
        cancelLabel={t('settings.signOut.stay')}
        onConfirm={settings.signOut}
        onClose={settings.stay}
      >
        {unsentWork.map(([kind, count]) => (
          <BodyText key={kind} bold>
            {t(`settings.signOut.${kind}`, {count, number: formatCount(count)})}
          </BodyText>
        ))}
      </ConfirmPopup>
    </Page>
  );
}
