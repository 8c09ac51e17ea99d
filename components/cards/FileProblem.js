import {Linking} from 'react-native';
import {t} from '../../logic/wording/index.js';
import ActionButton from '../buttons/ActionButton.js';
import Notice from './Notice.js';

/** Why a file was not added or opened, with the way to Settings if that is the cure. */
export default function FileProblem(props) {
  const {problem} = props;
  return (
    <Notice tone="error" message={problem?.message}>
      {problem?.code === 'photos_denied' && (
        <ActionButton
          small
          kind="secondary"
          label={t('attachments.openSettings')}
          onPress={() => Linking.openSettings()}
        />
      )}
    </Notice>
  );
}
