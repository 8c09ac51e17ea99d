import {FlatList, StyleSheet} from 'react-native';
import ActionButton from '../../components/buttons/ActionButton.js';
import Card from '../../components/cards/Card.js';
import EmptyState from '../../components/layout/EmptyState.js';
import Page, {pageContent} from '../../components/layout/Page.js';
import QueryState from '../../components/layout/QueryState.js';
import WrapRow from '../../components/layout/WrapRow.js';
import BodyText from '../../components/text/BodyText.js';
import {LIMITS} from '../../logic/contract/limits.js';
import {t} from '../../logic/wording/index.js';
import {useRecentlyDeleted} from './useRecentlyDeleted.js';

export default function RecentlyDeleted() {
  const {sermons, daysLeft, restore} = useRecentlyDeleted();
  const about = t('versions.deleted.about', {days: LIMITS.daysBeforePurge});

  const renderSermon = ({item: sermon}) => (
    <Card>
      <BodyText bold>{sermon.title}</BodyText>
      <WrapRow style={styles.spread}>
        <BodyText small tone="quiet">
          {t('versions.deleted.daysLeft', {count: daysLeft(sermon)})}
        </BodyText>
        <ActionButton
          small
          kind="secondary"
          icon="restore"
          label={t('versions.deleted.restore')}
          name={t('versions.deleted.restoreNamed', {title: sermon.title})}
          onPress={() => restore(sermon)}
        />
      </WrapRow>
    </Card>
  );

  return (
    <Page
      title={t('versions.deleted.title')}
      scroll={false}
      testID="recentlyDeleted"
    >
      <QueryState query={sermons}>
        {(rows) => (
          <FlatList
            data={rows}
            renderItem={renderSermon}
            onEndReached={sermons.loadMore}
            ListHeaderComponent={
              rows.length ? <BodyText tone="quiet">{about}</BodyText> : null
            }
            ListEmptyComponent={
              <EmptyState
                icon="delete-restore"
                title={t('versions.deleted.none')}
                hint={about}
              />
            }
            contentContainerStyle={pageContent}
          />
        )}
      </QueryState>
    </Page>
  );
}

const styles = StyleSheet.create({spread: {justifyContent: 'space-between'}});
