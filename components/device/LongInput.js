import {useEffect, useImperativeHandle, useRef, useState} from 'react';
import {TextInput} from 'react-native';

/**
 * A native TextInput copies and lays out all of its text at each keystroke, so a
 * manuscript over twice this length (an hour's speaking) is edited in parts.
 */
export const INPUT_PART_SIZE = 25_000;

/**
 * A multi-line input that keeps its own text. Its `ref` has `selection()`,
 * `select(range)`, which also takes the focus, and `replace({start, end, text, selection})`.
 * While the words that `select` chose are selected, Return calls any `onSubmitEditing` and types nothing.
 */
export default function LongInput(props) {
  const {ref, defaultValue, onChangeText, ...inputProps} = props;
  const input = useRef(null);
  const selection = useRef({start: 0, end: 0});
  const [value, setValue] = useState(defaultValue);
  const [wanted, setWanted] = useState(null);
  const [isOnWanted, setIsOnWanted] = useState(false);

  // The cursor can be placed only once the native view has the new text.
  useEffect(() => {
    if (wanted) {
      input.current.focus();
      input.current.setSelection?.(wanted.start, wanted.end);
    }
  }, [wanted]);

  function change(text) {
    setValue(text);
    setIsOnWanted(false);
    onChangeText(text);
  }

  function select({start, end}) {
    selection.current = {start, end};
    setWanted(selection.current);
    setIsOnWanted(start < end);
  }

  function followSelection({nativeEvent}) {
    selection.current = nativeEvent.selection;
    const {start, end} = selection.current;
    setIsOnWanted(start < end && start === wanted?.start && end === wanted.end);
  }

  useImperativeHandle(ref, () => ({
    selection: () => selection.current,
    select,
    replace(edit) {
      change(value.slice(0, edit.start) + edit.text + value.slice(edit.end));
      select(edit.selection);
    },
  }));

  return (
    <TextInput
      {...inputProps}
      ref={input}
      multiline
      disableFullscreenUI
      importantForAutofill="no"
      value={value}
      onChangeText={change}
      onSelectionChange={followSelection}
      submitBehavior={
        isOnWanted && props.onSubmitEditing ? 'submit' : 'newline'
      }
    />
  );
}
