import {StyleSheet, View} from 'react-native';
import {placeName} from '../../logic/engagements/churches.js';
import {formatEngagementStart} from '../../logic/engagements/localTime.js';
import {formatMoney} from '../../logic/engagements/money.js';
import {t} from '../../logic/wording/index.js';
import {metrics} from '../../styles/metrics.js';
import {palette} from '../../styles/palette.js';
import Touchable from '../buttons/Touchable.js';
import BodyText from '../text/BodyText.js';
import Icon from '../text/Icon.js';
import Card from './Card.js';

const honorariumOf = ({honorarium_minor, currency, paid}) =>
  honorarium_minor !== null &&
  `${formatMoney(honorarium_minor, currency)} · ${t(
    paid ? 'engagements.paid' : 'engagements.unpaid',
  )}`;

/**
 * One engagement, which is handed to both callbacks. Without `onChurchPress` the
 * church is left out, and `hideSermon` is for a sermon's own page. The church leads
 * the card, unless it is the preacher's own.
 */
export default function EngagementRow(props) {
  const {
    engagement,
    uses24HourClock,
    hideSermon,
    onPress,
    onChurchPress,
    style,
    testID,
  } = props;
  const {church, location, occasion, sermon_title} = engagement;
  const when = [formatEngagementStart(engagement, uses24HourClock), occasion]
    .filter(Boolean)
    .join(' · ');
  const sermon = !hideSermon && sermon_title;
  const honorarium = honorariumOf(engagement);
  const place = placeName(engagement);
  const leadsWithChurch = Boolean(onChurchPress) && !engagement.is_at_home;

  const churchPart = onChurchPress && (
    <Touchable
      label={t('engagements.churchHistory', {place})}
      onPress={() => onChurchPress(engagement)}
      style={[styles.part, leadsWithChurch ? styles.above : styles.below]}
    >
      <BodyText
        bold={leadsWithChurch}
        small={!leadsWithChurch}
        tone="accent"
        style={styles.words}
      >
        {church}
        {Boolean(location) && (
          <BodyText
            small={!leadsWithChurch}
            tone="quiet"
            style={styles.location}
          >
            {`, ${location}`}
          </BodyText>
        )}
      </BodyText>
      <Icon name="history" size={22} />
    </Touchable>
  );

  return (
    <Card testID={testID} style={[styles.card, style]}>
      {leadsWithChurch && churchPart}
      <Touchable
        label={[when, sermon, honorarium, place].filter(Boolean).join(', ')}
        onPress={() => onPress(engagement)}
        style={styles.part}
      >
        <View style={styles.words}>
          <BodyText
            small
            bold={!leadsWithChurch}
            tone={leadsWithChurch ? 'quiet' : 'accent'}
          >
            {when}
          </BodyText>
          {Boolean(sermon) && (
            <BodyText bold={!leadsWithChurch}>{sermon}</BodyText>
          )}
          {honorarium && (
            <BodyText small bold={leadsWithChurch}>
              {honorarium}
            </BodyText>
          )}
        </View>
        <Icon name="pencil-outline" color={palette.slate} size={22} />
      </Touchable>
      {!leadsWithChurch && churchPart}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 0, paddingVertical: 2},
  part: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: metrics.space,
    paddingVertical: 8,
  },
  below: {borderTopColor: palette.seafoam, borderTopWidth: 1},
  above: {borderBottomColor: palette.seafoam, borderBottomWidth: 1},
  words: {flex: 1},
  location: {fontWeight: '400'},
});
