import {FlatList, Keyboard, StyleSheet} from 'react-native';
import Tag from '../../components/buttons/Tag.js';
import MenuRow from '../../components/cards/MenuRow.js';
import SearchBar from '../../components/inputs/SearchBar.js';
import EmptyState from '../../components/layout/EmptyState.js';
import Page, {pageContent} from '../../components/layout/Page.js';
import QueryState from '../../components/layout/QueryState.js';
import WrapRow from '../../components/layout/WrapRow.js';
import {usesOf} from '../../logic/tidy/describe.js';
import {nameLabel} from '../../logic/tidy/names.js';
import {t} from '../../logic/wording/index.js';
import NamePopup, {TwinsRow} from '../common/NamePopup.js';
import {useTidy} from './useTidy.js';

export default function Tidy() {
  const {tidying, shown, query, setQuery, choose, showSermons} = useTidy();
  const header = (
    <>
      <WrapRow>
        {Object.entries(t('tidy.kinds')).map(([kind, label]) => (
          <Tag
            key={kind}
            label={label}
            selected={kind === tidying.kind}
            onPress={() => choose(kind)}
          />
        ))}
      </WrapRow>
      <SearchBar
        label={t('tidy.search')}
        hint={t('tidy.searchHint')}
        query={query}
        onChange={setQuery}
      />
      {!query && tidying.twins.length > 0 && <TwinsRow tidying={tidying} />}
    </>
  );
  const empty = (
    <QueryState query={tidying.list}>
      {() => (
        <EmptyState
          icon="tag-multiple-outline"
          title={t(query ? 'tidy.noMatch' : `tidy.none.${tidying.kind}`)}
          hint={t(query ? 'tidy.noMatchHint' : 'tidy.noneHint')}
        />
      )}
    </QueryState>
  );
  return (
    <Page testID="tidy" title={t('tidy.title')} scroll={false}>
      <FlatList
        data={shown}
        keyExtractor={nameLabel}
        renderItem={({item}) => (
          <MenuRow
            testID="tidy.row"
            label={item.name}
            value={usesOf(item)}
            onPress={() => tidying.open('menu', item)}
          />
        )}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={Keyboard.dismiss}
        contentContainerStyle={pageContent}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.header}
        ListEmptyComponent={empty}
      />
      <NamePopup tidying={tidying} onShow={showSermons} />
    </Page>
  );
}

const styles = StyleSheet.create({header: {gap: pageContent.gap}});
