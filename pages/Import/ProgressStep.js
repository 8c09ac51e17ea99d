import ActionButton from '../../components/buttons/ActionButton.js';
import Card from '../../components/cards/Card.js';
import Page from '../../components/layout/Page.js';
import Progress from '../../components/layout/Progress.js';
import BodyText from '../../components/text/BodyText.js';
import {formatCount, t} from '../../logic/wording/index.js';

export default function ProgressStep(props) {
  const {progress, onStop} = props;
  const {job, done, total} = progress;
  const title = t(`importing.progress.${job}`);
  return (
    <Page title={t('importing.title')} testID="import.progress">
      <Card title={title}>
        <Progress label={title} share={done / total} />
        <BodyText bold>
          {t('importing.progress.count', {
            done: formatCount(done),
            total: formatCount(total),
          })}
        </BodyText>
        <BodyText small tone="quiet">
          {t(`importing.progress.${job}Hint`)}
        </BodyText>
        <ActionButton
          kind="secondary"
          label={t(
            job === 'reading' ? 'common.cancel' : 'importing.progress.stop',
          )}
          onPress={onStop}
        />
      </Card>
    </Page>
  );
}
