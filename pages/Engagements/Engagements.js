import {StyleSheet} from 'react-native';
import ActionButton from '../../components/buttons/ActionButton.js';
import IconAction from '../../components/buttons/IconAction.js';
import Card from '../../components/cards/Card.js';
import EngagementList from '../../components/cards/EngagementList.js';
import CheckRow from '../../components/inputs/CheckRow.js';
import EmptyState from '../../components/layout/EmptyState.js';
import Page from '../../components/layout/Page.js';
import {formatMoney} from '../../logic/engagements/money.js';
import {t} from '../../logic/wording/index.js';
import {metrics} from '../../styles/metrics.js';
import useEngagements from './useEngagements.js';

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
  const {list, hasPulled, owed, isRefreshing, refresh, add, openChurch} =
    useEngagements();
  return (
    <Page
      testID="engagements"
      title={t('common.tabs.Engagements')}
      scroll={false}
      actions={
        list.months.length > 0 && (
          <IconAction icon="plus" label={t('engagements.add')} onPress={add} />
        )
      }
    >
      <EngagementList
        {...list}
        testID="engagements.list"
        onChurchPress={openChurch}
        refreshing={isRefreshing}
        onRefresh={refresh}
        ListHeaderComponent={<Owed {...owed} />}
        ListEmptyComponent={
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
          </EmptyState>
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  card: {marginBottom: metrics.space, paddingVertical: 4},
});
