import {StyleSheet, View} from 'react-native';
import {WebView} from 'react-native-webview';
import {t} from '../../logic/wording/index.js';
import {metrics} from '../../styles/metrics.js';
import {palette} from '../../styles/palette.js';
import Notice from '../cards/Notice.js';

const renderError = () => (
  <View style={styles.failure}>
    <Notice tone="error" message={t('device.pageFailed')} />
  </View>
);

/** A page as a visitor would see it: no scripts, and nothing cached. */
export default function WebPage(props) {
  const {url, title, testID} = props;
  return (
    <WebView
      source={{uri: url}}
      aria-label={title}
      javaScriptEnabled={false}
      incognito
      startInLoadingState
      renderError={renderError}
      style={styles.page}
      testID={testID}
    />
  );
}

const styles = StyleSheet.create({
  page: {backgroundColor: palette.seafoam},
  failure: {
    backgroundColor: palette.seafoam,
    inset: 0,
    padding: metrics.space,
    position: 'absolute',
  },
});
