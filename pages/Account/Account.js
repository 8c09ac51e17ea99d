import ActionButton from '../../components/buttons/ActionButton.js';
import Card from '../../components/cards/Card.js';
import Notice from '../../components/cards/Notice.js';
import FormField from '../../components/inputs/FormField.js';
import {useReturnKeys} from '../../components/inputs/useReturnKeys.js';
import Page from '../../components/layout/Page.js';
import DiscardPopup from '../../components/popups/DiscardPopup.js';
import BodyText from '../../components/text/BodyText.js';
import {LIMITS} from '../../logic/contract/limits.js';
import {t} from '../../logic/wording/index.js';
import {useAccount} from './useAccount.js';

const SECRET = {
  autoCapitalize: 'none',
  autoCorrect: false,
  secureTextEntry: true,
};

export default function Account() {
  const {name, password, rules, leaving} = useAccount();
  const returnKey = useReturnKeys(['current_password', 'password']);
  return (
    <Page title={t('account.title')} testID="account">
      <Card>
        <FormField
          control={name.control}
          name="display_name"
          rules={rules.display_name}
          label={t('common.fields.display_name')}
          hint={t('account.nameHint')}
          autoCapitalize="words"
          autoComplete="name"
          onSubmitEditing={() => name.submit()}
        />
        <Notice tone="error" message={name.error} />
        <ActionButton
          label={t('account.changeName')}
          busy={name.isBusy}
          onPress={name.submit}
        />
      </Card>
      <Card>
        <FormField
          {...SECRET}
          {...returnKey('current_password')}
          control={password.control}
          name="current_password"
          rules={rules.password}
          label={t('account.currentPassword')}
          autoComplete="current-password"
        />
        <FormField
          {...SECRET}
          {...returnKey('password')}
          control={password.control}
          name="password"
          rules={rules.newPassword}
          label={t('account.newPassword')}
          hint={t('welcome.passwordHint', {least: LIMITS.passwordMin})}
          autoComplete="new-password"
          onSubmitEditing={() => password.submit()}
        />
        <BodyText small tone="quiet">
          {t('account.passwordAbout')}
        </BodyText>
        <Notice tone="error" message={password.error} />
        <ActionButton
          label={t('account.changePassword')}
          busy={password.isBusy}
          onPress={password.submit}
        />
      </Card>
      <DiscardPopup {...leaving} />
    </Page>
  );
}
