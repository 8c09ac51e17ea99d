import {useState} from 'react';
import {useController} from 'react-hook-form';
import ActionButton from '../../components/buttons/ActionButton.js';
import Card from '../../components/cards/Card.js';
import Notice from '../../components/cards/Notice.js';
import CheckRow from '../../components/inputs/CheckRow.js';
import {useReturnKeys} from '../../components/inputs/useReturnKeys.js';
import Popup from '../../components/popups/Popup.js';
import BodyText from '../../components/text/BodyText.js';
import {counted, sentences} from '../../logic/import/phrases.js';
import {t} from '../../logic/wording/index.js';
import ChurchFields from './ChurchFields.js';
import DateOrderQuestion from './DateOrderQuestion.js';

const NAMED_FOLDERS = 3;

function RecordChoice(props) {
  const {control, isRecorded, summary} = props;
  const {dated, ownChurches, repeatsWithNoChurch} = summary;
  const {field} = useController({control, name: 'isRecorded'});
  const returnKey = useReturnKeys(['church', 'location']);
  return (
    <>
      <CheckRow
        label={t('importing.review.record')}
        detail={t('importing.review.recordHint', {count: ownChurches})}
        checked={isRecorded}
        onChange={field.onChange}
      />
      {isRecorded && (dated > ownChurches || !dated) && (
        <ChurchFields
          returnKey={returnKey}
          control={control}
          hint={
            ownChurches
              ? counted('review.otherChurch', dated - ownChurches)
              : undefined
          }
          isNeeded={() => !ownChurches || repeatsWithNoChurch > 0}
        />
      )}
    </>
  );
}

function SeriesChoice(props) {
  const {control, folders} = props;
  const [isChoosing, setChoosing] = useState(false);
  const {value: chosen, onChange} = useController({
    control,
    name: 'seriesFolders',
  }).field;
  const names = folders.map(({name}) => name);
  const named = chosen.length ? chosen : names;
  const choose = (name, isChosen) =>
    onChange(
      names.filter((one) => (one === name ? isChosen : chosen.includes(one))),
    );
  return (
    <>
      <CheckRow
        label={t('importing.review.series')}
        detail={
          named.slice(0, NAMED_FOLDERS).join(', ') +
          (named.length > NAMED_FOLDERS ? '…' : '')
        }
        checked={chosen.length > 0}
        onChange={(isChosen) => onChange(isChosen ? names : [])}
      />
      {chosen.length > 0 && names.length > 1 && (
        <ActionButton
          small
          kind="secondary"
          label={t('importing.review.chooseFolders')}
          onPress={() => setChoosing(true)}
        />
      )}
      {isChoosing && (
        <Popup
          title={t('importing.review.folders')}
          onClose={() => setChoosing(false)}
          testID="import.folders"
        >
          {folders.map(({name, count}) => (
            <CheckRow
              key={name}
              label={name}
              detail={counted('sermons', count)}
              checked={chosen.includes(name)}
              onChange={(isChosen) => choose(name, isChosen)}
            />
          ))}
        </Popup>
      )}
    </>
  );
}

export default function ReviewHeader(props) {
  const {review, summary} = props;
  const {control} = review.form;
  const {isRecorded} = review.answers;
  const {total, failed, copies, asides, undecoded, folders} = summary;
  const found = total - failed;
  return (
    <>
      <Notice message={counted('review.stopped', review.addedCount)} />
      <Card title={t('importing.review.read', {count: found})}>
        <BodyText small tone="quiet">
          {sentences(
            counted('review.needLook', summary.needLook),
            counted('review.repeats', summary.repeats),
            counted('review.copies', copies),
            counted('review.asides', asides),
            found > 0 && t('importing.review.hint'),
          )}
        </BodyText>
        {found > copies + asides && (
          <CheckRow
            label={t('importing.review.tickAll')}
            checked={summary.untickedNew === 0}
            onChange={review.tickAll}
          />
        )}
        {folders.length > 0 && (
          <SeriesChoice control={control} folders={folders} />
        )}
        {(summary.dated > 0 || isRecorded) && (
          <RecordChoice {...{control, isRecorded, summary}} />
        )}
      </Card>
      {summary.dateQuestions.map((question) => (
        <DateOrderQuestion
          key={question.pattern}
          control={control}
          unclearDate={question}
          hint={counted('dates.forAll', question.count)}
        />
      ))}
      <Notice tone="warning" message={counted('encoding.notice', undecoded)}>
        <ActionButton
          small
          kind="secondary"
          label={t('importing.encoding.open')}
          onPress={review.askEncoding}
        />
      </Notice>
      <Notice message={counted('review.failed', failed - undecoded)}>
        <ActionButton
          small
          kind="secondary"
          label={t('importing.review.showFailed')}
          onPress={() => review.failures.show(true)}
        />
      </Notice>
    </>
  );
}
