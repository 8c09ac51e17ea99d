import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';

/** Holds back Back, of any kind, while a form has unsaved text. Gives DiscardPopup its props. */
export function useLeaveGuard(hasUnsavedText) {
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState(null);
  usePreventRemove(hasUnsavedText, ({data}) => setHeldAction(data.action));
  return {
    visible: Boolean(heldAction),
    onClose: () => setHeldAction(null),
    onConfirm: () => navigation.dispatch(heldAction),
  };
}
