import Tag from '../../components/buttons/Tag.js';
import Card from '../../components/cards/Card.js';
import Notice from '../../components/cards/Notice.js';
import FormField from '../../components/inputs/FormField.js';
import WrapRow from '../../components/layout/WrapRow.js';
import BodyText from '../../components/text/BodyText.js';
import Heading from '../../components/text/Heading.js';
import {textRules} from '../../logic/contract/textRules.js';
import {noteOn} from '../../logic/import/batchEntries.js';
import {formatDay} from '../../logic/import/phrases.js';
import {t} from '../../logic/wording/index.js';
import DateOrderQuestion from './DateOrderQuestion.js';

export default function ProposalHeader(props) {
  const {proposal, control} = props;
  const {date, unclearDate, series, occasion, location, themes} = proposal;
  const facts = [
    ['calendar', date && formatDay(date)],
    ['bookshelf', series],
    ['star-four-points-outline', occasion],
    ['map-marker-outline', location],
    ...themes.map((theme) => ['tag-outline', theme]),
  ].filter(([, label]) => label);
  return (
    <>
      {proposal.isCopy && (
        <Notice tone="warning" message={t('importing.proposal.inLibrary')} />
      )}
      <Card>
        <FormField
          control={control}
          name="title"
          label={t('common.fields.title')}
          rules={textRules('sermons', 'title')}
          testID="import.proposal.title"
        />
        {facts.length > 0 && (
          <WrapRow>
            {facts.map(([icon, label]) => (
              <Tag key={icon + label} icon={icon} label={label} />
            ))}
          </WrapRow>
        )}
      </Card>
      {unclearDate && (
        <DateOrderQuestion control={control} unclearDate={unclearDate} />
      )}
      <Heading>{t('importing.proposal.passages')}</Heading>
      <Notice message={noteOn(proposal)} />
      {proposal.references.length === 0 && (
        <BodyText tone="quiet">{t('importing.proposal.noPassages')}</BodyText>
      )}
    </>
  );
}
