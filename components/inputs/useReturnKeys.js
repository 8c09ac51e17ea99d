import {useRef} from 'react';

/** `returnKey(name)` gives a field the props with which Return moves on to the next of `names`. */
export function useReturnKeys(names) {
  const inputs = useRef({}).current;
  return function returnKey(name) {
    const next = names[names.indexOf(name) + 1];
    inputs[name] ??= {current: null};
    return {
      inputRef: inputs[name],
      ...(next && {
        returnKeyType: 'next',
        // Without this the keyboard closes between the two fields.
        submitBehavior: 'submit',
        onSubmitEditing: () => inputs[next]?.current?.focus(),
      }),
    };
  };
}
