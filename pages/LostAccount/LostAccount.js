import Page from '../../components/layout/Page.js';
import BodyText from '../../components/text/BodyText.js';
import {t} from '../../logic/wording/index.js';
import AccountForm from '../Welcome/AccountForm.js';
import {useLostAccount} from './useLostAccount.js';

export default function LostAccount() {
  const form = useLostAccount();
  return (
    <Page title={t('account.lost.title')} testID="lostAccount">
      <BodyText>{t(`account.lost.about.${form.way}`)}</BodyText>
      <AccountForm form={form} />
    </Page>
  );
}
