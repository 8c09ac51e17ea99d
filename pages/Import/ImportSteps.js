import DiscardPopup from '../../components/popups/DiscardPopup.js';
import EncodingPopup from './EncodingPopup.js';
import FinishedStep from './FinishedStep.js';
import ProgressStep from './ProgressStep.js';
import ProposalStep from './ProposalStep.js';
import ReviewStep from './ReviewStep.js';
import StartStep from './StartStep.js';
import UndoPopup from './UndoPopup.js';
import useImport from './useImport.js';

export default function ImportSteps() {
  const {step, start, single, batch, review, undo, encoding, leaving, close} =
    useImport();
  return (
    <>
      {step === 'start' && <StartStep start={start} undo={undo} />}
      {step === 'proposal' && <ProposalStep single={single} />}
      {step === 'progress' && (
        <ProgressStep progress={batch.progress} onStop={batch.stop} />
      )}
      {step === 'review' && <ReviewStep review={review} />}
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
