import {useState} from 'react';
import {Linking} from 'react-native';
import {t} from '../../logic/wording/index.js';
import Notice from '../cards/Notice.js';
import ActionButton from './ActionButton.js';

/** Opens the server's privacy policy in the browser. */
export default function PrivacyLink(props) {
  const url = `${props.serverUrl}/privacy`;
  const [hasFailed, setHasFailed] = useState(false);
  return (
    <>
      <ActionButton
        kind="plain"
        icon="open-in-new"
        label={t('device.privacyPolicy')}
        onPress={() => Linking.openURL(url).catch(() => setHasFailed(true))}
      />
      <Notice
        tone="error"
        message={hasFailed && t('device.noBrowser', {url})}
      />
    </>
  );
}
