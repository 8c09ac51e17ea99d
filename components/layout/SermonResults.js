import {useCallback} from 'react';
import {FlatList, Keyboard, StyleSheet} from 'react-native';
import {t} from '../../logic/wording/index.js';
import Notice from '../cards/Notice.js';
import SermonRow from '../cards/SermonRow.js';
import {pageContent} from './Page.js';
import QueryState from './QueryState.js';

const keyById = ({id}) => id;
// Each keystroke brings other sermons, and refilling a row costs less than making one.
const keyByPlace = (_, index) => String(index);

/**
 * The paged list for what `useSermonSearch` returns. `header` scrolls with the rows,
 * `empty` shows when there are none, and other props go to the FlatList.
 */
export default function SermonResults(props) {
  const {search, onOpen, header, empty, listRef, testID, ...listProps} = props;
  const notice = search.isIndexing && t('library.indexing');
  const renderItem = useCallback(
    ({item}) => (
      <SermonRow sermon={item} onPress={onOpen} testID={`${testID}.row`} />
    ),
    [onOpen, testID],
  );
  return (
    <QueryState query={search}>
      {(rows) => (
        <FlatList
          ref={listRef}
          testID={`${testID}.list`}
          data={rows}
          keyExtractor={search.isSearch ? keyByPlace : keyById}
          renderItem={renderItem}
          onEndReached={search.loadMore}
          // A search's first page is short, and must not bring a second at each keystroke.
          onEndReachedThreshold={search.isSearch ? 0.2 : 1.5}
          initialNumToRender={6}
          windowSize={5}
          onScrollBeginDrag={Keyboard.dismiss}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={pageContent}
          ListHeaderComponent={
            header || notice ? (
              <>
                {header}
                <Notice message={notice} />
              </>
            ) : null
          }
          ListHeaderComponentStyle={styles.header}
          ListEmptyComponent={rows.length ? null : empty}
          {...listProps}
        />
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({header: {gap: pageContent.gap}});
