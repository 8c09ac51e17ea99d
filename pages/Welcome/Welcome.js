import {StyleSheet, View} from 'react-native';
import ActionButton from '../../components/buttons/ActionButton.js';
import PrivacyLink from '../../components/buttons/PrivacyLink.js';
import Card from '../../components/cards/Card.js';
import Notice from '../../components/cards/Notice.js';
import {useBackButton} from '../../components/device/backButton.js';
import FormField from '../../components/inputs/FormField.js';
import {useReturnKeys} from '../../components/inputs/useReturnKeys.js';
import Page from '../../components/layout/Page.js';
import {LIMITS} from '../../logic/contract/limits.js';
import {t} from '../../logic/wording/index.js';
import {metrics} from '../../styles/metrics.js';
import Masthead from './Masthead.js';
import useWelcome from './useWelcome.js';

const OTHER_WAYS = {
  signin: ['signup', 'reset'],
  signup: ['signin'],
  reset: ['signin'],
};
const AS_TYPED = {autoCapitalize: 'none', autoCorrect: false};

export default function Welcome() {
  const welcome = useWelcome();
  const {way, fields, control, rules, submit} = welcome;
  const returnKey = useReturnKeys(fields);
  useBackButton(way !== 'signin' && (() => welcome.changeWay('signin')));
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
    <Page testID="welcome">
      <View style={styles.column}>
        <Masthead />
        <Notice message={welcome.notice} />
        <Card title={t(`welcome.headings.${way}`)} style={styles.form}>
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
          <Notice tone="error" message={welcome.error} />
          <ActionButton
            label={t(`welcome.submit.${way}`)}
            busy={welcome.isBusy}
            onPress={submit}
          />
        </Card>
        {OTHER_WAYS[way].map((other) => (
          <ActionButton
            key={other}
            kind={other === 'reset' ? 'plain' : 'secondary'}
            label={t(`welcome.open.${other}`)}
            onPress={() => welcome.changeWay(other)}
          />
        ))}
        {welcome.canChangeServer && !fields.includes('server') && (
          <ActionButton
            kind="plain"
            label={t('welcome.changeServer')}
            onPress={welcome.showServer}
          />
        )}
        {welcome.serverUrl && <PrivacyLink serverUrl={welcome.serverUrl} />}
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  column: {
    alignSelf: 'center',
    flexGrow: 1,
    gap: metrics.space,
    justifyContent: 'center',
    maxWidth: 460,
    padding: 6,
    width: '100%',
  },
  form: {gap: 14},
});
