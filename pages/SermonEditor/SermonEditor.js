import {StyleSheet, View} from 'react-native';
import ActionButton from '../../components/buttons/ActionButton.js';
import IconAction from '../../components/buttons/IconAction.js';
import SaveButton from '../../components/buttons/SaveButton.js';
import AttachmentPanel from '../../components/cards/AttachmentPanel.js';
import Notice from '../../components/cards/Notice.js';
import BelowTheFold from '../../components/layout/BelowTheFold.js';
import FieldScroller from '../../components/layout/FieldScroller.js';
import Page, {pageContent} from '../../components/layout/Page.js';
import QueryState from '../../components/layout/QueryState.js';
import WrapRow from '../../components/layout/WrapRow.js';
import ConfirmPopup from '../../components/popups/ConfirmPopup.js';
import StudyHelpPopup from '../../components/popups/StudyHelpPopup.js';
import {t} from '../../logic/wording/index.js';
import ManuscriptWriter from './ManuscriptWriter.js';
import SermonFields from './SermonFields.js';
import {useEditorForm} from './useEditorForm.js';
import {useSermonEditor} from './useSermonEditor.js';

function DraftNotices(props) {
  const {isRestored, changeElsewhere, onDiscard, onStartAnother} = props;
  return (
    <>
      <Notice
        testID="sermonEditor.restored"
        message={isRestored && t('sermonEditor.draft.restored')}
      >
        <WrapRow>
          {onStartAnother && (
            <ActionButton
              small
              kind="secondary"
              label={t('sermonEditor.draft.startAnother')}
              onPress={onStartAnother}
            />
          )}
          <ActionButton
            small
            kind="danger"
            label={t('sermonEditor.draft.discard')}
            onPress={onDiscard}
          />
        </WrapRow>
      </Notice>
      <Notice
        testID="sermonEditor.changedElsewhere"
        tone="warning"
        message={changeElsewhere && t(`sermonEditor.${changeElsewhere}`)}
      />
    </>
  );
}

function EditorPopups(props) {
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

const LABELS = {
  scripture: 'common.fields.label',
  themes: 'sermonEditor.themes.label',
};

function problemOf({saveProblem, faultyFields, draft}) {
  if (faultyFields.length) {
    const fields = faultyFields
      .map((name) => t(LABELS[name] ?? `common.fields.${name}`))
      .join(', ');
    return t('sermonEditor.notSaved', {fields});
  }
  return (
    saveProblem ??
    (draft.problem && t('sermonEditor.draft.notKept', {cause: draft.problem}))
  );
}

function EditorForm(props) {
  const {opening, onStartAnother} = props;
  const editor = useEditorForm(opening);
  const {control, draft, manuscript} = editor;
  const isNew = opening.origin !== 'saved';
  const formTitle = isNew ? 'sermonEditor.newTitle' : 'sermonEditor.editTitle';
  const problem = problemOf(editor);
  return (
    <Page
      testID="sermonEditor"
      scroll={false}
      title={t(manuscript.isOpen ? 'common.fields.manuscript' : formTitle)}
      actions={
        <>
          <IconAction
            icon="lightbulb-on-outline"
            label={t('studyHelp.title')}
            onPress={editor.study.open}
          />
          <SaveButton
            testID="sermonEditor.save"
            busy={editor.isSaving}
            onPress={editor.save}
          />
        </>
      }
      footer={
        problem && (
          <Notice
            testID="sermonEditor.problem"
            tone="error"
            message={problem}
          />
        )
      }
    >
      <View style={manuscript.isOpen ? styles.hidden : styles.form}>
        <FieldScroller contentContainerStyle={pageContent}>
          <DraftNotices
            isRestored={Boolean(opening.stored) && draft.hasDraft}
            changeElsewhere={editor.changeElsewhere}
            onDiscard={editor.discard.ask}
            onStartAnother={!draft.problem && onStartAnother}
          />
          <SermonFields
            control={control}
            choices={editor.choices}
            manuscript={manuscript}
          />
          <BelowTheFold>
            <AttachmentPanel
              editable
              attachments={editor.attachments}
              testID="sermonEditor.attachments"
            />
            {draft.hasDraft && !opening.stored && (
              <ActionButton
                kind="danger"
                label={t('sermonEditor.draft.discard')}
                onPress={editor.discard.ask}
              />
            )}
          </BelowTheFold>
        </FieldScroller>
      </View>
      {manuscript.isOpen && (
        <ManuscriptWriter
          control={control}
          manuscript={manuscript}
          isKept={draft.hasDraft && !draft.problem}
        />
      )}
      <EditorPopups editor={editor} isNew={isNew} />
    </Page>
  );
}

export default function SermonEditor(props) {
  const {route} = props;
  const {opening, startAnother} = useSermonEditor(route.params);
  if (opening.data) {
    return (
      <EditorForm
        key={opening.data.id}
        opening={opening.data}
        onStartAnother={route.params?.sermonId ? null : startAnother}
      />
    );
  }
  return (
    <Page title={t('sermonDetail.title')}>
      <QueryState query={opening} />
    </Page>
  );
}

const styles = StyleSheet.create({
  form: {flex: 1},
  hidden: {display: 'none'},
});
