import {memo} from 'react';
import IconAction from '../../components/buttons/IconAction.js';
import BodyText from '../../components/text/BodyText.js';
import {placeName} from '../../logic/engagements/churches.js';
import {settleEntry} from '../../logic/import/batchEntries.js';
import {formatDay} from '../../logic/import/phrases.js';
import {t} from '../../logic/wording/index.js';
import Findings, {Alternatives} from './Findings.js';
import {TickCard} from './TickList.js';

function dateText({unclear_date: unclear}, date, {dateOrders}) {
  if (date) {
    return formatDay(date);
  }
  return unclear && !dateOrders[unclear.pattern]
    ? t('importing.entry.unclearDate', {written: unclear.written})
    : t('importing.entry.noDate');
}

function copyText({copy_of: name, is_repeat}, place) {
  const source = name ? 'ofFile' : 'inLibrary';
  if (!is_repeat) {
    return t(`importing.entry.copy.${source}`, {name});
  }
  const same = t(`importing.entry.repeat.${source}`, {name});
  return `${same} ${t(`importing.entry.repeat.${place ? 'recorded' : 'unrecorded'}`)}`;
}

function EntryRow(props) {
  const {entry, answers, onTick, onCorrect, onChoose} = props;
  const {file_name, title, passage, note, is_repeat} = entry;
  const {date, series, place} = settleEntry(entry, answers, Date.now());
  return (
    <TickCard
      label={title}
      detail={`${passage ?? t('importing.entry.noPassage')} · ${dateText(entry, date, answers)}`}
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
      <Findings
        place={place ? placeName(place) : entry.church}
        occasion={entry.occasion}
        {...(!is_repeat && {series, themes: entry.themes})}
      />
      <BodyText small tone="quiet">
        {file_name}
      </BodyText>
      {entry.copy_of !== null && (
        <BodyText small bold tone="accent">
          {copyText(entry, place)}
        </BodyText>
      )}
      {note !== null && (
        <BodyText small tone="accent">
          {note}
        </BodyText>
      )}
      {entry.is_ticked && (
        <Alternatives
          chosen={entry}
          alternatives={entry.alternatives}
          onChoose={(typed) => onChoose({number: entry.number, typed})}
        />
      )}
    </TickCard>
  );
}

export default memo(EntryRow);
