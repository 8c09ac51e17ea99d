import {useRef, useState} from 'react';
import {FlatList} from 'react-native';
import ActionButton from '../../components/buttons/ActionButton.js';
import IconAction from '../../components/buttons/IconAction.js';
import Notice from '../../components/cards/Notice.js';
import Page, {pageContent} from '../../components/layout/Page.js';
import QueryState from '../../components/layout/QueryState.js';
import ConfirmPopup from '../../components/popups/ConfirmPopup.js';
import Popup from '../../components/popups/Popup.js';
import BodyText from '../../components/text/BodyText.js';
import {withFileName} from '../../logic/import/importError.js';
import {t} from '../../logic/wording/index.js';
import EncodingPopup from './EncodingPopup.js';
import EntryPopup from './EntryPopup.js';
import EntryRow from './EntryRow.js';
import ReviewHeader from './ReviewHeader.js';
import TickList from './TickList.js';
import {useReview} from './useReview.js';

const keyOf = ({number}) => String(number);

function FailuresPopup(props) {
  const {data, loadMore, show} = props.failures;
  return (
    <Popup
      title={t('importing.review.failedTitle')}
      scroll={false}
      onClose={() => show(false)}
      testID="import.failures"
    >
      <FlatList
        data={data}
        keyExtractor={keyOf}
        onEndReached={loadMore}
        contentContainerStyle={pageContent}
        tabIndex={0}
        renderItem={({item: {note, file_name}}) => (
          <BodyText small testID="import.failure">
            {withFileName({message: note}, file_name).message}
          </BodyText>
        )}
      />
    </Popup>
  );
}

export default function ReviewStep(props) {
  const review = useReview(props.batch);
  const {entries, summary, form, answers, failures, encoding} = review;
  const list = useRef(null);
  const [corrected, setCorrected] = useState(null);
  const [isDiscarding, setDiscarding] = useState(false);
  const {sermons = 0, repeats = 0} = summary.data ?? {};
  const count = sermons || (answers.isRecorded ? repeats : 0);
  const isUnanswered = Object.keys(form.formState.errors).length > 0;
  const action = sermons || !count ? 'confirm' : 'confirmRepeats';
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
            message={
              review.problem ??
              (isUnanswered && t('importing.review.unanswered'))
            }
          />
          <ActionButton
            label={t(`importing.review.${action}`, {count})}
            disabled={count === 0}
            onPress={form.handleSubmit(review.confirm, () =>
              list.current.scrollToOffset({offset: 0}),
            )}
            testID="import.review.confirm"
          />
        </>
      }
    >
      <QueryState query={summary}>
        {(counts) => (
          <TickList
            ref={list}
            data={entries.data}
            keyExtractor={keyOf}
            onEndReached={entries.loadMore}
            ListHeaderComponent={
              <ReviewHeader review={review} summary={counts} />
            }
            renderItem={({item}) => (
              <EntryRow
                entry={item}
                answers={answers}
                onChoose={review.correcting.mutate}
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
      {failures.isShown && <FailuresPopup failures={failures} />}
      {encoding && <EncodingPopup {...encoding} />}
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
