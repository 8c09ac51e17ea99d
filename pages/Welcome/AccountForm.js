import {StyleSheet} from 'react-native';
import ActionButton from '../../components/buttons/ActionButton.js';
import PrivacyLink from '../../components/buttons/PrivacyLink.js';
import Card from '../../components/cards/Card.js';
import Notice from '../../components/cards/Notice.js';
import FormField from '../../components/inputs/FormField.js';
import {useReturnKeys} from '../../components/inputs/useReturnKeys.js';
import {LIMITS} from '../../logic/contract/limits.js';
import {t} from '../../logic/wording/index.js';

const OTHER_WAYS = {
  signin: ['signup', 'reset'],
  signup: ['signin'],
  reset: ['signin'],
};
const AS_TYPED = {autoCapitalize: 'none', autoCorrect: false};

/** `form` comes from useAccountForm. */
export default function AccountForm(props) {
  const {form, heading} = props;
  const {way, fields, control, rules, submit} = form;
  const returnKey = useReturnKeys(fields);
  const field = (name) => ({
    control,
    name,
    rules: rules[name],
    returnKeyType: 'go',
    onSubmitEditing: () => submit(),
    ...returnKey(name),
    testID: `welcome.${name}`,
  });
  const isNew = way === 'signup';

  return (
    <>
      <Notice message={form.notice} />
      <Card title={heading} style={styles.form}>
        {fields.includes('server') && (
          <FormField
            {...field('server')}
            {...AS_TYPED}
            label={t('welcome.server')}
            hint={t('welcome.serverHint')}
            inputMode="url"
          />
        )}
        {fields.includes('display_name') && (
          <FormField
            {...field('display_name')}
            label={t('common.fields.display_name')}
            autoCapitalize="words"
            autoComplete="name"
          />
        )}
        <FormField
          {...field('email')}
          {...AS_TYPED}
          label={t('welcome.email')}
          autoComplete="email"
          inputMode="email"
        />
        {fields.includes('password') && (
          <FormField
            {...field('password')}
            {...AS_TYPED}
            label={t('welcome.password')}
            hint={
              isNew && t('welcome.passwordHint', {least: LIMITS.passwordMin})
            }
            autoComplete={isNew ? 'new-password' : 'current-password'}
            secureTextEntry
          />
        )}
        <Notice tone="error" message={form.error} />
        <ActionButton
          label={t(`welcome.submit.${way}`)}
          busy={form.isBusy}
          onPress={submit}
        />
      </Card>
      {OTHER_WAYS[way].map((other) => (
        <ActionButton
          key={other}
          kind={other === 'reset' ? 'plain' : 'secondary'}
          label={t(`welcome.open.${other}`)}
          onPress={() => form.changeWay(other)}
        />
      ))}
      {form.canChangeServer && !fields.includes('server') && (
        <ActionButton
          kind="plain"
          label={t('welcome.changeServer')}
          onPress={form.showServer}
        />
      )}
      {form.serverUrl && <PrivacyLink serverUrl={form.serverUrl} />}
    </>
  );
}

const styles = StyleSheet.create({form: {gap: 14}});
