import {FlatList} from 'react-native';
import MenuRow from '../../components/cards/MenuRow.js';
import EmptyState from '../../components/layout/EmptyState.js';
import Page, {pageContent} from '../../components/layout/Page.js';
import QueryState from '../../components/layout/QueryState.js';
import BodyText from '../../components/text/BodyText.js';
import {t} from '../../logic/wording/index.js';
import {useRefusedChanges} from './useRefusedChanges.js';

export default function RefusedChanges() {
  const {changes, open} = useRefusedChanges();
  const renderChange = ({item}) => (
    <MenuRow
      label={[
        t(`settings.refused.kinds.${item.table}`, {
          defaultValue: t('settings.refused.kinds.other'),
        }),
        item.subject,
      ]
        .filter(Boolean)
        .join(': ')}
      detail={item.message}
      onPress={() => open(item)}
    />
  );
  return (
    <Page
      title={t('settings.refused.title')}
      scroll={false}
      testID="refusedChanges"
    >
      <QueryState query={changes}>
        {(rows) => (
          <FlatList
            data={rows}
            keyExtractor={({table, id}) => `${table} ${id}`}
            renderItem={renderChange}
            ListHeaderComponent={
              rows.length ? (
                <BodyText tone="quiet">{t('settings.refused.about')}</BodyText>
              ) : null
            }
            ListEmptyComponent={
              <EmptyState
                icon="cloud-check-outline"
                title={t('settings.refused.none')}
              />
            }
            contentContainerStyle={pageContent}
          />
        )}
      </QueryState>
    </Page>
  );
}
