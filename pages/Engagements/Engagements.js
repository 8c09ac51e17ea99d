import ActionButton from '../../components/buttons/ActionButton.js';
import IconAction from '../../components/buttons/IconAction.js';
import EngagementList from '../../components/cards/EngagementList.js';
import EmptyState from '../../components/layout/EmptyState.js';
import Page from '../../components/layout/Page.js';
import {t} from '../../logic/wording/index.js';
import Owed from './Owed.js';
import useEngagements from './useEngagements.js';

export default function Engagements() {
  const {list, owed, isRefreshing, refresh, add, openChurch} = useEngagements();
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
            title={t('engagements.empty')}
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
