import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {t} from '../../logic/wording/index.js';
import {metrics} from '../../styles/metrics.js';
import {palette} from '../../styles/palette.js';
import IconAction from '../buttons/IconAction.js';
import {pageContent} from '../layout/Page.js';
import Heading from '../text/Heading.js';

/**
 * The one frame for every dialog and sheet: title bar, close button, scrolling
 * body and fixed `footer`. `scroll={false}` gives a full-height body for a list.
 */
export default function Popup(props) {
  const {
    visible = true,
    title,
    onClose,
    footer,
    scroll = true,
    children,
    testID,
  } = props;
  const {top, bottom} = useSafeAreaInsets();
  if (!visible) {
    return null;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.veil}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          accessible={false}
          onPress={() => onClose()}
          style={StyleSheet.absoluteFill}
        />
        <View
          testID={testID}
          style={[
            styles.popup,
            !scroll && styles.fill,
            {
              marginTop: top + metrics.space,
              marginBottom: bottom + metrics.space,
            },
          ]}
        >
          <View style={styles.titleBar}>
            <Heading maxFontSizeMultiplier={1.4} style={styles.title}>
              {title}
            </Heading>
            <IconAction
              icon="close"
              label={t('common.close')}
              onPress={onClose}
            />
          </View>
          {scroll ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.body}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={styles.fill}>{children}</View>
          )}
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  veil: {
    alignItems: 'center',
    backgroundColor: palette.veil,
    flex: 1,
    justifyContent: 'center',
  },
  popup: {
    backgroundColor: palette.mist,
    borderRadius: metrics.radius,
    flexShrink: 1,
    maxWidth: 560,
    overflow: 'hidden',
    width: '94%',
  },
  fill: {flex: 1},
  titleBar: {
    alignItems: 'center',
    backgroundColor: palette.sage,
    flexDirection: 'row',
    padding: 4,
  },
  title: {flex: 1, margin: metrics.space},
  body: {...pageContent, padding: 14},
  footer: {gap: metrics.space, padding: 14, paddingTop: 4},
});
