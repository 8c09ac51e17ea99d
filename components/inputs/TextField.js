import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {TextInput} from 'react-native-paper';
import {fontSizes, metrics} from '../../styles/metrics.js';
import {palette} from '../../styles/palette.js';
import {useTextInPopup} from '../popups/PopupLayer.js';
import FieldFrame, {placeholderText} from './FieldFrame.js';

const NO_LIMIT = 0;

/** A labelled text input. `hideLabel` leaves the label to screen readers; other props go to TextInput. */
function TextField(props) {
  const {label, hideLabel, error, hint, style, frameStyle, ...inputProps} =
    props;
  const text = useTextInPopup(inputProps);
  return (
    <FieldFrame
      label={hideLabel ? null : label}
      error={error}
      hint={hint}
      style={frameStyle}
    >
      <TextInput
        dense
        mode="outlined"
        aria-label={label}
        aria-invalid={Boolean(error)}
        error={Boolean(error)}
        // Android would send a long text to the autofill service at each key.
        importantForAutofill={inputProps.multiline ? 'no' : undefined}
        returnKeyType={inputProps.multiline ? undefined : 'done'}
        maxFontSizeMultiplier={NO_LIMIT}
        outlineColor={palette.pine}
        placeholderTextColor={placeholderText.color}
        {...inputProps}
        {...text}
        style={styles.box}
        outlineStyle={styles.outline}
        contentStyle={[
          styles.input,
          inputProps.multiline && styles.multiline,
          !text.value && styles.empty,
          style,
        ]}
      />
    </FieldFrame>
  );
}

export default memo(TextField);

const styles = StyleSheet.create({
  box: {backgroundColor: palette.mist, fontSize: fontSizes.body},
  outline: {borderRadius: metrics.radius},
  input: {
    // Paper's fixed height would cut large text.
    height: 'auto',
    minHeight: metrics.field,
    paddingBottom: metrics.space,
    paddingHorizontal: metrics.space,
    paddingTop: metrics.space,
  },
  multiline: {maxHeight: 220, minHeight: 110},
  empty: {fontStyle: placeholderText.fontStyle},
});
