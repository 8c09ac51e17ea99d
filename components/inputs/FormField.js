import {useController} from 'react-hook-form';
import TextField from './TextField.js';

/** A TextField bound to one field of a react-hook-form. */
export default function FormField(props) {
  const {control, name, rules, ...fieldProps} = props;
  const {field, fieldState} = useController({control, name, rules});
  return (
    <TextField
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
}
