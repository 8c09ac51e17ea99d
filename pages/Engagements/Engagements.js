import {StyleSheet, View} from 'react-native';
import ActionButton from '../../components/buttons/ActionButton.js';
import IconAction from '../../components/buttons/IconAction.js';
import Card from '../../components/cards/Card.js';
import EngagementList from '../../components/cards/EngagementList.js';
import CheckRow from '../../components/inputs/CheckRow.js';
import SearchBar from '../../components/inputs/SearchBar.js';
import EmptyState from '../../components/layout/EmptyState.js';
import Page from '../../components/layout/Page.js';
import {formatMoney} from '../../logic/engagements/money.js';
import {t} from '../../logic/wording/index.js';
import {metrics} from '../../styles/metrics.js';
import {useEngagements} from './useEngagements.js';

/** What past engagements still owe, with a switch that lists only those. */
function Owed(props) {
  const {totals, isListed, setIsListed} = props;
  const amounts = totals.map(({total, currency}) =>
    formatMoney(total, currency),
  );
  return (
    amounts.length > 0 && (
      <Card style={styles.card}>
        <CheckRow
          testID="engagements.owed"
          role="switch"
          label={t('engagements.owedOnly')}
          detail={amounts.join(' · ')}
          checked={isListed}
          onChange={setIsListed}
        />
      </Card>
    )
  );
}

export default function Engagements() {
  const page = useEngagements();
  const {list, hasPulled, query, owed, isRefreshing, refresh, add, openChurch} =
    page;
  const hasAny = list.months.length > 0 || query !== null;
  return (
    <Page
      testID="engagements"
      title={t('common.tabs.Engagements')}
      scroll={false}
      actions={
        hasAny && (
          <>
            <IconAction
              icon="church-outline"
              label={t('engagements.churches.title')}
              onPress={page.openChurches}
            />
            <IconAction
              icon="plus"
              label={t('engagements.add')}
              onPress={add}
            />
          </>
        )
      }
    >
      {hasAny && (
        <View style={styles.search}>
          <SearchBar
            label={t('engagements.search')}
            hint={t('engagements.searchHint')}
            query={query ?? ''}
            onChange={page.setQuery}
          />
        </View>
      )}
      <EngagementList
        {...list}
        testID="engagements.list"
        onChurchPress={openChurch}
        refreshing={isRefreshing}
        onRefresh={refresh}
        ListHeaderComponent={
          query && !owed.isListed ? null : <Owed {...owed} />
        }
        ListEmptyComponent={
          query ? (
            <EmptyState
              icon="magnify"
              title={t('engagements.noneFound')}
              hint={t('engagements.noneFoundHint')}
            />
          ) : (
            <EmptyState
              icon="calendar-month-outline"
              title={t(hasPulled ? 'engagements.empty' : 'library.notPulled')}
              hint={t('engagements.emptyHint')}
            >
              <ActionButton
                icon="plus"
                label={t('engagements.add')}
                onPress={add}
              />
              <ActionButton
                kind="secondary"
                icon="file-import-outline"
                label={t('engagements.importLog')}
                onPress={page.importLog}
              />
            </EmptyState>
          )
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  search: {paddingHorizontal: metrics.space, paddingTop: metrics.space},
  card: {marginBottom: metrics.space, paddingVertical: 4},
});
