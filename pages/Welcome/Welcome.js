import {StyleSheet, View} from 'react-native';
import ActionButton from '../../components/buttons/ActionButton.js';
import Notice from '../../components/cards/Notice.js';
import {useBackButton} from '../../components/device/backButton.js';
import Page from '../../components/layout/Page.js';
import {t} from '../../logic/wording/index.js';
import {metrics} from '../../styles/metrics.js';
import AccountForm from './AccountForm.js';
import Masthead from './Masthead.js';
import {useWelcome} from './useWelcome.js';

export default function Welcome() {
  const {form, heading, notice, lost, openLost} = useWelcome();
  useBackButton(form.way !== 'signin' && (() => form.changeWay('signin')));
  return (
    <Page testID="welcome">
      <View style={styles.column}>
        <Masthead />
        <Notice message={!form.notice && !lost.length && notice} />
        {lost.map((library) => (
          <Notice
            key={library.id}
            tone="warning"
            message={t('account.lost.left', {email: library.account.email})}
          >
            <ActionButton
              small
              label={t('account.lost.open')}
              onPress={() => openLost(library)}
            />
          </Notice>
        ))}
        <AccountForm form={form} heading={heading} />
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
});
