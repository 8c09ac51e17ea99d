import {StyleSheet} from 'react-native';
import ActionButton from '../../components/buttons/ActionButton.js';
import Touchable from '../../components/buttons/Touchable.js';
import WrapRow from '../../components/layout/WrapRow.js';
import BodyText from '../../components/text/BodyText.js';
import Icon from '../../components/text/Icon.js';
import {t} from '../../logic/wording/index.js';

const tool = (icon, label, onPress) => (
  <Touchable label={label} onPress={onPress} style={styles.tool}>
    <Icon name={icon} size={24} />
    <BodyText small tone="accent">
      {label}
    </BodyText>
  </Touchable>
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
        {tool('lightbulb-on-outline', t('studyHelp.title'), page.study.open)}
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
  tool: {alignItems: 'center', flexGrow: 1, paddingVertical: 4},
});
