import {ScrollView, StyleSheet, View} from 'react-native';
import {metrics} from '../../styles/metrics.js';
import {palette} from '../../styles/palette.js';
import BodyText from '../text/BodyText.js';
import Heading from '../text/Heading.js';
import Icon from '../text/Icon.js';

/**
 * Says why there is nothing to show. Children are the buttons for what to do
 * next. `scrolls` is for where nothing around it does.
 */
export default function EmptyState(props) {
  const {icon, title, hint, scrolls, children, testID} = props;
  const content = (
    <View testID={testID} style={styles.empty}>
      {icon && (
        <View style={styles.disc}>
          <Icon name={icon} color={palette.pine} size={44} />
        </View>
      )}
      <Heading style={styles.centred}>{title}</Heading>
      {hint && (
        <BodyText tone="quiet" style={styles.centred}>
          {hint}
        </BodyText>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
  return scrolls ? (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.grow}
    >
      {content}
    </ScrollView>
  ) : (
    content
  );
}

const styles = StyleSheet.create({
  grow: {flexGrow: 1},
  empty: {
    alignItems: 'center',
    flexGrow: 1,
    gap: metrics.space,
    justifyContent: 'center',
    paddingHorizontal: metrics.space,
    paddingVertical: 2 * metrics.space,
  },
  disc: {backgroundColor: palette.mist, borderRadius: 44, padding: 22},
  centred: {maxWidth: '100%', textAlign: 'center'},
  actions: {
    gap: metrics.space,
    marginTop: metrics.space,
    maxWidth: '100%',
    minWidth: 220,
  },
});
