import ActionButton from '../../components/buttons/ActionButton.js';
import EmptyState from '../../components/layout/EmptyState.js';
import Page from '../../components/layout/Page.js';
import {counted, sentences} from '../../logic/import/phrases.js';
import {t} from '../../logic/wording/index.js';

export default function FinishedStep(props) {
  const {result, onDone, onMore, onUndo} = props;
  return (
    <Page title={t('importing.title')} testID="import.finished">
      <EmptyState
        icon="check-circle-outline"
        title={t('importing.finished.title', {count: result.sermons})}
        hint={sentences(
          counted('finished.engagements', result.engagements),
          counted('finished.leftOut', result.leftOut),
          t('importing.finished.hint'),
        )}
      >
        <ActionButton label={t('common.done')} onPress={onDone} />
        <ActionButton
          kind="secondary"
          label={t('importing.finished.more')}
          onPress={onMore}
        />
        <ActionButton
          kind="plain"
          label={t('importing.undo.thisOne')}
          onPress={onUndo}
        />
      </EmptyState>
    </Page>
  );
}
