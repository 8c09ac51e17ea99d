import {StyleSheet} from 'react-native';
import ActionButton from '../../components/buttons/ActionButton.js';
import Tag from '../../components/buttons/Tag.js';
import WrapRow from '../../components/layout/WrapRow.js';
import {t} from '../../logic/wording/index.js';

export default function SermonActions(props) {
  const {detail, page} = props;
  const isArchived = detail.status === 'archived';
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
        {detail.status === 'draft' && (
          <Tag
            icon="check"
            label={t('sermonDetail.markReady')}
            onPress={page.markReady}
          />
        )}
        <Tag
          icon="lightbulb-on-outline"
          label={t('studyHelp.title')}
          onPress={page.study.open}
        />
        <Tag
          icon="content-copy"
          label={t('sermonDetail.duplicate')}
          onPress={page.open.duplicate}
        />
        <Tag
          icon={isArchived ? 'archive-arrow-up-outline' : 'archive-outline'}
          label={t(
            isArchived ? 'sermonDetail.unarchive' : 'sermonDetail.archive',
          )}
          onPress={page.toggleArchived}
        />
      </WrapRow>
    </>
  );
}

const styles = StyleSheet.create({main: {flexGrow: 1}});
