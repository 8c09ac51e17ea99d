import {memo} from 'react';
import {suggest} from '../../logic/sermons/suggest.js';
import {t} from '../../logic/wording/index.js';
import Tag from '../buttons/Tag.js';
import WrapRow from '../layout/WrapRow.js';
import FieldFrame from './FieldFrame.js';
import TextField from './TextField.js';

/**
 * A one-line field that takes any text, and offers the first `most` of `known`
 * that hold it, other than those in `without`. Other props go to TextField.
 */
function TypeAheadField(props) {
  const {
    value,
    onChange,
    known,
    onChoose = onChange,
    without,
    most = 4,
    ...fieldProps
  } = props;
  const text = value ?? '';
  const names = suggest(known, text, {without: without ?? [text], most});
  return (
    <FieldFrame>
      <TextField
        autoCapitalize="words"
        {...fieldProps}
        value={text}
        onChangeText={onChange}
      />
      {names.length > 0 && (
        <WrapRow>
          {names.map((name) => (
            <Tag
              key={name}
              icon="plus"
              label={name}
              name={t('common.use', {name})}
              onPress={() => onChoose(name)}
            />
          ))}
        </WrapRow>
      )}
    </FieldFrame>
  );
}

export default memo(TypeAheadField);
