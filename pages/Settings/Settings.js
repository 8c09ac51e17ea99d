import PrivacyLink from '../../components/buttons/PrivacyLink.js';
import Card from '../../components/cards/Card.js';
import LostAccountNotice from '../../components/cards/LostAccountNotice.js';
import MenuRow from '../../components/cards/MenuRow.js';
import Page from '../../components/layout/Page.js';
import SignOutPopup from '../../components/popups/SignOutPopup.js';
import BodyText from '../../components/text/BodyText.js';
import {t} from '../../logic/wording/index.js';
import SyncCard from './SyncCard.js';
import {useSettings} from './useSettings.js';

export default function Settings() {
  const settings = useSettings();
  const {account, open} = settings;
  return (
    <Page title={t('common.tabs.Settings')} testID="settings">
      <Card title={account.display_name} testID="settings.account">
        <BodyText>{account.email}</BodyText>
        <BodyText small tone="quiet">
          {t('settings.server', {address: settings.serverUrl})}
        </BodyText>
      </Card>
      {settings.isLost && <LostAccountNotice onOpen={open} />}
      <SyncCard
        status={settings.status}
        failedUploads={settings.failedUploads}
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
        icon="tag-multiple-outline"
        label={t('tidy.title')}
        detail={t('tidy.settingsHint')}
        onPress={() => open('Tidy')}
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
        icon="account-key-outline"
        label={t('account.title')}
        onPress={() => open('Account')}
      />
      <MenuRow
        icon="logout"
        label={t('settings.signOut.action')}
        onPress={settings.askToSignOut}
      />
      <MenuRow
        danger
        icon="account-remove-outline"
        label={t('settings.deletion.title')}
        onPress={() => open('DeleteAccount')}
      />
      <PrivacyLink serverUrl={settings.serverUrl} />
      <SignOutPopup {...settings.signingOut} />
    </Page>
  );
}
