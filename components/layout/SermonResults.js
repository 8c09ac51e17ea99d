import {useCallback} from 'react';
import {FlatList, Keyboard, StyleSheet} from 'react-native';
import {t} from '../../logic/wording/index.js';
import {ChangingRows} from '../buttons/doubleTaps.js';
import Notice from '../cards/Notice.js';
import SermonRow from '../cards/SermonRow.js';
import {pageContent} from './Page.js';
import QueryState from './QueryState.js';

const ROWS_IN_VIEW = 6;

const keyById = ({id}) => id;
// Each keystroke brings other sermons, and refilling a row costs less than making one.
const keyByPlace = (_, index) => String(index);
const firstIds = (rows) => rows.slice(0, ROWS_IN_VIEW).map(keyById).join();

/**
 * The paged list for what `useSermonSearch` returns. `header` scrolls with the rows,
 * `empty` shows when there are none, and other props go to the FlatList. A long press
 * calls `onSelect`, as does any press while there is a Set of `selected` ids.
 */
export default function SermonResults(props) {
  const {
    search,
    onOpen,
    selected,
    onSelect,
    header,
    empty,
    listRef,
    testID,
    ...listProps
  } = props;
  const notice = search.isIndexing && t('library.indexing');
  const renderItem = useCallback(
    ({item}) => (
      <SermonRow
        sermon={item}
        isSelected={selected?.has(item.id)}
        onPress={selected ? onSelect : onOpen}
        onLongPress={onSelect}
        testID={`${testID}.row`}
      />
    ),
    [onOpen, selected, onSelect, testID],
  );
  return (
    <QueryState query={search}>
      {(rows) => (
        <ChangingRows showing={search.isSearch && firstIds(rows)}>
          <FlatList
            ref={listRef}
            testID={`${testID}.list`}
            data={rows}
            keyExtractor={search.isSearch ? keyByPlace : keyById}
            renderItem={renderItem}
            // Or a phone redraws each row's cell whenever the header changes.
            strictMode
            onEndReached={search.loadMore}
            // A search's first page is short, and must not bring a second at each keystroke.
            onEndReachedThreshold={search.isSearch ? 0.2 : 1.5}
            initialNumToRender={ROWS_IN_VIEW}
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
        </ChangingRows>
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({header: {gap: pageContent.gap}});
