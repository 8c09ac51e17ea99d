import EmptyState from '../../components/layout/EmptyState.js';
import Page from '../../components/layout/Page.js';
import SermonResults from '../../components/layout/SermonResults.js';
import {t} from '../../logic/wording/index.js';
import {useSermonList} from './useSermonList.js';

/** The sermons that share a theme, a series or a passage. */
export default function SermonList(props) {
  const {title, filters} = props.route.params;
  const {search, openSermon} = useSermonList(filters);
  return (
    <Page title={title} scroll={false} testID="sermonList">
      <SermonResults
        search={search}
        onOpen={openSermon}
        testID="sermonList"
        empty={
          <EmptyState
            icon="bookshelf"
            title={t('library.noneListed')}
            hint={t('library.noneListedHint')}
          />
        }
      />
    </Page>
  );
}
