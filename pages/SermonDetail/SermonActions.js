import {StyleSheet} from 'react-native';
import ActionButton from '../../components/buttons/ActionButton.js';
import Touchable from '../../components/buttons/Touchable.js';
import WrapRow from '../../components/layout/WrapRow.js';
import StudyHelpPopup from '../../components/popups/StudyHelpPopup.js';
import BodyText from '../../components/text/BodyText.js';
import Icon from '../../components/text/Icon.js';
import {t} from '../../logic/wording/index.js';
import {useDetailStudy} from './useSermonDetail.js';

/** A lesser action: an icon over its name. */
function SermonTool(props) {
  const {icon, label, onPress} = props;
  return (
    <Touchable label={label} onPress={onPress} style={styles.tool}>
      <Icon name={icon} size={24} />
      <BodyText small tone="accent">
        {label}
      </BodyText>
    </Touchable>
  );
}

/** The button and its sheet together, so that using the sheet does not redraw the sermon. */
function StudyTool(props) {
  const {sermon, onOpenSermon} = props;
  const study = useDetailStudy(sermon, onOpenSermon);
  return (
    <>
      <SermonTool
        icon="lightbulb-on-outline"
        label={t('studyHelp.title')}
        onPress={study.open}
      />
      <StudyHelpPopup {...study.popup} />
    </>
  );
}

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
        {tool(
          'calendar-check',
          t('engagements.logNow'),
          page.open.logPreaching,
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
  tool: {alignItems: 'center', flexGrow: 1, paddingVertical: 4},
  main: {flexGrow: 1},
});
