import {StyleSheet} from 'react-native';
import ActionButton from '../../components/buttons/ActionButton.js';
import WrapRow from '../../components/layout/WrapRow.js';
import {t} from '../../logic/wording/index.js';
import SermonTool from './SermonTool.js';
import StudyTool from './StudyTool.js';

const tool = (icon, label, onPress) => (
  <SermonTool icon={icon} label={label} onPress={onPress} />
);

export default function SermonActions(props) {
  const {detail, page} = props;
  return (
    <>
      <WrapRow>
        <ActionButton
          icon="lectern"
          label={t('sermonDetail.preach')}
          onPress={page.open.preach}
          style={styles.main}
        />
        <ActionButton
          kind="secondary"
          icon="calendar-plus"
          label={t('sermonDetail.addEngagement')}
          onPress={page.open.addEngagement}
          style={styles.main}
        />
      </WrapRow>
      <WrapRow>
        {detail.status === 'draft' &&
          tool(
            'check-circle-outline',
            t('sermonDetail.markReady'),
            page.markReady,
          )}
        <StudyTool sermon={detail.sermon} onOpenSermon={page.open.sermon} />
        {tool('content-copy', t('sermonDetail.duplicate'), page.open.duplicate)}
        {detail.status === 'archived'
          ? tool(
              'archive-arrow-up-outline',
              t('sermonDetail.unarchive'),
              page.toggleArchived,
            )
          : tool(
              'archive-outline',
              t('sermonDetail.archive'),
              page.toggleArchived,
            )}
      </WrapRow>
    </>
  );
}

const styles = StyleSheet.create({
  main: {flexGrow: 1},
});
