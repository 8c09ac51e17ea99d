import {FlatList, StyleSheet} from 'react-native';
import ActionButton from '../../components/buttons/ActionButton.js';
import Notice from '../../components/cards/Notice.js';
import CheckRow from '../../components/inputs/CheckRow.js';
import TextField from '../../components/inputs/TextField.js';
import EmptyState from '../../components/layout/EmptyState.js';
import {pageContent} from '../../components/layout/Page.js';
import QueryState from '../../components/layout/QueryState.js';
import Popup from '../../components/popups/Popup.js';
import {t} from '../../logic/wording/index.js';
import {metrics} from '../../styles/metrics.js';

export default function SermonChooser(props) {
  const {
    isOpen,
    close,
    query,
    setQuery,
    results,
    archived,
    published,
    publish,
    error,
  } = props;
  const publishedIds = new Set(published.map(({id}) => id));
  const footer = (
    <>
      <Notice tone="error" message={error} />
      <ActionButton label={t('common.done')} onPress={close} />
    </>
  );
  return (
    <Popup
      visible={isOpen}
      title={t('profile.choose')}
      scroll={false}
      onClose={close}
      footer={footer}
    >
      <TextField
        hideLabel
        label={t('profile.search')}
        placeholder={t('profile.search')}
        value={query}
        onChangeText={setQuery}
        error={results.problem}
        autoCorrect={false}
        enterKeyHint="search"
        frameStyle={styles.search}
      />
      <QueryState query={results}>
        {(sermons) => (
          <FlatList
            data={[...archived, ...sermons]}
            extraData={published}
            renderItem={({item: {id, title, status}}) => (
              <CheckRow
                label={
                  status === 'archived' ? t('profile.archived', {title}) : title
                }
                checked={publishedIds.has(id)}
                onChange={(is_public) => publish({id, is_public})}
              />
            )}
            onEndReached={results.loadMore}
            keyboardShouldPersistTaps="handled"
            ListEmptyComponent={<EmptyState title={t('profile.noMatch')} />}
            contentContainerStyle={pageContent}
          />
        )}
      </QueryState>
    </Popup>
  );
}

const styles = StyleSheet.create({
  search: {margin: metrics.space, marginBottom: 0},
});
