import {useRef} from 'react';
import {
  KeyboardAvoidingView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {Modal} from 'react-native-paper';
import {t} from '../../logic/wording/index.js';
import {metrics, textLimits} from '../../styles/metrics.js';
import {palette} from '../../styles/palette.js';
import {useSingleTap} from '../buttons/doubleTaps.js';
import IconAction from '../buttons/IconAction.js';
import {usePopupFocus} from '../device/popupFocus.js';
import FieldScroller from '../layout/FieldScroller.js';
import Footer from '../layout/Footer.js';
import {pageContent} from '../layout/Page.js';
import Heading from '../text/Heading.js';
import {PopupLayer, useIsInFront} from './PopupLayer.js';
import Snackbar from './Snackbar.js';

const WIDEST = 560;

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
  const heading = useRef(null);
  const width = Math.min(WIDEST, 0.92 * useWindowDimensions().width);
  const dismiss = useSingleTap(onClose);
  usePopupFocus({title: heading, onEscape: useIsInFront() ? dismiss : null});
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <View style={styles.fill}>
        <Modal
          visible
          onDismiss={dismiss}
          overlayAccessibilityLabel={t('common.closeNamed', {name: title})}
          style={styles.room}
          contentContainerStyle={[
            styles.sheet,
            {width},
            !scroll && styles.tall,
          ]}
        >
          <View
            role="dialog"
            aria-modal
            aria-label={title}
            testID={testID}
            style={[
              styles.popup,
              hasCards && styles.behindCards,
              !scroll && styles.fill,
            ]}
          >
            <View style={styles.titleBar}>
              <Heading
                ref={heading}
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
            <Snackbar />
            {footer && <Footer style={styles.footer}>{footer}</Footer>}
          </View>
        </Modal>
      </View>
    </KeyboardAvoidingView>
  );
}

/**
 * The one frame for every dialog and sheet: title bar, close button, scrolling
 * body and fixed `footer`. `scroll={false}` gives a full-height body for a list,
 * and `hasCards` the page's colour behind it. Android's Back calls `onClose`.
 */
export default function Popup(props) {
  const {visible = true, ...rest} = props;
  return visible ? (
    <PopupLayer>
      <OpenPopup {...rest} />
    </PopupLayer>
  ) : null;
}

const styles = StyleSheet.create({
  room: {alignItems: 'center', paddingVertical: metrics.space},
  // On iOS Paper shares these between two views, and each must be told to fit.
  sheet: {borderRadius: metrics.radius, flexShrink: 1, maxHeight: '100%'},
  tall: {height: '100%'},
  popup: {
    backgroundColor: palette.mist,
    borderRadius: metrics.radius,
    flexShrink: 1,
    overflow: 'hidden',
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
