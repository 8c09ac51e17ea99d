import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {watchLeaving} from '../../data/device/draftRescue.js';

/** Holds back Back, of any kind, while a form has unsaved text. Gives DiscardPopup its props. */
export function useLeaveGuard(hasUnsavedText) {
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState(null);
  usePreventRemove(hasUnsavedText, ({data}) => setHeldAction(data.action));
  useEffect(
    () => (hasUnsavedText ? watchLeaving(() => false) : undefined),
    [hasUnsavedText],
  );
  return {
    visible: Boolean(heldAction),
    onClose: () => setHeldAction(null),
    onConfirm() {
      setHeldAction(null);
      navigation.dispatch(heldAction);
    },
  };
}
