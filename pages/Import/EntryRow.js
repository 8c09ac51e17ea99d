import {memo} from 'react';
import IconAction from '../../components/buttons/IconAction.js';
import Notice from '../../components/cards/Notice.js';
import BodyText from '../../components/text/BodyText.js';
import {withFileName} from '../../logic/import/importError.js';
import {formatDay} from '../../logic/import/phrases.js';
import {settledDate} from '../../logic/import/sermonFields.js';
import {t} from '../../logic/wording/index.js';
import TickCard from './TickCard.js';

function dateText({date, unclear_date}, dateOrder) {
  const settled = settledDate(date, unclear_date, dateOrder);
  if (settled) {
    return formatDay(settled);
  }
  return unclear_date && !dateOrder
    ? t('importing.entry.unclearDate', {written: unclear_date.written})
    : t('importing.entry.noDate');
}

function EntryRow(props) {
  const {entry, dateOrder, onTick, onCorrect} = props;
  const {file_name, title, passage, church, note, copy_of} = entry;
  if (entry.problem_code) {
    const {message} = withFileName({message: note}, file_name);
    return <Notice tone="error" message={message} testID="import.failure" />;
  }
  return (
    <TickCard
      label={title}
      detail={[
        passage ?? t('importing.entry.noPassage'),
        dateText(entry, dateOrder),
        church,
      ]
        .filter(Boolean)
        .join(' · ')}
      checked={entry.is_ticked}
      onChange={(isTicked) => onTick(entry, isTicked)}
      testID="import.entry"
      action={
        <IconAction
          icon="pencil-outline"
          label={t('importing.entry.correct', {title})}
          onPress={() => onCorrect(entry)}
        />
      }
    >
      <BodyText small tone="quiet">
        {file_name}
      </BodyText>
      {copy_of !== null && (
        <BodyText small bold tone="accent">
          {t(`importing.entry.${copy_of ? 'copyOf' : 'inLibrary'}`, {
            name: copy_of,
          })}
        </BodyText>
      )}
      {note !== null && (
        <BodyText small tone="accent">
          {note}
        </BodyText>
      )}
    </TickCard>
  );
}

export default memo(EntryRow);
