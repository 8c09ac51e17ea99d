import {useState} from 'react';
import {useController, useForm} from 'react-hook-form';
import ActionButton from '../../components/buttons/ActionButton.js';
import Notice from '../../components/cards/Notice.js';
import DateTimeField from '../../components/device/DateTimeField.js';
import FormField from '../../components/inputs/FormField.js';
import {useReturnKeys} from '../../components/inputs/useReturnKeys.js';
import Popup from '../../components/popups/Popup.js';
import {textRules} from '../../logic/contract/textRules.js';
import {isDate} from '../../logic/engagements/localTime.js';
import {passageProblem} from '../../logic/import/batchEntries.js';
import {t} from '../../logic/wording/index.js';
import ChurchFields from './ChurchFields.js';

/** Corrects one entry. `saving` is the mutation that takes `{number, typed}`. */
export default function EntryPopup(props) {
  const {entry, saving, onClose} = props;
  const [isAsking, setAsking] = useState(false);
  const {control, handleSubmit, formState} = useForm({
    defaultValues: Object.fromEntries(
      ['title', 'passage', 'date', 'series', 'church', 'location'].map(
        (name) => [name, entry[name] ?? ''],
      ),
    ),
  });
  const date = useController({
    control,
    name: 'date',
    rules: {
      validate: (day) => !day || isDate(day) || t('importing.entry.badDate'),
    },
  });
  const returnKey = useReturnKeys([
    'title',
    'passage',
    'series',
    'church',
    'location',
  ]);
  const {isDirty} = formState;
  const save = (typed) =>
    saving.mutate({number: entry.number, typed}, {onSuccess: onClose});
  return (
    <Popup
      title={t('importing.entry.formTitle')}
      onClose={isDirty ? () => setAsking(!isAsking) : onClose}
      testID="import.correction"
      footer={
        <>
          <Notice
            tone="warning"
            message={isAsking && t('common.unsaved.message')}
          >
            <ActionButton
              small
              kind="danger"
              label={t('common.unsaved.discard')}
              onPress={onClose}
            />
          </Notice>
          <ActionButton label={t('common.save')} onPress={handleSubmit(save)} />
        </>
      }
    >
      <FormField
        control={control}
        name="title"
        {...returnKey('title')}
        label={t('common.fields.title')}
        rules={textRules('sermons', 'title')}
      />
      <FormField
        control={control}
        name="passage"
        {...returnKey('passage')}
        label={t('importing.entry.passage')}
        autoCorrect={false}
        rules={{validate: (text) => passageProblem(text) ?? true}}
      />
      <DateTimeField
        clearable
        mode="date"
        label={t('importing.entry.date')}
        value={date.field.value}
        onChange={date.field.onChange}
        error={date.fieldState.error?.message}
      />
      <FormField
        control={control}
        name="series"
        {...returnKey('series')}
        label={t('common.fields.series')}
        rules={textRules('sermons', 'series')}
      />
      <ChurchFields
        returnKey={returnKey}
        control={control}
        hint={t('importing.entry.churchHint')}
        isNeeded={({location}) => !entry.location && location.trim() !== ''}
      />
      <Notice tone="error" message={saving.error?.message} />
    </Popup>
  );
}
