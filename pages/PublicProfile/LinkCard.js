import {lazy, Suspense} from 'react';
import {StyleSheet, View} from 'react-native';
import ActionButton from '../../components/buttons/ActionButton.js';
import Card from '../../components/cards/Card.js';
import Notice from '../../components/cards/Notice.js';
import BodyText from '../../components/text/BodyText.js';
import {t} from '../../logic/wording/index.js';
import {palette} from '../../styles/palette.js';

const QrCode = lazy(() => import('react-native-qrcode-svg'));
const QR_SIZE = 180;

export default function LinkCard(props) {
  const {url, copying, onPreview} = props;
  return (
    <Card title={t('profile.link')}>
      <BodyText selectable tone="accent">
        {url}
      </BodyText>
      <View
        accessible
        role="img"
        aria-label={t('profile.qr')}
        style={styles.code}
      >
        <Suspense>
          <QrCode
            value={url}
            size={QR_SIZE}
            color={palette.ink}
            backgroundColor={palette.mist}
          />
        </Suspense>
      </View>
      <ActionButton
        kind="secondary"
        icon="content-copy"
        label={t('profile.copy')}
        onPress={() => copying.mutate(url)}
      />
      <Notice message={copying.isSuccess && t('profile.copied')} />
      <Notice tone="error" message={copying.error?.message} />
      <ActionButton
        kind="secondary"
        icon="eye-outline"
        label={t('profile.preview')}
        onPress={onPreview}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  code: {
    alignSelf: 'center',
    height: QR_SIZE,
    marginVertical: 20,
    width: QR_SIZE,
  },
});
