import {StyleSheet, View} from 'react-native';
import Tag from '../../components/buttons/Tag.js';
import Card from '../../components/cards/Card.js';
import WrapRow from '../../components/layout/WrapRow.js';
import Gradually from '../../components/layout/Gradually.js';
import BodyText from '../../components/text/BodyText.js';
import Heading from '../../components/text/Heading.js';
import {formatDate} from '../../logic/engagements/localTime.js';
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

export default function SermonFacts(props) {
  const {detail, open} = props;
  const {sermon, status, timesPreached} = detail;
  const {references, themes, series, summary} = sermon;
  const main = mainPassage(references);
  const mainFirst = [...new Set([main, ...references])].filter(Boolean);
  const howOften =
    timesPreached > 0 && t('library.preachedTimes', {count: timesPreached});
  const isPreached = howOften && status === 'preached';
  const facts = [
    ['common.fields.occasion', sermon.occasion],
    ['common.fields.default_location', sermon.default_location],
    ['sermonDetail.created', formatDate(sermon.created_at)],
  ].filter(([, value]) => value);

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
      {Boolean(series || themes.length) && (
        <WrapRow>
          {Boolean(series) && (
            <Tag
              icon="bookshelf"
              label={series}
              name={t('sermonDetail.seriesNamed', {series})}
              onPress={() => open.series(series)}
            />
          )}
          {themes.map((theme) => (
            <Tag
              key={theme}
              icon="tag-outline"
              label={theme}
              onPress={() => open.theme(theme)}
            />
          ))}
        </WrapRow>
      )}
      <View style={styles.facts}>
        {facts.map(([name, value]) => (
          <WrapRow key={name} style={styles.fact}>
            <BodyText small tone="quiet" style={styles.name}>
              {t(name)}
            </BodyText>
            <BodyText small style={styles.value}>
              {value}
            </BodyText>
          </WrapRow>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  facts: {gap: 4},
  fact: {alignItems: 'flex-start', rowGap: 0},
  name: {minWidth: 80},
  value: {flexBasis: 160, flexGrow: 1, flexShrink: 1},
});
