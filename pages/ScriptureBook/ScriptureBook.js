import {StyleSheet} from 'react-native';
import CountTile from '../../components/cards/CountTile.js';
import PassageSermons from '../../components/cards/PassageSermons.js';
import Page from '../../components/layout/Page.js';
import QueryState from '../../components/layout/QueryState.js';
import TileGrid from '../../components/layout/TileGrid.js';
import {chapterName} from '../../logic/scripture/reference.js';
import {t} from '../../logic/wording/index.js';
import {useScriptureBook} from './useScriptureBook.js';

export default function ScriptureBook(props) {
  const {route} = props;
  const {book, query, openChapter, openSermons} = useScriptureBook(
    route.params,
  );
  const chapterNumbers = book.verses.map((_, index) => index + 1);
  return (
    <Page title={book.name} testID="scriptureBook">
      <QueryState query={query}>
        {({sermons, chapters}) => (
          <>
            <PassageSermons
              passage={book.name}
              count={sermons}
              heading={t('scripture.chapters')}
              onPress={openSermons}
              testID="scriptureBook.all"
            />
            {sermons > 0 && (
              <TileGrid leastWidth={72} firstRows={8}>
                {chapterNumbers.map((chapter) => (
                  <CountTile
                    key={chapter}
                    label={String(chapter)}
                    name={chapterName(book, chapter)}
                    count={chapters[chapter]}
                    value={chapter}
                    onOpen={openChapter}
                    style={styles.chapter}
                    testID={`scriptureBook.chapter.${chapter}`}
                  />
                ))}
              </TileGrid>
            )}
          </>
        )}
      </QueryState>
    </Page>
  );
}

const styles = StyleSheet.create({
  chapter: {
    flexDirection: 'column',
    flexGrow: 1,
    flexWrap: 'nowrap',
    justifyContent: 'center',
    minHeight: 64,
    paddingHorizontal: 2,
  },
});
