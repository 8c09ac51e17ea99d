import {StyleSheet, View} from 'react-native';
import {metrics} from '../../styles/metrics.js';
import {palette} from '../../styles/palette.js';
import BodyText from '../text/BodyText.js';
import Icon from '../text/Icon.js';

const TONES = {
  info: {icon: 'information-outline', color: palette.pine},
  warning: {icon: 'alert-outline', color: palette.ink},
  error: {icon: 'alert-circle-outline', color: palette.brick},
};

/** A message, or nothing without one. `tone` is 'info', 'warning' or 'error'; children are its buttons. */
export default function Notice(props) {
  const {message, tone = 'info', children, testID} = props;
  if (!message) {
    return null;
  }
  const {icon, color} = TONES[tone];
  return (
    <View
      testID={testID}
      style={[styles.notice, tone === 'warning' && styles.warning]}
    >
      <Icon name={icon} color={color} size={22} />
      <View style={styles.content}>
        <BodyText
          small
          style={styles.message}
          role={tone === 'info' ? undefined : 'alert'}
          aria-live="polite"
          tone={tone === 'error' ? 'error' : 'plain'}
        >
          {message}
        </BodyText>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    backgroundColor: palette.mist,
    borderColor: palette.sage,
    borderRadius: metrics.radius,
    borderWidth: 1,
    flexDirection: 'row',
    gap: 8,
    padding: metrics.space,
  },
  warning: {backgroundColor: palette.highlight, borderColor: palette.highlight},
  message: {alignSelf: 'stretch'},
  content: {alignItems: 'flex-start', flex: 1, gap: 6},
});
