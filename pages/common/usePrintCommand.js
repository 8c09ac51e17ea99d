import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {watchPrintCommand} from '../../data/device/print.js';
import {printedPage} from '../../logic/paper/printedPage.js';

/** While the screen is in view, the browser's own Print prints the whole of `sermon[source]`. */
export function usePrintCommand(sermon, source, size) {
  useFocusEffect(
    useCallback(
      () =>
        source && watchPrintCommand(() => printedPage(sermon, {source, size})),
      [sermon, size, source],
    ),
  );
}
