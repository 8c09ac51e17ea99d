import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef, useState} from 'react';

/**
 * Decides what Back does: from the manuscript it returns to the form, and with
 * typing that could not be kept it asks first.
 */
export function useEditorExit({isWriting, stopWriting, isAtRisk}) {
  const navigation = useNavigation();
  const isDone = useRef(false);
  const [heldAction, setHeldAction] = useState(null);

  usePreventRemove(isWriting || isAtRisk, ({data: {action}}) => {
    if (isDone.current) {
      navigation.dispatch(action);
    } else if (isWriting) {
      stopWriting();
    } else {
      setHeldAction(action);
    }
  });

  const openSermon = (sermonId) =>
    navigation.popTo('Tabs', {
      screen: 'LibraryTab',
      params: {screen: 'SermonDetail', params: {sermonId}, initial: false},
    });

  function finish(go) {
    isDone.current = true;
    if (navigation.isFocused()) {
      go();
    }
  }

  return {
    openSermon,
    leave: () => finish(navigation.goBack),
    leaveFor: (sermonId) => finish(() => openSermon(sermonId)),
    isAsking: Boolean(heldAction),
    stay: () => setHeldAction(null),
    leaveAnyway() {
      setHeldAction(null);
      navigation.dispatch(heldAction);
    },
  };
}
