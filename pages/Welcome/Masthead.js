import {StyleSheet, View} from 'react-native';
import BodyText from '../../components/text/BodyText.js';
import Heading from '../../components/text/Heading.js';
import Icon from '../../components/text/Icon.js';
import TextLimit from '../../components/text/TextLimit.js';
import {t} from '../../logic/wording/index.js';
import {metrics, textLimits} from '../../styles/metrics.js';
import {palette} from '../../styles/palette.js';

export default function Masthead() {
  return (
    <View style={styles.masthead}>
      <View style={styles.mark}>
        <Icon name="book-open-page-variant" color={palette.mist} size={44} />
      </View>
      <TextLimit value={textLimits.tight}>
        <Heading large aria-level={1} style={styles.centred}>
          {t('common.appName')}
        </Heading>
        <BodyText tone="quiet" style={styles.centred}>
          {t('welcome.promise')}
        </BodyText>
      </TextLimit>
    </View>
  );
}

const styles = StyleSheet.create({
  masthead: {alignItems: 'center', gap: 6, padding: 2 * metrics.space},
  mark: {
    backgroundColor: palette.pine,
    borderRadius: 20,
    marginBottom: 6,
    padding: 18,
  },
  centred: {textAlign: 'center'},
});
