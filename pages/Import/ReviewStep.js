import {useState} from 'react';
import {FlatList} from 'react-native';
import {pageContent} from '../../components/layout/Page.js';
import Popup from '../../components/popups/Popup.js';
import BodyText from '../../components/text/BodyText.js';
import {withFileName} from '../../logic/import/importError.js';
import {t} from '../../logic/wording/index.js';
import EncodingPopup from './EncodingPopup.js';
import EntryPopup from './EntryPopup.js';
import EntryRow from './EntryRow.js';
import ReviewHeader from './ReviewHeader.js';
import {ReviewPage} from './TickList.js';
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
  const [corrected, setCorrected] = useState(null);
  const {sermons = 0, repeats = 0} = summary.data ?? {};
  const count = sermons || (answers.isRecorded ? repeats : 0);
  const action = sermons || !count ? 'confirm' : 'confirmRepeats';
  return (
    <ReviewPage
      testID="import.review"
      query={summary}
      form={form}
      problem={review.problem}
      confirmLabel={t(`importing.review.${action}`, {count})}
      isEmpty={count === 0}
      onConfirm={review.confirm}
      onDiscard={review.discard}
      list={{
        data: entries.data,
        keyExtractor: keyOf,
        onEndReached: entries.loadMore,
        ListHeaderComponent: (
          <ReviewHeader review={review} summary={summary.data} />
        ),
        renderItem: ({item}) => (
          <EntryRow
            entry={item}
            answers={answers}
            onChoose={review.correcting.mutate}
            onTick={review.tick}
            onCorrect={setCorrected}
          />
        ),
      }}
    >
      {corrected && (
        <EntryPopup
          entry={corrected}
          saving={review.correcting}
          onClose={() => setCorrected(null)}
        />
      )}
      {failures.isShown && <FailuresPopup failures={failures} />}
      {encoding && <EncodingPopup {...encoding} />}
    </ReviewPage>
  );
}
