import {t} from '../../logic/wording/index.js';
import FoundReferences from '../cards/FoundReferences.js';
import Notice from '../cards/Notice.js';
import OutlineScaffold from '../cards/OutlineScaffold.js';
import RelatedSermons from '../cards/RelatedSermons.js';
import Popup from './Popup.js';

/** `help` comes from useStudyHelp, and `problem` is why the last change was not made. */
export default function StudyHelpPopup(props) {
  const {
    visible,
    onClose,
    help,
    problem,
    onOpenSermon,
    onInsertOutline,
    onLinkReference,
    testID = 'studyHelp',
  } = props;
  return (
    <Popup
      hasCards
      visible={visible}
      title={t('studyHelp.title')}
      onClose={onClose}
      footer={problem ? <Notice tone="error" message={problem} /> : null}
      testID={testID}
    >
      <FoundReferences
        found={help.found}
        onLink={onLinkReference}
        testID={`${testID}.found`}
      />
      <OutlineScaffold
        onInsert={onInsertOutline}
        hasFailed={Boolean(problem)}
        testID={`${testID}.scaffold`}
      />
      <RelatedSermons
        query={help.related}
        hasMore={help.hasMoreRelated}
        onOpen={onOpenSermon}
        testID={`${testID}.related`}
      />
    </Popup>
  );
}
