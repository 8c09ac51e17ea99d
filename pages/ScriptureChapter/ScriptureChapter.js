import {FlatList, StyleSheet} from 'react-native';
import MenuRow from '../../components/cards/MenuRow.js';
import PassageSermons from '../../components/cards/PassageSermons.js';
import Page, {pageContent} from '../../components/layout/Page.js';
import QueryState from '../../components/layout/QueryState.js';
import {sermonCount} from '../../logic/scripture/sermonCount.js';
import {t} from '../../logic/wording/index.js';
import {metrics} from '../../styles/metrics.js';
import {useScriptureChapter} from './useScriptureChapter.js';

export default function ScriptureChapter(props) {
  const {route} = props;
  const {title, query, openSermons, openReference} = useScriptureChapter(
    route.params,
  );
  return (
    <Page title={title} scroll={false} testID="scriptureChapter">
      <QueryState query={query}>
        {({sermons, references}) => (
          <FlatList
            data={references}
            keyExtractor={({reference}) => reference.label}
            initialNumToRender={14}
            contentContainerStyle={pageContent}
            ListHeaderComponentStyle={styles.top}
            ListHeaderComponent={
              <PassageSermons
                passage={title}
                count={sermons}
                mainOnly={route.params.mainOnly}
                heading={t('scripture.references')}
                onPress={openSermons}
                testID="scriptureChapter.all"
              />
            }
            renderItem={({item}) => (
              <MenuRow
                label={item.reference.label}
                value={sermonCount(item.sermons)}
                onPress={() => openReference(item.reference)}
                testID="scriptureChapter.reference"
              />
            )}
          />
        )}
      </QueryState>
    </Page>
  );
}

const styles = StyleSheet.create({top: {gap: metrics.space}});
