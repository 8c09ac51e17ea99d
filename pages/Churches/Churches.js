import {FlatList, Keyboard, StyleSheet, View} from 'react-native';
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
  const {churches, shown, query, setQuery, open} = useChurches();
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
      <QueryState query={churches}>
        {() => (
          <FlatList
            data={shown}
            keyExtractor={churchKey}
            renderItem={({item}) => (
              <MenuRow
                testID="churches.row"
                label={placeName(item)}
                detail={visitsOf(item)}
                onPress={() => open(item)}
              />
            )}
            keyboardShouldPersistTaps="handled"
            onScrollBeginDrag={Keyboard.dismiss}
            contentContainerStyle={pageContent}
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
    </Page>
  );
}

const styles = StyleSheet.create({
  search: {paddingHorizontal: metrics.space, paddingTop: metrics.space},
});
