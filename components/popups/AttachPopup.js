import {useState} from 'react';
import {LIMITS, megabytes} from '../../logic/contract/limits.js';
import {t} from '../../logic/wording/index.js';
import MenuRow from '../cards/MenuRow.js';
import Popup from './Popup.js';

const CHOICES = [
  {kind: 'manuscript', icon: 'file-document-outline', word: 'document'},
  {kind: 'flyer', icon: 'image-outline', word: 'image'},
];

export default function AttachPopup(props) {
  const {onChoose, onClose, testID} = props;
  const [isChoosing, setIsChoosing] = useState(false);
  const limit = megabytes(LIMITS.attachmentBytes);

  // It stays open until the files are copied, so that no second picker can be asked for.
  async function choose(kind) {
    setIsChoosing(true);
    await onChoose(kind);
    onClose();
  }

  return (
    <Popup
      hasCards
      title={t('attachments.attach')}
      onClose={onClose}
      testID={testID}
    >
      {CHOICES.map(({kind, icon, word}) => (
        <MenuRow
          key={kind}
          icon={icon}
          label={t(`attachments.${word}`)}
          detail={t(`attachments.${word}Hint`, {limit})}
          disabled={isChoosing}
          onPress={() => choose(kind)}
          testID={`${testID}.${word}`}
        />
      ))}
    </Popup>
  );
}
