import {StyleSheet, View} from 'react-native';
import {t} from '../../logic/wording/index.js';
import {metrics} from '../../styles/metrics.js';
import ActionButton from '../buttons/ActionButton.js';
import QueryState from '../layout/QueryState.js';
import BodyText from '../text/BodyText.js';
import Heading from '../text/Heading.js';
import MenuRow from './MenuRow.js';

const MOST_NAMED = 3;

function nameSome(kind, all) {
  const some = all.slice(0, MOST_NAMED).join(', ');
  const count = all.length - MOST_NAMED;
  const names =
    count > 0 ? t('studyHelp.related.andMore', {names: some, count}) : some;
  return all.length > 0 && t(`studyHelp.related.${kind}`, {names});
}

const whatIsShared = ({on, passages, themes}) =>
  [
    nameSome('on', on),
    nameSome('passages', passages),
    nameSome('themes', themes),
  ]
    .filter(Boolean)
    .join(' · ');

/** Other sermons, each with the passages and themes that it shares. */
export default function RelatedSermons(props) {
  const {query, hasMore, onOpen, testID} = props;
  return (
    <View testID={testID} style={styles.section}>
      <Heading>{t('studyHelp.related.heading')}</Heading>
      <QueryState query={query}>
        {(sermons) =>
          sermons.length ? (
            sermons.map((sermon) => (
              <MenuRow
                key={sermon.id}
                label={sermon.title}
                detail={whatIsShared(sermon)}
                onPress={() => onOpen(sermon.id)}
              />
            ))
          ) : (
            <BodyText small tone="quiet">
              {t('studyHelp.related.none')}
            </BodyText>
          )
        }
      </QueryState>
      {hasMore && (
        <ActionButton
          kind="plain"
          label={t('studyHelp.related.showMore')}
          onPress={query.loadMore}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({section: {gap: metrics.space}});
