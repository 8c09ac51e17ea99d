import {StyleSheet, View} from 'react-native';
import {fontSizes, metrics} from '../../styles/metrics.js';
import {palette} from '../../styles/palette.js';
import BodyText from '../text/BodyText.js';

/** The look of anything that holds a value. */
export const fieldBox = {
  backgroundColor: palette.mist,
  borderColor: palette.pine,
  borderRadius: metrics.radius,
  borderWidth: 1,
  minHeight: metrics.field,
};

export const inputBox = {
  ...fieldBox,
  color: palette.ink,
  fontSize: fontSizes.body,
  padding: metrics.space,
};

/** Pale and slanted, so that it cannot be taken for an entry. */
export const placeholderText = {color: palette.pencil, fontStyle: 'italic'};

export const invalidBox = {borderColor: palette.brick};

/** A label above an input, and its error or hint below. */
export default function FieldFrame(props) {
  const {label, error, hint, children, style, testID} = props;
  return (
    <View testID={testID} style={[styles.field, style]}>
      {label && (
        <BodyText small bold>
          {label}
        </BodyText>
      )}
      {children}
      {error ? (
        <BodyText small role="alert" aria-live="polite" tone="error">
          {error}
        </BodyText>
      ) : (
        Boolean(hint) && (
          <BodyText small tone="quiet">
            {hint}
          </BodyText>
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({field: {gap: 4}});
