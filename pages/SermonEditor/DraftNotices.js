import ActionButton from '../../components/buttons/ActionButton.js';
import Notice from '../../components/cards/Notice.js';
import WrapRow from '../../components/layout/WrapRow.js';
import {t} from '../../logic/wording/index.js';

export default function DraftNotices(props) {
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
