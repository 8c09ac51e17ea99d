import Tag from '../../components/buttons/Tag.js';
import Card from '../../components/cards/Card.js';
import WrapRow from '../../components/layout/WrapRow.js';
import Gradually from '../../components/layout/Gradually.js';
import BodyText from '../../components/text/BodyText.js';
import Heading from '../../components/text/Heading.js';
import {mainPassage} from '../../logic/sermons/mainPassage.js';
import {t} from '../../logic/wording/index.js';

function referenceTag(reference, main, open) {
  const {label, book_code} = reference;
  const isMain = reference === main;
  return (
    <Tag
      key={label}
      selected={isMain}
      icon={book_code ? 'book-open-variant' : 'help-circle-outline'}
      label={book_code ? label : t('sermonDetail.unparsed', {label})}
      name={
        isMain && book_code ? t('sermonDetail.mainPassage', {label}) : undefined
      }
      onPress={() => open.reference(reference)}
    />
  );
}

/** What the sermon is: its title, status, summary and passages. */
export default function SermonHeading(props) {
  const {detail, open} = props;
  const {sermon, status, timesPreached} = detail;
  const {references, summary} = sermon;
  const main = mainPassage(references);
  const mainFirst = [...new Set([main, ...references])].filter(Boolean);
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
      {Boolean(summary) && <BodyText selectable>{summary}</BodyText>}
      {references.length > 0 && (
        <WrapRow>
          <Gradually
            items={mainFirst}
            first={8}
            name={t('common.fields.label')}
          >
            {(reference) => referenceTag(reference, main, open)}
          </Gradually>
        </WrapRow>
      )}
    </Card>
  );
}
