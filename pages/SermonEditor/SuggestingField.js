import {memo} from 'react';
import TextField from '../../components/inputs/TextField.js';
import {suggest} from '../../logic/sermons/suggest.js';
import Suggestions from './Suggestions.js';

/** A one-line field that offers the values already in use. */
function SuggestingField(props) {
  const {value, onChange, known, ...fieldProps} = props;
  return (
    <>
      <TextField
        {...fieldProps}
        value={value}
        onChangeText={onChange}
        autoCapitalize="words"
      />
      <Suggestions
        names={suggest(known, value, {without: [value], most: 3})}
        onChoose={onChange}
      />
    </>
  );
}

export default memo(SuggestingField);
