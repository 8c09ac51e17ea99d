import {useState} from 'react';
import {t} from '../../logic/wording/index.js';
import ActionButton from '../buttons/ActionButton.js';
import AttachPopup from '../popups/AttachPopup.js';
import ConfirmPopup from '../popups/ConfirmPopup.js';
import BodyText from '../text/BodyText.js';
import AttachmentRow from './AttachmentRow.js';
import Card from './Card.js';
import FileProblem from './FileProblem.js';

/** A sermon's files, from `useAttachments`. Unless `editable`, it shows nothing without any. */
export default function AttachmentPanel(props) {
  const {attachments, editable, testID = 'attachments'} = props;
  const {items, problems, add, open, remove, retry} = attachments;
  const [isAttaching, setIsAttaching] = useState(false);
  const [toRemove, setToRemove] = useState(null);
  if (!editable && !items.length && !problems.length) {
    return null;
  }

  async function confirmRemoval() {
    await remove(toRemove);
    setToRemove(null);
  }

  return (
    <Card title={t('attachments.title')} testID={testID}>
      {editable && !items.length && (
        <BodyText small tone="quiet">
          {t('attachments.none')}
        </BodyText>
      )}
      {items.map((item) => (
        <AttachmentRow
          key={item.id}
          item={item}
          onOpen={open}
          onRetry={retry}
          onRemove={editable ? setToRemove : undefined}
          testID={`${testID}.${item.kind}`}
        />
      ))}
      {problems.map((problem, index) => (
        <FileProblem key={index} problem={problem} />
      ))}
      {editable && (
        <ActionButton
          kind="secondary"
          icon="paperclip"
          label={t('attachments.attach')}
          onPress={() => setIsAttaching(true)}
          testID={`${testID}.attach`}
        />
      )}
      {isAttaching && (
        <AttachPopup
          onChoose={add}
          onClose={() => setIsAttaching(false)}
          testID={`${testID}.choices`}
        />
      )}
      {toRemove && (
        <ConfirmPopup
          title={t('attachments.removeTitle')}
          message={t('attachments.removeQuestion', {name: toRemove.file_name})}
          confirmLabel={t('attachments.removeConfirm')}
          onConfirm={confirmRemoval}
          onClose={() => setToRemove(null)}
        />
      )}
    </Card>
  );
}
