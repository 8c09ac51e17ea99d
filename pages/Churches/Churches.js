import {FlatList, Keyboard, StyleSheet, View} from 'react-native';
import IconAction from '../../components/buttons/IconAction.js';
import MenuRow from '../../components/cards/MenuRow.js';
import SearchBar from '../../components/inputs/SearchBar.js';
import EmptyState from '../../components/layout/EmptyState.js';
import Page, {pageContent} from '../../components/layout/Page.js';
import QueryState from '../../components/layout/QueryState.js';
import {placeName} from '../../logic/engagements/churches.js';
import {formatEngagementDate} from '../../logic/engagements/localTime.js';
import {churchKey} from '../../logic/engagements/sameChurch.js';
import {t} from '../../logic/wording/index.js';
import {metrics} from '../../styles/metrics.js';
import NamePopup, {TwinsRow} from '../common/NamePopup.js';
import {useChurches} from './useChurches.js';

const words = (key, values) => t(`engagements.churches.${key}`, values);
const dated = (key, start) => words(key, {date: formatEngagementDate(start)});

const visitsOf = ({visits, last, next}) =>
  [
    last
      ? `${dated('lastVisit', last)} · ${words('visits', {count: visits})}`
      : words('noVisit'),
    next && dated('next', next),
  ]
    .filter(Boolean)
    .join('\n');

export default function Churches() {
  const {tidying, shown, query, setQuery, open} = useChurches();
  return (
    <Page testID="churches" title={words('title')} scroll={false}>
      <View style={styles.search}>
        <SearchBar
          label={words('search')}
          hint={words('searchHint')}
          query={query}
          onChange={setQuery}
        />
      </View>
      <QueryState query={tidying.list}>
        {() => (
          <FlatList
            data={shown}
            keyExtractor={churchKey}
            renderItem={({item}) => (
              <View style={styles.row}>
                <MenuRow
                  style={styles.church}
                  testID="churches.row"
                  label={placeName(item)}
                  detail={visitsOf(item)}
                  onPress={() => open(item)}
                />
                <IconAction
                  icon="pencil-outline"
                  label={t('tidy.options', {name: placeName(item)})}
                  onPress={() => tidying.open('menu', item)}
                />
              </View>
            )}
            windowSize={5}
            keyboardShouldPersistTaps="handled"
            onScrollBeginDrag={Keyboard.dismiss}
            contentContainerStyle={pageContent}
            ListHeaderComponent={
              !query && tidying.twins.length > 0 ? (
                <TwinsRow tidying={tidying} />
              ) : null
            }
            ListEmptyComponent={
              <EmptyState
                icon="church-outline"
                title={words('none')}
                hint={words('noneHint')}
              />
            }
          />
        )}
      </QueryState>
      <NamePopup tidying={tidying} />
    </Page>
  );
}

const styles = StyleSheet.create({
  row: {alignItems: 'center', flexDirection: 'row', gap: 4},
  church: {flex: 1},
  search: {paddingHorizontal: metrics.space, paddingTop: metrics.space},
});
