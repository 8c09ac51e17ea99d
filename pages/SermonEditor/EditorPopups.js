import ConfirmPopup from '../../components/popups/ConfirmPopup.js';
import StudyHelpPopup from '../../components/popups/StudyHelpPopup.js';
import {t} from '../../logic/wording/index.js';

export default function EditorPopups(props) {
  const {editor, isNew} = props;
  const {discard, draft, exit} = editor;
  return (
    <>
      <StudyHelpPopup {...editor.study.popup} />
      <ConfirmPopup
        visible={discard.isAsking}
        title={t('sermonEditor.draft.discardTitle')}
        message={t(
          isNew
            ? 'sermonEditor.draft.discardNew'
            : 'sermonEditor.draft.discardChanges',
        )}
        confirmLabel={t('sermonEditor.draft.discardConfirm')}
        cancelLabel={t('sermonEditor.draft.keepWriting')}
        busy={discard.isBusy}
        error={discard.problem}
        onConfirm={discard.confirm}
        onClose={discard.cancel}
      />
      {exit.isAsking && (
        <ConfirmPopup
          title={t('sermonEditor.draft.leaveTitle')}
          message={t('sermonEditor.draft.notKept', {
            cause: draft.problem ?? '',
          })}
          confirmLabel={t('sermonEditor.draft.leaveConfirm')}
          cancelLabel={t('sermonEditor.draft.keepWriting')}
          onConfirm={exit.leaveAnyway}
          onClose={exit.stay}
        />
      )}
    </>
  );
}
