import memoize from 'lodash.memoize';
import {memo} from 'react';
import {Controller} from 'react-hook-form';
import FormField from '../../components/inputs/FormField.js';
import OccasionField from '../../components/inputs/OccasionField.js';
import PickerField from '../../components/inputs/PickerField.js';
import ReferenceField from '../../components/inputs/ReferenceField.js';
import TypeAheadField from '../../components/inputs/TypeAheadField.js';
import {useReturnKeys} from '../../components/inputs/useReturnKeys.js';
import BelowTheFold from '../../components/layout/BelowTheFold.js';
import {textRules} from '../../logic/contract/textRules.js';
import {LIST_RULES} from '../../logic/sermons/settleValues.js';
import {t} from '../../logic/wording/index.js';
import ManuscriptCard from './ManuscriptCard.js';
import ThemeField from './ThemeField.js';

const STATUSES = ['draft', 'ready', 'archived'];

const statusOptions = memoize((current) =>
  [...new Set([...STATUSES, current])].map((value) => ({
    value,
    label: t(`common.status.${value}`),
  })),
);

function SermonFields(props) {
  const {control, choices, manuscript} = props;
  const returnKey = useReturnKeys(['title', 'scripture']);
  const text = (name) => ({
    control,
    name,
    label: t(`common.fields.${name}`),
    rules: textRules('sermons', name),
    testID: `sermonEditor.${name}`,
  });
  const controlled = (name, rules, render) => (
    <Controller
      control={control}
      name={name}
      rules={rules}
      render={({field: {value, onChange}, fieldState: {error}}) =>
        render({
          value,
          onChange,
          error: error?.message,
          testID: `sermonEditor.${name}`,
        })
      }
    />
  );
  const suggesting = (name, known) =>
    controlled(name, textRules('sermons', name), (field) => (
      <TypeAheadField
        {...field}
        label={t(`common.fields.${name}`)}
        known={known}
      />
    ));
  return (
    <>
      <FormField
        {...text('title')}
        {...returnKey('title')}
        autoCapitalize="words"
      />
      {controlled('scripture', LIST_RULES.scripture, (field) => (
        <ReferenceField {...field} {...returnKey('scripture')} />
      ))}
      {!manuscript.isOpen && (
        <ManuscriptCard control={control} manuscript={manuscript} />
      )}
      <FormField
        {...text('outline')}
        multiline
        placeholder={t('sermonEditor.outlinePlaceholder')}
      />
      <FormField {...text('summary')} multiline />
      {controlled('themes', LIST_RULES.themes, (field) => (
        <ThemeField {...field} known={choices.themes} />
      ))}
      <BelowTheFold>
        {suggesting('series', choices.series)}
        {controlled('occasion', textRules('sermons', 'occasion'), (field) => (
          <OccasionField {...field} ownOccasions={choices.occasions} />
        ))}
        {suggesting('default_location', choices.locations)}
        {controlled('status', undefined, (field) => (
          <PickerField
            {...field}
            label={t('sermonEditor.status')}
            hint={t('sermonEditor.statusHint')}
            options={statusOptions(field.value)}
          />
        ))}
        <FormField
          {...text('notes')}
          multiline
          hint={t('sermonEditor.notesHint')}
        />
      </BelowTheFold>
    </>
  );
}

export default memo(SermonFields);
