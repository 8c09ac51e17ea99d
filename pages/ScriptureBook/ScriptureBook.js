import {StyleSheet} from 'react-native';
import CountTile from '../../components/cards/CountTile.js';
import PassageSermons from '../../components/cards/PassageSermons.js';
import Page from '../../components/layout/Page.js';
import QueryState from '../../components/layout/QueryState.js';
import TileGrid from '../../components/layout/TileGrid.js';
import {chapterName} from '../../logic/scripture/reference.js';
import {t} from '../../logic/wording/index.js';
import {useScriptureBook} from './useScriptureBook.js';

// Joel has a fourth chapter only in the Hebrew numbering, so it shows once it is used.
const chapterNumbers = ({verses, highest}, counts) =>
  highest
    .map((_, index) => index + 1)
    .filter((chapter) => chapter <= verses.length || counts[chapter]);

export default function ScriptureBook(props) {
  const {route} = props;
  const {book, query, openChapter, openSermons} = useScriptureBook(
    route.params,
  );
  return (
    <Page title={book.name} testID="scriptureBook">
      <QueryState query={query}>
        {({sermons, chapters}) => (
          <>
            <PassageSermons
              passage={book.name}
              count={sermons}
              mainOnly={route.params.mainOnly}
              heading={t('scripture.chapters')}
              onPress={openSermons}
              testID="scriptureBook.all"
            />
            {sermons > 0 && (
              <TileGrid leastWidth={72} firstRows={8}>
                {chapterNumbers(book, chapters).map((chapter) => (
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
