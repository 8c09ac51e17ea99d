import ActionButton from '../../components/buttons/ActionButton.js';
import Card from '../../components/cards/Card.js';
import Notice from '../../components/cards/Notice.js';
import {SYNC_ICONS} from '../../components/cards/SyncBanner.js';
import Progress from '../../components/layout/Progress.js';
import WrapRow from '../../components/layout/WrapRow.js';
import BodyText from '../../components/text/BodyText.js';
import Heading from '../../components/text/Heading.js';
import Icon from '../../components/text/Icon.js';
import {describeFailedUploads} from '../../logic/syncStatus.js';
import {t} from '../../logic/wording/index.js';

export default function SyncCard(props) {
  const {status, failedUploads, isBusy, onSync, onShowRefused} = props;
  return (
    <Card testID="settings.sync">
      <WrapRow>
        <Icon name={SYNC_ICONS[status.state]} />
        <Heading>{status.title}</Heading>
      </WrapRow>
      {Boolean(status.detail) && <BodyText>{status.detail}</BodyText>}
      <Notice tone="error" message={describeFailedUploads(failedUploads)} />
      {status.progress !== null && (
        <Progress label={status.title} share={status.progress} />
      )}
      <BodyText small tone="quiet">
        {status.lastSynced}
      </BodyText>
      <ActionButton
        icon="sync"
        label={t('settings.sync.now')}
        busy={isBusy}
        onPress={onSync}
      />
      {status.rejected > 0 && (
        <ActionButton
          kind="danger"
          label={t('settings.refused.open')}
          onPress={onShowRefused}
        />
      )}
    </Card>
  );
}
