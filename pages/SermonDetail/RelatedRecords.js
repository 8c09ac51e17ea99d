import EngagementRow from '../../components/cards/EngagementRow.js';
import MenuRow from '../../components/cards/MenuRow.js';
import Gradually from '../../components/layout/Gradually.js';
import Heading from '../../components/text/Heading.js';
import {t} from '../../logic/wording/index.js';

export default function RelatedRecords(props) {
  const {detail, page} = props;
  const {sermon, engagements, versions} = detail;
  const {open} = page;
  const siblings = detail.series
    .map((entry, index) => ({...entry, number: index + 1}))
    .filter(({id}) => id !== sermon.id);
  const group = (name, items, render) =>
    items.length > 0 && (
      <>
        <Heading>{name}</Heading>
        <Gradually items={items} first={4} name={name}>
          {render}
        </Gradually>
      </>
    );
  return (
    <>
      {group(t('sermonDetail.engagements'), engagements, (engagement) => (
        <EngagementRow
          key={engagement.id}
          hideSermon
          engagement={engagement}
          uses24HourClock={page.uses24HourClock}
          onPress={open.engagement}
          onChurchPress={open.church}
        />
      ))}
      {group(t('sermonDetail.series'), siblings, ({id, number, title}) => (
        <MenuRow
          key={id}
          label={t('sermonDetail.seriesPlace', {number, title})}
          onPress={() => open.sermon(id)}
        />
      ))}
      {versions.total > 0 && (
        <MenuRow
          icon="history"
          label={t('sermonDetail.versions')}
          value={String(versions.total)}
          onPress={open.versions}
        />
      )}
    </>
  );
}
