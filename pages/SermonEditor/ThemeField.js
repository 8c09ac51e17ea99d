import {memo} from 'react';
import Tag from '../../components/buttons/Tag.js';
import FieldFrame from '../../components/inputs/FieldFrame.js';
import TypeAheadField from '../../components/inputs/TypeAheadField.js';
import WrapRow from '../../components/layout/WrapRow.js';
import {
  settleThemes,
  THEME_SEPARATOR,
  withThemes,
} from '../../logic/sermons/themeList.js';
import {t} from '../../logic/wording/index.js';

/** Themes as chips. A comma or Return ends one; `value` is `{names, text}`. */
function ThemeField(props) {
  const {value, onChange, known, error, testID} = props;
  const {names, text} = value;

  function type(typed) {
    const pieces = typed.split(THEME_SEPARATOR);
    const rest = pieces.pop();
    onChange({names: withThemes(names, pieces), text: rest.trimStart()});
  }

  return (
    <FieldFrame label={t('sermonEditor.themes.label')}>
      {names.length > 0 && (
        <WrapRow>
          {names.map((name) => (
            <Tag
              key={name}
              selected
              label={name}
              onRemove={() =>
                onChange({text, names: names.filter((kept) => kept !== name)})
              }
            />
          ))}
        </WrapRow>
      )}
      <TypeAheadField
        autoCapitalize="sentences"
        hideLabel
        label={t('sermonEditor.themes.label')}
        placeholder={t('sermonEditor.themes.placeholder')}
        value={text}
        onChange={type}
        onSubmitEditing={() => onChange({names: settleThemes(value), text: ''})}
        submitBehavior="submit"
        error={error}
        testID={testID}
        known={known}
        without={names}
        most={6}
        onChoose={(name) =>
          onChange({names: withThemes(names, [name]), text: ''})
        }
      />
    </FieldFrame>
  );
}

export default memo(ThemeField);
