import {useDeferredValue} from 'react';

/** Draws its children in the background, after the top of the screen. */
export default function BelowTheFold(props) {
  const {children} = props;
  return useDeferredValue(true, false) ? children : null;
}
