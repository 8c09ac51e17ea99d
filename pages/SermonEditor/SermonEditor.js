import {StyleSheet, useWindowDimensions, View} from 'react-native';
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
import {formatMoment} from '../../logic/engagements/localTime.js';
import {t} from '../../logic/wording/index.js';
import {metrics} from '../../styles/metrics.js';
import ManuscriptWriter from './ManuscriptWriter.js';
import SermonFields from './SermonFields.js';
import {useOpening, useSermonEditor} from './useSermonEditor.js';

// A tablet held upright.
const WIDTH_FOR_TWO_COLUMNS = 720;

/** The sermon's other drafts. Opening one leaves this one waiting in its place. */
function OtherDrafts(props) {
  const {draft, openOther, uses24HourClock} = props.editor;
  return draft.others.map((other) => (
    <Notice
      key={other.copy_id}
      testID="sermonEditor.otherDraft"
      tone="warning"
      message={t('sermonEditor.draft.other', {
        device: other.device_name || t('sermonEditor.draft.thisDevice'),
        when: formatMoment(other.written_at, uses24HourClock),
      })}
    >
      {!draft.problem && (
        <ActionButton
          small
          kind="secondary"
          label={t('sermonEditor.draft.openOther')}
          onPress={() => openOther(other)}
        />
      )}
    </Notice>
  ));
}

function FormNotices(props) {
  const {editor, opening, isRestored} = props;
  const {draft, discard, isSaving} = editor;
  const device = opening.source?.device_name;
  const restored = device
    ? t('sermonEditor.draft.restoredFrom', {device})
    : t('sermonEditor.draft.restored');
  const change = !isSaving && draft.changeElsewhere;
  return (
    <>
      <Notice testID="sermonEditor.restored" message={isRestored && restored}>
        <WrapRow>
          {opening.isUnasked && !draft.problem && (
            <ActionButton
              small
              kind="secondary"
              label={t('sermonEditor.draft.startAnother')}
              onPress={editor.startAnother}
            />
          )}
          <ActionButton
            small
            kind="danger"
            label={t('sermonEditor.draft.discard')}
            onPress={discard.ask}
          />
        </WrapRow>
      </Notice>
      <Notice
        testID="sermonEditor.changedElsewhere"
        tone="warning"
        message={change && t(`sermonEditor.${change}`)}
      />
      <Notice
        message={opening.leavesOutFiles && t('sermonEditor.leavesOutFiles')}
      />
    </>
  );
}

function EditorPopups(props) {
  const {editor} = props;
  const {discard, draft, exit} = editor;
  return (
    <>
      <StudyHelpPopup {...editor.study.popup} />
      <ConfirmPopup
        visible={discard.isAsking}
        title={t('sermonEditor.draft.discardTitle')}
        message={t(
          draft.isNew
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
  const {opening, reopen} = props;
  const editor = useSermonEditor(opening, reopen);
  const {control, draft, manuscript} = editor;
  const isWide = useWindowDimensions().width >= WIDTH_FOR_TWO_COLUMNS;
  const isRestored = opening.isRestored && draft.hasDraft && !draft.hasSaved;
  const keeping = draft.hasDraft ? 'kept' : draft.hasSaved && 'saved';
  const formTitle = draft.isNew
    ? 'sermonEditor.newTitle'
    : 'sermonEditor.editTitle';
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
          <FormNotices
            editor={editor}
            opening={opening}
            isRestored={isRestored}
          />
          {!manuscript.isOpen && <OtherDrafts editor={editor} />}
          <SermonFields
            control={control}
            choices={editor.choices}
            manuscript={manuscript}
          />
          <BelowTheFold>
            <AttachmentPanel
              editable
              attachments={draft.attachments}
              testID="sermonEditor.attachments"
            />
            {draft.hasDraft && !isRestored && (
              <ActionButton
                kind="danger"
                label={t('sermonEditor.draft.discard')}
                onPress={editor.discard.ask}
              />
            )}
          </BelowTheFold>
        </FieldScroller>
      </View>
      {manuscript.isOpen && draft.others.length > 0 && (
        <View style={styles.notices}>
          <OtherDrafts editor={editor} />
        </View>
      )}
      {manuscript.isOpen && (
        <ManuscriptWriter
          control={control}
          manuscript={manuscript}
          isWide={isWide}
          keeping={!draft.problem && keeping}
        />
      )}
      <EditorPopups editor={editor} />
    </Page>
  );
}

export default function SermonEditor(props) {
  const {route} = props;
  const {opening, visitId, reopen} = useOpening(route.params);
  if (opening.data) {
    return <EditorForm key={visitId} opening={opening.data} reopen={reopen} />;
  }
  return (
    <Page title={t('sermonDetail.title')} scroll={false}>
      <QueryState query={opening} />
    </Page>
  );
}

const styles = StyleSheet.create({
  form: {flex: 1},
  notices: {gap: metrics.space, padding: metrics.space},
  hidden: {display: 'none'},
});
