import {memo, useMemo} from 'react';
import {occasionChoices} from '../../logic/engagements/occasions.js';
import {t} from '../../logic/wording/index.js';
import TypeAheadField from './TypeAheadField.js';

/** An occasion in the user's own words, or one of the usual ones. None is ''. */
function OccasionField(props) {
  const {ownOccasions, ...fieldProps} = props;
  const known = useMemo(
    () => occasionChoices(ownOccasions ?? []),
    [ownOccasions],
  );
  return (
    <TypeAheadField
      label={t('common.fields.occasion')}
      placeholder={t('engagements.occasion.placeholder')}
      autoCapitalize="sentences"
      known={known}
      {...fieldProps}
    />
  );
}

export default memo(OccasionField);
