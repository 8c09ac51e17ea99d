import {memo} from 'react';
import {StyleSheet, Text} from 'react-native';
import {
  formatDate,
  formatEngagementDate,
} from '../../logic/engagements/localTime.js';
import {t} from '../../logic/wording/index.js';
import Tag from '../buttons/Tag.js';
import WrapRow from '../layout/WrapRow.js';
import BodyText from '../text/BodyText.js';
import Highlighted from '../text/Highlighted.js';
import Card from './Card.js';

const MOST_THEMES = 4;

function historyOf({status, timesPreached, lastPreached, created_at}) {
  const words = lastPreached
    ? [
        t('library.preachedTimes', {count: timesPreached}),
        formatEngagementDate(lastPreached),
      ]
    : [
        status !== 'archived' && t(`common.status.${status}`),
        t('library.created', {date: formatDate(created_at)}),
      ];
  return words.filter(Boolean).join(' · ');
}

/** A row of `findSermons`, which is handed to `onPress`. */
function SermonRow(props) {
  const {sermon, onPress, style, testID = 'sermonRow'} = props;
  const {title, passage, themes, status, match} = sermon;
  const isArchived = status === 'archived';
  const marked = (parts) =>
    parts && <Highlighted parts={parts} testID={`${testID}.match`} />;

  return (
    <Card
      testID={testID}
      onPress={() => onPress(sermon)}
      style={[styles.card, style]}
    >
      <BodyText bold testID={`${testID}.title`}>
        {marked(match?.title) ?? title}
      </BodyText>
      {passage && (
        <BodyText small bold tone="accent">
          {marked(match?.passage) ?? passage}
        </BodyText>
      )}
      {match?.reasons.map(({field, parts}, index) => (
        <BodyText small key={index} testID={`${testID}.reason`}>
          <Text style={styles.field}>{t(`library.matched.${field}`)}: </Text>
          {marked(parts)}
        </BodyText>
      ))}
      {(isArchived || themes.length > 0) && (
        <WrapRow style={styles.tags}>
          {isArchived && (
            <Tag icon="archive-outline" label={t('common.status.archived')} />
          )}
          {themes.slice(0, MOST_THEMES).map((theme) => (
            <Tag key={theme} label={theme} />
          ))}
          {themes.length > MOST_THEMES && (
            <Tag
              label={t('library.moreThemes', {
                count: themes.length - MOST_THEMES,
              })}
            />
          )}
        </WrapRow>
      )}
      <BodyText small tone="quiet">
        {historyOf(sermon)}
      </BodyText>
    </Card>
  );
}

export default memo(SermonRow);

const styles = StyleSheet.create({
  card: {gap: 2, paddingVertical: 12},
  field: {fontStyle: 'italic'},
  tags: {marginVertical: 4},
});
