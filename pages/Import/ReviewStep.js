import {useRef, useState} from 'react';
import {useWatch} from 'react-hook-form';
import ActionButton from '../../components/buttons/ActionButton.js';
import IconAction from '../../components/buttons/IconAction.js';
import Notice from '../../components/cards/Notice.js';
import Page from '../../components/layout/Page.js';
import QueryState from '../../components/layout/QueryState.js';
import ConfirmPopup from '../../components/popups/ConfirmPopup.js';
import {t} from '../../logic/wording/index.js';
import EntryPopup from './EntryPopup.js';
import EntryRow from './EntryRow.js';
import ReviewHeader from './ReviewHeader.js';
import StepList from './StepList.js';

export default function ReviewStep(props) {
  const {review} = props;
  const {entries, summary, form} = review;
  const list = useRef(null);
  const [corrected, setCorrected] = useState(null);
  const [isDiscarding, setDiscarding] = useState(false);
  const dateOrder = useWatch({control: form.control, name: 'dateOrder'});
  const count = summary.data?.ticked ?? 0;
  return (
    <Page
      title={t('importing.review.title')}
      scroll={false}
      testID="import.review"
      actions={
        <IconAction
          icon="trash-can-outline"
          label={t('importing.review.discard')}
          onPress={() => setDiscarding(true)}
        />
      }
      footer={
        <>
          <Notice
            tone="error"
            message={review.problem ?? entries.error?.message}
          />
          <ActionButton
            label={t('importing.review.confirm', {count})}
            disabled={count === 0}
            onPress={form.handleSubmit(
              (answers) => review.confirm(answers),
              () => list.current.scrollToOffset({offset: 0}),
            )}
            testID="import.review.confirm"
          />
        </>
      }
    >
      <QueryState query={summary}>
        {(counts) => (
          <StepList
            ref={list}
            data={entries.data}
            keyExtractor={({number}) => String(number)}
            onEndReached={entries.loadMore}
            ListHeaderComponent={
              <ReviewHeader review={review} summary={counts} />
            }
            renderItem={({item}) => (
              <EntryRow
                entry={item}
                dateOrder={dateOrder}
                onTick={review.tick}
                onCorrect={setCorrected}
              />
            )}
          />
        )}
      </QueryState>
      {corrected && (
        <EntryPopup
          entry={corrected}
          saving={review.correcting}
          onClose={() => setCorrected(null)}
        />
      )}
      <ConfirmPopup
        visible={isDiscarding}
        title={t('importing.review.discardTitle')}
        message={t('importing.review.discardMessage')}
        confirmLabel={t('importing.review.discardConfirm')}
        onConfirm={review.discard}
        onClose={() => setDiscarding(false)}
      />
    </Page>
  );
}
