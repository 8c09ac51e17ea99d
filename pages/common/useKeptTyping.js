import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';

// A screen's `navigation` outlives what it draws, and goes when the screen is closed.
const typedOn = new WeakMap();

/** Gives a react-hook-form back what was typed into it, when its screen threw and is tried again. */
export function useKeptTyping({getFieldState, getValues, setValue}) {
  const navigation = useNavigation();
  useEffect(() => {
    for (const [name, value] of typedOn.get(navigation) ?? []) {
      setValue(name, value, {shouldDirty: true});
    }
    return () => {
      const typed = Object.entries(getValues()).filter(
        ([name]) => getFieldState(name).isDirty,
      );
      typedOn.set(navigation, typed);
    };
  }, [getFieldState, getValues, navigation, setValue]);
}
