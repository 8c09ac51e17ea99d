import {memo, useState} from 'react';
import IconAction from '../../components/buttons/IconAction.js';
import Page from '../../components/layout/Page.js';
import QueryState from '../../components/layout/QueryState.js';
import BodyText from '../../components/text/BodyText.js';
import {placeName} from '../../logic/engagements/churches.js';
import {formatMoney} from '../../logic/engagements/money.js';
import {formatDay, sentences} from '../../logic/import/phrases.js';
import {mainPassage} from '../../logic/sermons/mainPassage.js';
import {t} from '../../logic/wording/index.js';
import EntryPopup from './EntryPopup.js';
import Findings from './Findings.js';
import LogHeader from './LogHeader.js';
import {ReviewPage, TickCard} from './TickList.js';
import {useLogLibrary, useLogReview} from './useLogReview.js';

const keyOf = ({key}) => key;

function feeText({honorarium_minor: minor, currency, paid}) {
  const fee = minor !== null && formatMoney(minor, currency);
  return fee && (paid ? fee : t('importLog.row.unpaid', {fee}));
}

const noteOn = ({row, sermon, engagement, gaps, copy, problem}) =>
  problem ??
  sentences(
    ...row.unread.map((field) =>
      t('importLog.row.unread', {field: t(`importLog.fields.${field}`)}),
    ),
    copy && t(`importLog.row.copy.${copy}`),
    gaps && t('importLog.row.gaps'),
    !copy && !gaps && sermon && !sermon.isNew && t('importLog.row.linked'),
    !copy && !engagement && t('importLog.row.onlySermon'),
  );

const LogRow = memo(function Row(props) {
  const {item, isTicked, onTick, onCorrect} = props;
  const {row, engagement} = item;
  const title = item.title ?? t('importLog.row.noSermon');
  const note = noteOn(item);
  const when = row.date ? formatDay(row.date) : t('importing.entry.noDate');
  return (
    <TickCard
      label={title}
      detail={[mainPassage(row.references)?.label, when, row.time]
        .filter(Boolean)
        .join(' · ')}
      checked={isTicked}
      disabled={Boolean(item.problem)}
      onChange={(isOn) => onTick(item, isOn)}
      testID="import.log.row"
      action={
        <IconAction
          icon="pencil-outline"
          label={t('importLog.row.correct', {title, line: row.line})}
          onPress={() => onCorrect(item)}
        />
      }
    >
      <Findings
        place={engagement ? placeName(engagement) : row.church}
        fee={engagement && feeText(engagement)}
        occasion={row.occasion}
        series={row.series}
        themes={row.themes}
      />
      {note && (
        <BodyText small tone={item.problem ? 'error' : 'accent'}>
          {note}
        </BodyText>
      )}
    </TickCard>
  );
});

function LogReview(props) {
  const review = useLogReview(props.batch, props.library);
  const {items, ticked, form} = review;
  const [corrected, setCorrected] = useState(null);
  return (
    <ReviewPage
      testID="import.log"
      form={form}
      problem={review.problem}
      confirmLabel={t('importLog.review.confirm', {count: ticked.size})}
      isEmpty={!ticked.size}
      onConfirm={review.confirm}
      onDiscard={review.discard}
      list={{
        data: items,
        keyExtractor: keyOf,
        ListHeaderComponent: <LogHeader review={review} />,
        renderItem: ({item}) => (
          <LogRow
            item={item}
            isTicked={ticked.has(item)}
            onTick={review.tick}
            onCorrect={setCorrected}
          />
        ),
      }}
    >
      {corrected && (
        <EntryPopup
          entry={{
            ...corrected.row,
            number: corrected.key,
            title: corrected.title,
            passage: mainPassage(corrected.row.references)?.label,
          }}
          saving={review.correcting}
          onClose={() => setCorrected(null)}
        />
      )}
    </ReviewPage>
  );
}

export default function LogStep(props) {
  const library = useLogLibrary();
  return library.data ? (
    <LogReview batch={props.batch} library={library.data} />
  ) : (
    <Page title={t('importing.review.title')}>
      <QueryState query={library} />
    </Page>
  );
}
