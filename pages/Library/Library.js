import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import IconAction from '../../components/buttons/IconAction.js';
import DraftList from '../../components/cards/DraftList.js';
import SyncBanner from '../../components/cards/SyncBanner.js';
import SearchBar from '../../components/inputs/SearchBar.js';
import Page from '../../components/layout/Page.js';
import SermonResults from '../../components/layout/SermonResults.js';
import {countOf} from '../../logic/tidy/describe.js';
import {t} from '../../logic/wording/index.js';
import {metrics} from '../../styles/metrics.js';
import FilterSheet from './FilterSheet.js';
import LibraryNotices from './LibraryNotices.js';
import NoSermons from './NoSermons.js';
import ResultsHeader, {SortPopup} from './ResultsHeader.js';
import SelectionBar, {SelectionActions} from './SelectionBar.js';
import SelectionPopup from './SelectionPopup.js';
import {useLibraryTab, useSyncStatus} from './useLibraryTab.js';

const LibraryActions = memo(({onTidy, onImport, onWrite}) => (
  <>
    <IconAction
      icon="tag-multiple-outline"
      label={t('tidy.title')}
      onPress={onTidy}
    />
    <IconAction
      icon="file-import-outline"
      label={t('library.import')}
      onPress={onImport}
    />
    <IconAction icon="plus" label={t('library.newSermon')} onPress={onWrite} />
  </>
));

// On its own, so that each step of a sync redraws one line and not the list.
const SyncLine = () => (
  <SyncBanner status={useSyncStatus()} testID="library.sync" />
);

export default function Library() {
  const library = useLibraryTab();
  const {search, filters, selection} = library;
  const {ids: selected} = selection;
  // An empty library offers its actions in the middle of the page instead.
  const actions = (search.data || search.error) && !library.isEmpty && (
    <LibraryActions
      onTidy={library.tidyUp}
      onImport={library.importSermons}
      onWrite={library.writeSermon}
    />
  );
  const header = (
    <>
      {library.drafts.length > 0 && (
        <DraftList
          drafts={library.drafts}
          onOpen={library.openDraft}
          testID="library.drafts"
        />
      )}
      <ResultsHeader library={library} />
    </>
  );

  return (
    <Page
      title={
        selected
          ? countOf('select.count', selected.size)
          : t('common.tabs.Library')
      }
      actions={selected ? <SelectionActions selection={selection} /> : actions}
      footer={selected && <SelectionBar selection={selection} />}
      scroll={false}
      testID="library"
    >
      <View style={styles.controls}>
        <SearchBar
          query={library.query}
          problem={search.problem}
          onChange={library.setQuery}
          onOpenFilters={filters.open}
          testID="library.search"
        />
        <SyncLine />
      </View>
      <SermonResults
        search={search}
        listRef={library.listRef}
        onOpen={library.openSermon}
        selected={selected}
        onSelect={selection.toggle}
        refreshing={library.isPulling}
        onRefresh={library.pullToSync}
        header={
          library.notices.isAny && !search.isSearch ? (
            <LibraryNotices notices={library.notices}>{header}</LibraryNotices>
          ) : (
            header
          )
        }
        empty={
          search.problem ? null : (
            <NoSermons library={library} testID="library.empty" />
          )
        }
        testID="library"
      />
      {selection.step && <SelectionPopup selection={selection} />}
      {library.sort.isOpen && <SortPopup library={library} />}
      {filters.isOpen && (
        <FilterSheet filters={filters} testID="library.filters" />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  controls: {
    gap: 6,
    paddingHorizontal: metrics.space,
    paddingTop: metrics.space,
  },
});
