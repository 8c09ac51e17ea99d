import {createContext, useContext} from 'react';

export const ShowSnackbarContext = createContext(null);

/**
 * `showSnackbar(message, {onUndo})` says what an action did, on whichever screen
 * is in view. `onUndo` may run after the caller's screen has closed.
 */
export const useSnackbar = () => useContext(ShowSnackbarContext);
