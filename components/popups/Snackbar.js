import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useMemo,
  useState,
} from 'react';
import {AccessibilityInfo, Platform, StyleSheet} from 'react-native';
import {Snackbar as PaperSnackbar} from 'react-native-paper';
import {t} from '../../logic/wording/index.js';
import {metrics, textLimits} from '../../styles/metrics.js';
import {palette} from '../../styles/palette.js';
import Touchable from '../buttons/Touchable.js';
import WrapRow from '../layout/WrapRow.js';
import BodyText from '../text/BodyText.js';
import TextLimit from '../text/TextLimit.js';
import {useIsInFront} from './PopupLayer.js';

const {DURATION_MEDIUM, DURATION_LONG} = PaperSnackbar;

export const SnackbarContext = createContext(null);

/** The app's one message, and the function that shows another. Kept above the screens, to outlive them. */
export function useSnackbarState() {
  const [shown, setShown] = useState(null);
  const show = useCallback(
    (message, {onUndo} = {}) => setShown({message, onUndo}),
    [],
  );
  useEffect(() => {
    if (!shown) {
      return undefined;
    }
    // iOS has no live regions.
    if (Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(shown.message);
    }
    const timer = setTimeout(
      () => setShown(null),
      shown.onUndo ? DURATION_LONG : DURATION_MEDIUM,
    );
    return () => clearTimeout(timer);
  }, [shown]);

  const snackbar = useMemo(() => {
    async function undo() {
      setShown(null);
      try {
        await shown.onUndo();
      } catch (error) {
        show(error.message, shown);
      }
    }
    return shown && {message: shown.message, undo: shown.onUndo && undo};
  }, [shown, show]);
  return [snackbar, show];
}

/** Draws the message. It takes room of its own, so that it covers nothing. */
export default function Snackbar() {
  const snackbar = useContext(SnackbarContext);
  if (!useIsInFront() || !snackbar) {
    return null;
  }
  // Paper's own action cannot wrap under a long message.
  return (
    <PaperSnackbar
      visible
      duration={Infinity}
      testID="snackbar"
      wrapperStyle={styles.place}
      style={styles.bar}
      contentStyle={styles.content}
    >
      <TextLimit value={textLimits.pinned}>
        <WrapRow style={styles.row}>
          <BodyText
            small
            numberOfLines={4}
            role="status"
            style={styles.message}
          >
            {snackbar.message}
          </BodyText>
          {snackbar.undo && (
            <Touchable
              label={t('common.undo')}
              onPress={snackbar.undo}
              style={styles.undo}
            >
              <BodyText bold style={styles.undoLabel}>
                {t('common.undo')}
              </BodyText>
            </Touchable>
          )}
        </WrapRow>
      </TextLimit>
    </PaperSnackbar>
  );
}

const styles = StyleSheet.create({
  place: {paddingBottom: 0, paddingHorizontal: 0, position: 'relative'},
  bar: {borderRadius: metrics.radius, margin: metrics.space},
  content: {marginVertical: 2},
  row: {
    alignContent: 'center',
    justifyContent: 'flex-end',
    minHeight: metrics.touch,
  },
  message: {
    color: palette.mist,
    flexBasis: 160,
    flexGrow: 1,
    marginVertical: 8,
  },
  undo: {justifyContent: 'center'},
  undoLabel: {color: palette.highlight},
});
