import {useImperativeHandle, useRef} from 'react';
import {useController} from 'react-hook-form';
import TextField from './TextField.js';

/** A TextField bound to one field of a react-hook-form. */
export default function FormField(props) {
  const {control, name, rules, inputRef, ...fieldProps} = props;
  const {field, fieldState} = useController({control, name, rules});
  const input = useRef(null);
  useImperativeHandle(field.ref, () => input.current, []);
  useImperativeHandle(inputRef, () => input.current, []);
  return (
    <TextField
      ref={input}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
}
