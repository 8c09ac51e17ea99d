import {memo} from 'react';
import {StyleSheet, TextInput} from 'react-native';
import {palette} from '../../styles/palette.js';
import FieldFrame, {inputBox, invalidBox} from './FieldFrame.js';

/** A labelled text input. `hideLabel` leaves the label to screen readers; other props go to TextInput. */
function TextField(props) {
  const {label, hideLabel, error, hint, style, frameStyle, ...inputProps} =
    props;
  return (
    <FieldFrame
      label={hideLabel ? null : label}
      error={error}
      hint={hint}
      style={frameStyle}
    >
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        returnKeyType={inputProps.multiline ? undefined : 'done'}
        placeholderTextColor={palette.slate}
        cursorColor={palette.pine}
        {...inputProps}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          error && invalidBox,
          style,
        ]}
      />
    </FieldFrame>
  );
}

export default memo(TextField);

const styles = StyleSheet.create({
  input: inputBox,
  multiline: {maxHeight: 220, minHeight: 110, textAlignVertical: 'top'},
});
