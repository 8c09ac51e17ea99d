import {useEffect, useState} from 'react';
import {useBackButton} from './backButton.web.js';

/** Takes the focus into a popup and gives it back afterwards. Escape and Back call `onEscape`, while there is one. */
export function usePopupFocus({title, onEscape}) {
  useBackButton(onEscape);
  const [opener] = useState(document.activeElement);
  useEffect(() => {
    const dialog = title.current.closest('[role=dialog]');
    if (!dialog.contains(document.activeElement)) {
      dialog.querySelector('button').focus({preventScroll: true});
    }
    return () => {
      if (document.activeElement === document.body) {
        opener.focus({preventScroll: true});
      }
    };
  }, [opener, title]);

  useEffect(() => {
    const onKey = ({key}) => key === 'Escape' && onEscape?.();
    document.addEventListener('keyup', onKey);
    return () => document.removeEventListener('keyup', onKey);
  }, [onEscape]);
}
