import {useEffect} from 'react';
import {AccessibilityInfo, Keyboard} from 'react-native';

/** Puts the keyboard away, and takes a screen reader to the popup's title. */
export function usePopupFocus({title}) {
  useEffect(() => {
    // KeyboardAvoidingView does not notice a keyboard that was open before it.
    Keyboard.dismiss();
    AccessibilityInfo.sendAccessibilityEvent(title.current, 'focus');
  }, [title]);
}
