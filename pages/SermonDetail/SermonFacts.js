import {StyleSheet, View} from 'react-native';
import Tag from '../../components/buttons/Tag.js';
import Card from '../../components/cards/Card.js';
import WrapRow from '../../components/layout/WrapRow.js';
import BodyText from '../../components/text/BodyText.js';
import {formatDate} from '../../logic/engagements/localTime.js';
import {t} from '../../logic/wording/index.js';
import {OtherPassages} from './SermonPassages.js';

/** The sermon's summary, and where it is filed: its passages, series, themes, occasion, location and date. */
export default function SermonFacts(props) {
  const {sermon, open} = props;
  const {themes, series, summary, references} = sermon;
  const facts = [
    ['common.fields.occasion', sermon.occasion],
    ['common.fields.default_location', sermon.default_location],
    ['sermonDetail.created', formatDate(sermon.created_at)],
  ].filter(([, value]) => value);

  return (
    <Card title={summary ? t('common.fields.summary') : undefined}>
      {Boolean(summary) && <BodyText selectable>{summary}</BodyText>}
      <OtherPassages references={references} onOpen={open.reference} />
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
