import {memo} from 'react';
import {StyleSheet} from 'react-native';
import PickerSelect from 'react-native-picker-select';
import {t} from '../../logic/wording/index.js';
import {metrics} from '../../styles/metrics.js';
import {palette} from '../../styles/palette.js';
import Icon from '../text/Icon.js';
import FieldFrame, {inputBox, placeholderText} from './FieldFrame.js';

// A browser's select can only hold text, so "nothing chosen" travels as ''.
const NOTHING = '';
const Arrow = () => <Icon name="menu-down" />;

/**
 * One choice among `options` ([{label, value}], with text values). With a
 * `placeholder`, choosing it calls `onChange(null)`.
 */
function PickerField(props) {
  const {label, value, options, placeholder, onChange, ...frameProps} = props;
  const chosen = options.find((option) => option.value === value);
  return (
    <FieldFrame label={label} {...frameProps}>
      <PickerSelect
        items={options}
        value={value ?? NOTHING}
        placeholder={placeholder ? {label: placeholder, value: NOTHING} : {}}
        onValueChange={(picked) => {
          // The library also reports a value that came from its own props.
          if (picked !== (value ?? NOTHING)) {
            onChange(picked === NOTHING ? null : picked);
          }
        }}
        doneText={t('common.done')}
        useNativeAndroidPickerStyle={false}
        fixAndroidTouchableBug
        pickerProps={{'aria-label': label}}
        touchableWrapperProps={{
          'aria-label': label,
          accessibilityValue: {text: chosen?.label ?? placeholder},
        }}
        Icon={Arrow}
        style={chosen ? styles : emptyStyles}
      />
    </FieldFrame>
  );
}

export default memo(PickerField);

const input = {...inputBox, paddingRight: metrics.touch};

const styles = StyleSheet.create({
  inputIOS: input,
  inputIOSContainer: {pointerEvents: 'none'},
  inputAndroid: input,
  inputWeb: {
    ...input,
    appearance: 'none',
    textOverflow: 'ellipsis',
    width: '100%',
  },
  placeholder: placeholderText,
  done: {color: palette.deepPine},
  iconContainer: {
    bottom: 0,
    justifyContent: 'center',
    pointerEvents: 'none',
    right: metrics.space,
    top: 0,
  },
});

// In a browser the library leaves out its placeholder style.
const emptyStyles = {...styles, inputWeb: [styles.inputWeb, placeholderText]};
