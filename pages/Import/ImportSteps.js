import ActionButton from '../../components/buttons/ActionButton.js';
import Card from '../../components/cards/Card.js';
import EmptyState from '../../components/layout/EmptyState.js';
import Page from '../../components/layout/Page.js';
import Progress from '../../components/layout/Progress.js';
import ConfirmPopup from '../../components/popups/ConfirmPopup.js';
import DiscardPopup from '../../components/popups/DiscardPopup.js';
import BodyText from '../../components/text/BodyText.js';
import {counted, sentences} from '../../logic/import/phrases.js';
import {formatCount, t} from '../../logic/wording/index.js';
import EncodingPopup from './EncodingPopup.js';
import LogStep from './LogStep.js';
import ProposalStep from './ProposalStep.js';
import ReviewStep from './ReviewStep.js';
import StartStep from './StartStep.js';
import {useImport} from './useImport.js';

function ProgressStep(props) {
  const {progress, onStop} = props;
  const {job, done, total} = progress;
  const title = t(`importing.progress.${job}`);
  return (
    <Page title={t('importing.title')} testID="import.progress">
      <Card title={title}>
        <Progress label={title} share={done / total} />
        <BodyText bold>
          {job === 'restoring'
            ? `${Math.floor((done / total) * 100)}%`
            : t('importing.progress.count', {
                done: formatCount(done),
                total: formatCount(total),
              })}
        </BodyText>
        <BodyText small tone="quiet">
          {t(`importing.progress.${job}Hint`)}
        </BodyText>
        <ActionButton
          kind="secondary"
          label={t(
            job === 'reading' ? 'common.cancel' : 'importing.progress.stop',
          )}
          onPress={onStop}
        />
      </Card>
    </Page>
  );
}

function FinishedStep(props) {
  const {result, onDone, onMore, onUndo} = props;
  return (
    <Page title={t('importing.title')} testID="import.finished">
      <EmptyState
        icon="check-circle-outline"
        title={t('importing.finished.title', {count: result.sermons})}
        hint={sentences(
          counted('finished.engagements', result.engagements),
          counted('finished.leftOut', result.leftOut),
          ...[
            'joined',
            'filled',
            'rowsLeftOut',
            'keptPrivate',
            'isProfileAdded',
            'isStopped',
          ].map((name) => counted(`finished.${name}`, Number(result[name]))),
          t('importing.finished.hint'),
        )}
      >
        <ActionButton label={t('common.done')} onPress={onDone} />
        <ActionButton
          kind="secondary"
          label={t('importing.finished.more')}
          onPress={onMore}
        />
        <ActionButton
          kind="plain"
          label={t('importing.undo.thisOne')}
          onPress={onUndo}
        />
      </EmptyState>
    </Page>
  );
}

function UndoPopup(props) {
  const {question, isBusy, problem, confirm, dismiss} = props.undo;
  return (
    <ConfirmPopup
      title={t('importing.undo.title')}
      message={sentences(
        counted('undo.willRemove', question.removed),
        counted('undo.willRemoveEngagements', question.engagements),
        counted('undo.willEmpty', question.filled),
        question.removed + question.engagements + question.filled === 0 &&
          t('importing.undo.nothing'),
        counted('undo.willKeep', question.kept),
      )}
      confirmLabel={t('importing.undo.confirm')}
      busy={isBusy}
      error={problem}
      onConfirm={confirm}
      onClose={dismiss}
      testID="import.undo"
    />
  );
}

export default function ImportSteps() {
  const {step, start, single, batch, undo, leaving, encoding, close} =
    useImport();
  return (
    <>
      {step === 'start' && <StartStep start={start} undo={undo} />}
      {step === 'proposal' && <ProposalStep single={single} />}
      {step === 'progress' && (
        <ProgressStep progress={batch.progress} onStop={batch.stop} />
      )}
      {step === 'review' && <ReviewStep batch={batch} />}
      {step === 'log' && <LogStep batch={batch} />}
      {step === 'finished' && (
        <FinishedStep
          result={batch.result}
          onDone={close}
          onMore={batch.clearResult}
          onUndo={() => undo.ask(batch.result.id)}
        />
      )}
      {encoding && <EncodingPopup {...encoding} />}
      {undo.question && <UndoPopup undo={undo} />}
      <DiscardPopup {...(step === 'proposal' ? single.leaving : leaving)} />
    </>
  );
}
