import ActionButton from '../../components/buttons/ActionButton.js';
import Notice from '../../components/cards/Notice.js';
import {t} from '../../logic/wording/index.js';

export default function DetailNotices(props) {
  const {versions, page} = props;
  return (
    <>
      <Notice tone="error" message={page.problem} />
      <Notice
        testID="sermonDetail.versionsNotice"
        tone="warning"
        message={versions.unreviewed > 0 && t('sermonDetail.versionsWaiting')}
      >
        <ActionButton
          small
          kind="secondary"
          label={t('sermonDetail.reviewVersions')}
          onPress={page.open.versions}
        />
      </Notice>
      <Notice message={page.hasDraft && t('sermonDetail.draftWaiting')}>
        <ActionButton
          small
          kind="secondary"
          label={t('sermonDetail.continueDraft')}
          onPress={page.open.edit}
        />
      </Notice>
    </>
  );
}
