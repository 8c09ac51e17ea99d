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
import {metrics} from '../../styles/metrics.js';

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
  const facts = [
    ['common.fields.occasion', sermon.occasion],
    ['common.fields.default_location', sermon.default_location],
    ['sermonDetail.created', formatDate(sermon.created_at)],
  ].filter(([, value]) => value);

  return (
    <Card style={styles.card}>
      <Heading large selectable testID="sermonDetail.title">
        {sermon.title}
      </Heading>
      <WrapRow>
        <Tag
          testID="sermonDetail.status"
          label={t(`common.status.${status}`)}
        />
        {timesPreached > 0 && (
          <BodyText small tone="quiet" testID="sermonDetail.timesPreached">
            {t('sermonDetail.timesPreached', {count: timesPreached})}
          </BodyText>
        )}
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
      <View>
        {facts.map(([name, value]) => (
          <WrapRow key={name}>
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
  card: {gap: metrics.space},
  name: {minWidth: 80},
  value: {flexShrink: 1},
});
