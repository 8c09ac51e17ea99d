import {useController} from 'react-hook-form';
import ActionButton from '../../components/buttons/ActionButton.js';
import Card from '../../components/cards/Card.js';
import Notice from '../../components/cards/Notice.js';
import CheckRow from '../../components/inputs/CheckRow.js';
import {useReturnKeys} from '../../components/inputs/useReturnKeys.js';
import BodyText from '../../components/text/BodyText.js';
import {counted, sentences} from '../../logic/import/phrases.js';
import {t} from '../../logic/wording/index.js';
import ChurchFields from './ChurchFields.js';
import DateOrderQuestion from './DateOrderQuestion.js';

export default function ReviewHeader(props) {
  const {review, summary} = props;
  const {control} = review.form;
  const {total, failed, copies, ticked, undecoded, unclearDate} = summary;
  const {field: recorded} = useController({control, name: 'isRecorded'});
  const returnKey = useReturnKeys(['church', 'location']);
  const newCount = total - failed - copies;
  return (
    <>
      <Notice message={counted('review.stopped', review.addedCount)} />
      <Card title={t('importing.review.read', {count: total - failed})}>
        <BodyText small tone="quiet">
          {sentences(
            counted('review.failed', failed),
            counted('review.copies', copies),
            total > failed && t('importing.review.hint'),
          )}
        </BodyText>
        {newCount > 0 && (
          <CheckRow
            label={t('importing.review.tickAll')}
            checked={ticked >= newCount}
            onChange={review.tickAll}
          />
        )}
        {(summary.dated > 0 || recorded.value) && (
          <CheckRow
            label={t('importing.review.record')}
            detail={t('importing.review.recordHint')}
            checked={recorded.value}
            onChange={recorded.onChange}
          />
        )}
        {recorded.value && (
          <ChurchFields
            returnKey={returnKey}
            control={control}
            isNeeded={({isRecorded}) => isRecorded}
          />
        )}
      </Card>
      {unclearDate && (
        <DateOrderQuestion
          control={control}
          unclearDate={unclearDate}
          hint={counted('dates.forAll', summary.unclear)}
        />
      )}
      <Notice tone="warning" message={counted('encoding.notice', undecoded)}>
        <ActionButton
          small
          kind="secondary"
          label={t('importing.encoding.open')}
          onPress={review.askEncoding}
        />
      </Notice>
    </>
  );
}
