import {useEffect} from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {t} from '../../logic/wording/index.js';
import {metrics, textLimits} from '../../styles/metrics.js';
import {palette} from '../../styles/palette.js';
import IconAction from '../buttons/IconAction.js';
import FieldScroller from '../layout/FieldScroller.js';
import Footer from '../layout/Footer.js';
import {pageContent} from '../layout/Page.js';
import Heading from '../text/Heading.js';

// Events rise through a Modal, and the page below would scroll to a field that is not its own.
const keepFromPage = (event) => event.stopPropagation();

function OpenPopup(props) {
  const {
    title,
    onClose,
    footer,
    hasCards,
    scroll = true,
    children,
    testID,
  } = props;
  const {top, bottom} = useSafeAreaInsets();
  // KeyboardAvoidingView does not notice a keyboard that was open before it.
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={() => onClose()}
    >
      <KeyboardAvoidingView
        behavior="padding"
        onFocus={keepFromPage}
        style={styles.veil}
      >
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
            hasCards && styles.behindCards,
            !scroll && styles.fill,
            {
              marginTop: top + metrics.space,
              marginBottom: bottom + metrics.space,
            },
          ]}
        >
          <View style={styles.titleBar}>
            <Heading
              maxFontSizeMultiplier={textLimits.tight}
              style={styles.title}
            >
              {title}
            </Heading>
            <IconAction
              icon="close"
              label={t('common.close')}
              onPress={onClose}
            />
          </View>
          {scroll ? (
            <FieldScroller
              contentContainerStyle={hasCards ? pageContent : styles.body}
            >
              {children}
            </FieldScroller>
          ) : (
            <View style={styles.fill}>{children}</View>
          )}
          {footer && <Footer style={styles.footer}>{footer}</Footer>}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

/**
 * The one frame for every dialog and sheet: title bar, close button, scrolling
 * body and fixed `footer`. `scroll={false}` gives a full-height body for a list,
 * and `hasCards` the page's colour behind it. Android's Back calls `onClose`.
 */
export default function Popup(props) {
  const {visible = true, ...rest} = props;
  return visible ? <OpenPopup {...rest} /> : null;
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
    width: '92%',
  },
  behindCards: {backgroundColor: palette.seafoam},
  fill: {flex: 1},
  titleBar: {
    alignItems: 'center',
    backgroundColor: palette.sage,
    flexDirection: 'row',
    padding: 4,
  },
  title: {flex: 1, margin: metrics.space},
  footer: {
    backgroundColor: palette.mist,
    borderTopColor: palette.seafoam,
    borderTopWidth: 1,
    paddingHorizontal: 14,
  },
  body: {...pageContent, padding: 14},
});
