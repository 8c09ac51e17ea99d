import {useEffect} from 'react';
import {BackHandler} from 'react-native';

/** Gives Android's Back to `onBack`, while there is one. For screens outside the navigator. */
export function useBackButton(onBack) {
  useEffect(() => {
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      if (onBack) {
        onBack();
      }
      return Boolean(onBack);
    });
    return () => listener.remove();
  }, [onBack]);
}
