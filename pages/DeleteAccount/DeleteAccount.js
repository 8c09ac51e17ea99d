import ActionButton from '../../components/buttons/ActionButton.js';
import Card from '../../components/cards/Card.js';
import Notice from '../../components/cards/Notice.js';
import FormField from '../../components/inputs/FormField.js';
import Page from '../../components/layout/Page.js';
import BodyText from '../../components/text/BodyText.js';
import {t} from '../../logic/wording/index.js';
import {useDeleteAccount} from './useDeleteAccount.js';

export default function DeleteAccount() {
  const {email, word, control, rules, submit, isBusy, error, openExport} =
    useDeleteAccount();
  return (
    <Page title={t('settings.deletion.title')} testID="deleteAccount">
      <Card>
        <BodyText>{t('settings.deletion.warning', {email})}</BodyText>
        <ActionButton
          kind="secondary"
          label={t('settings.deletion.exportFirst')}
          onPress={openExport}
        />
      </Card>
      <FormField
        control={control}
        name="confirmation"
        rules={rules}
        label={t('settings.deletion.prompt', {word})}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <Notice tone="error" message={error} />
      <ActionButton
        kind="danger"
        label={t('settings.deletion.confirm')}
        busy={isBusy}
        onPress={submit}
      />
    </Page>
  );
}
