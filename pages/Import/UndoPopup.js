import ConfirmPopup from '../../components/popups/ConfirmPopup.js';
import {counted, sentences} from '../../logic/import/phrases.js';
import {t} from '../../logic/wording/index.js';

export default function UndoPopup(props) {
  const {question, isBusy, problem, confirm, dismiss} = props.undo;
  return (
    <ConfirmPopup
      title={t('importing.undo.title')}
      message={sentences(
        t('importing.undo.willRemove', {count: question.removed}),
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
