import {useImperativeHandle, useLayoutEffect, useRef} from 'react';
import {TextInput} from 'react-native';

/** A browser's text area copes with the longest manuscript in one piece. */
export const INPUT_PART_SIZE = Infinity;

const keepFromDocument = (event) => event.stopPropagation();

export default function LongInput(props) {
  const {ref, defaultValue, ...inputProps} = props;
  const input = useRef(null);
  const firstText = useRef(defaultValue);

  useLayoutEffect(() => {
    const area = input.current;
    // React would write a defaultValue into the page again at each keystroke.
    area.value = firstText.current;
    area.setSelectionRange(0, 0);
    // react-native-web reads the page's selection whenever the caret moves, which walks the whole text.
    area.addEventListener('selectionchange', keepFromDocument);
  }, []);

  useImperativeHandle(ref, () => ({
    selection: () => ({
      start: input.current.selectionStart,
      end: input.current.selectionEnd,
    }),
    select({start, end}) {
      const area = input.current;
      // A text area scrolls to its caret only as it takes the focus.
      area.blur();
      area.setSelectionRange(start, start);
      area.focus();
      area.setSelectionRange(start, end);
    },
    replace({start, end, text, selection}) {
      const area = input.current;
      area.setSelectionRange(start, end);
      area.focus({preventScroll: true});
      // No other way of changing the text can be taken back with Ctrl+Z.
      document.execCommand(text ? 'insertText' : 'delete', false, text);
      area.setSelectionRange(selection.start, selection.end);
    },
  }));

  return <TextInput {...inputProps} ref={input} multiline />;
}
