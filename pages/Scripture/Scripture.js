import {Fragment} from 'react';
import {StyleSheet} from 'react-native';
import Tag from '../../components/buttons/Tag.js';
import CountTile from '../../components/cards/CountTile.js';
import Notice from '../../components/cards/Notice.js';
import CheckRow from '../../components/inputs/CheckRow.js';
import Page from '../../components/layout/Page.js';
import QueryState from '../../components/layout/QueryState.js';
import TileGrid from '../../components/layout/TileGrid.js';
import WrapRow from '../../components/layout/WrapRow.js';
import BodyText from '../../components/text/BodyText.js';
import Heading from '../../components/text/Heading.js';
import {t} from '../../logic/wording/index.js';
import {useScripture} from './useScripture.js';

export default function Scripture() {
  const {
    query,
    counts,
    coverage,
    testaments,
    mainOnly,
    setMainOnly,
    onlyCited,
    setOnlyCited,
    openBook,
  } = useScripture();
  return (
    <Page title={t('common.tabs.Scripture')} testID="scripture">
      <QueryState query={query}>
        {({isIndexing}) => (
          <>
            {isIndexing && <Notice message={t('scripture.counting')} />}
            {coverage.all > 0 && (
              <>
                <BodyText>{t('scripture.coverage', coverage)}</BodyText>
                <CheckRow
                  role="switch"
                  label={t('scripture.mainOnly')}
                  checked={mainOnly}
                  onChange={setMainOnly}
                  testID="scripture.mainOnly"
                />
                <WrapRow>
                  <Tag
                    label={t('scripture.allBooks')}
                    selected={!onlyCited}
                    onPress={() => setOnlyCited(false)}
                  />
                  <Tag
                    label={t('scripture.citedBooks')}
                    selected={onlyCited}
                    onPress={() => setOnlyCited(true)}
                  />
                </WrapRow>
              </>
            )}
            {!coverage.all && !isIndexing && (
              <Notice message={t('scripture.empty')} />
            )}
            {testaments.map(({name, books}, index) => (
              <Fragment key={name}>
                <Heading>{t(`scripture.${name}`)}</Heading>
                <TileGrid leastWidth={150} firstRows={index ? 0 : 11}>
                  {books.map((book) => (
                    <CountTile
                      key={book.code}
                      label={book.name}
                      count={counts[book.code]}
                      value={book.code}
                      onOpen={openBook}
                      small
                      style={styles.book}
                      testID={`scripture.book.${book.code}`}
                    />
                  ))}
                </TileGrid>
              </Fragment>
            ))}
          </>
        )}
      </QueryState>
    </Page>
  );
}

const styles = StyleSheet.create({book: {flexGrow: 1}});
