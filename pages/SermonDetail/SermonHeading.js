import Tag from '../../components/buttons/Tag.js';
import Card from '../../components/cards/Card.js';
import WrapRow from '../../components/layout/WrapRow.js';
import BodyText from '../../components/text/BodyText.js';
import Heading from '../../components/text/Heading.js';
import {describeNextBooking} from '../../logic/engagements/describeMemory.js';
import {t} from '../../logic/wording/index.js';
import {MainPassage} from './SermonPassages.js';

/** What the sermon is: its title, status and main passage. */
export default function SermonHeading(props) {
  const {detail, open} = props;
  const {sermon, status, timesPreached, nextBooking} = detail;
  const howOften =
    timesPreached > 0 && t('library.preachedTimes', {count: timesPreached});
  const isPreached = howOften && status === 'preached';

  return (
    <Card>
      <Heading large selectable testID="sermonDetail.title">
        {sermon.title}
      </Heading>
      <WrapRow>
        <Tag
          testID="sermonDetail.status"
          label={isPreached ? howOften : t(`common.status.${status}`)}
        />
        {howOften && !isPreached && <Tag label={howOften} />}
        {sermon.is_public && (
          <Tag icon="earth" label={t('sermonDetail.published')} />
        )}
      </WrapRow>
      {nextBooking && (
        <BodyText small tone="accent" testID="sermonDetail.nextBooking">
          {describeNextBooking(nextBooking)}
        </BodyText>
      )}
      <MainPassage references={sermon.references} onOpen={open.reference} />
    </Card>
  );
}
