import StudyHelpPopup from '../../components/popups/StudyHelpPopup.js';
import {t} from '../../logic/wording/index.js';
import SermonTool from './SermonTool.js';
import {useDetailStudy} from './useDetailStudy.js';

/** The button and its sheet together, so that using the sheet does not redraw the sermon. */
export default function StudyTool(props) {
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
