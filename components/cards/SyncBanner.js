import {StyleSheet, View} from 'react-native';
import {metrics, textLimits} from '../../styles/metrics.js';
import {palette} from '../../styles/palette.js';
import BodyText from '../text/BodyText.js';
import Icon from '../text/Icon.js';

export const SYNC_ICONS = {
  synced: 'cloud-check-outline',
  syncing: 'cloud-sync-outline',
  unsynced: 'cloud-off-outline',
};

/** One quiet line of sync status. It is always there, so that the list never jumps under a thumb. */
export default function SyncBanner(props) {
  const {status, testID} = props;
  return (
    <View testID={testID} style={styles.banner}>
      <Icon name={SYNC_ICONS[status.state]} color={palette.slate} size={18} />
      <BodyText
        small
        tone="quiet"
        numberOfLines={1}
        maxFontSizeMultiplier={textLimits.pinned}
        style={styles.words}
      >
        {[status.title, status.detail].filter(Boolean).join(' · ')}
      </BodyText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 6,
    paddingHorizontal: metrics.space / 2,
  },
  words: {flex: 1},
});
