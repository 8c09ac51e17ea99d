import {memo} from 'react';
import {StyleSheet, Text, View} from 'react-native';
import {describeNextBooking} from '../../logic/engagements/describeMemory.js';
import {
  formatDate,
  formatEngagementDate,
} from '../../logic/engagements/localTime.js';
import {t} from '../../logic/wording/index.js';
import {palette} from '../../styles/palette.js';
import Tag from '../buttons/Tag.js';
import BodyText from '../text/BodyText.js';
import Highlighted from '../text/Highlighted.js';
import Icon from '../text/Icon.js';
import Card from './Card.js';

// About what one line holds on a phone, with each chip's padding counted as letters.
const LINE_LENGTH = 38;
const CHIP_PADDING = 3;

/** The first themes, as many as fit on a line, and always one. */
function themesThatFit(themes, room) {
  let used = 0;
  return themes.filter((theme, index) => {
    used += theme.length + CHIP_PADDING;
    return index === 0 || used <= room;
  });
}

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

/** A row of `findSermons`, which is handed to `onPress`. It may be given a `warning`, and `isSelected` makes it a tick box. */
function SermonRow(props) {
  const {
    sermon,
    isSelected,
    onPress,
    onLongPress,
    style,
    testID = 'sermonRow',
  } = props;
  const {title, passage, themes, status, nextBooking, match, warning} = sermon;
  const isTickBox = isSelected !== undefined;
  const isArchived = status === 'archived';
  const shown = themesThatFit(themes, LINE_LENGTH / (isArchived ? 2 : 1));
  const marked = (parts) =>
    parts && <Highlighted parts={parts} testID={`${testID}.match`} />;

  return (
    <Card
      testID={testID}
      onPress={() => onPress(sermon)}
      onLongPress={onLongPress && (() => onLongPress(sermon))}
      {...(isTickBox && {role: 'checkbox', 'aria-checked': isSelected})}
      style={[styles.card, isTickBox && styles.besideTick, style]}
    >
      {isTickBox && (
        <View style={styles.tick}>
          <Icon
            name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
            color={palette.pine}
          />
        </View>
      )}
      <BodyText bold testID={`${testID}.title`}>
        {marked(match?.title) ?? title}
      </BodyText>
      {warning && (
        <BodyText small testID={`${testID}.warning`} style={styles.warning}>
          {warning}
        </BodyText>
      )}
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
        <View style={styles.tags}>
          {isArchived && (
            <Tag icon="archive-outline" label={t('common.status.archived')} />
          )}
          {shown.map((theme) => (
            <Tag oneLine key={theme} label={theme} />
          ))}
          {themes.length > shown.length && (
            <Tag
              label={t('library.moreThemes', {
                count: themes.length - shown.length,
              })}
            />
          )}
        </View>
      )}
      <BodyText small tone="quiet">
        {historyOf(sermon)}
      </BodyText>
      {nextBooking && (
        <BodyText small tone="accent" testID={`${testID}.nextBooking`}>
          {describeNextBooking(nextBooking)}
        </BodyText>
      )}
    </Card>
  );
}

export default memo(SermonRow);

const styles = StyleSheet.create({
  card: {gap: 2, paddingVertical: 12},
  warning: {
    alignSelf: 'flex-start',
    backgroundColor: palette.highlight,
    paddingHorizontal: 4,
  },
  besideTick: {paddingLeft: 48},
  tick: {left: 12, position: 'absolute', top: 12},
  field: {fontStyle: 'italic'},
  tags: {alignItems: 'center', flexDirection: 'row', gap: 6, marginVertical: 4},
});
