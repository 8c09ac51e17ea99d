import {Keyboard} from 'react-native';
import {useWatch} from 'react-hook-form';
import {useStudySheet} from '../../data/study/useStudySheet.js';
import {settleValues} from '../../logic/sermons/settleValues.js';

/** Study help over the form's values, saved or not. */
export function useEditorStudy(form, id, onOpenSermon) {
  const sheet = useStudySheet({
    readSermon() {
      const {scripture, themes, manuscript, outline} = settleValues(
        form.getValues(),
      );
      return {
        id,
        references: scripture.references,
        themes: themes.names,
        manuscript,
        outline,
      };
    },
    onChange: ({outline, references}) =>
      references
        ? form.setValue('scripture', {references, text: ''})
        : form.setValue('outline', outline),
    onOpenSermon,
  });
  // While the sheet is open it follows its own changes to the form.
  useWatch({
    control: form.control,
    name: ['scripture', 'outline'],
    disabled: !sheet.popup.visible,
  });
  return {
    ...sheet,
    open() {
      Keyboard.dismiss();
      sheet.open();
    },
  };
}
