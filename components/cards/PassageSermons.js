import {sermonCount} from '../../logic/scripture/sermonCount.js';
import {t} from '../../logic/wording/index.js';
import EmptyState from '../layout/EmptyState.js';
import Heading from '../text/Heading.js';
import MenuRow from './MenuRow.js';

/** The top of a book's or chapter's page: the way to all of its sermons, then `heading`. */
export default function PassageSermons(props) {
  const {passage, count, mainOnly, heading, onPress, testID} = props;
  if (!count) {
    return (
      <EmptyState
        icon="book-open-variant"
        title={t('scripture.noSermons', {passage})}
        hint={t('scripture.noSermonsHint')}
      />
    );
  }
  const sermons = sermonCount(count);
  return (
    <>
      <MenuRow
        icon="book-open-variant"
        label={t('scripture.allSermons', {passage})}
        detail={mainOnly ? t('scripture.onlyMain', {sermons}) : sermons}
        onPress={onPress}
        testID={testID}
      />
      <Heading>{heading}</Heading>
    </>
  );
}
