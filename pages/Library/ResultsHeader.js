import {StyleSheet, View} from 'react-native';
import ActionButton from '../../components/buttons/ActionButton.js';
import Tag from '../../components/buttons/Tag.js';
import WrapRow from '../../components/layout/WrapRow.js';
import Popup from '../../components/popups/Popup.js';
import BodyText from '../../components/text/BodyText.js';
import {SORTS} from '../../logic/search/parseSearch.js';
import {formatCount, t} from '../../logic/wording/index.js';
import {filterLabel} from './filterOptions.js';

// With nothing to match, the best matches are simply the most recent.
const sortLabel = (sort, query) =>
  t(`library.sort.by.${sort === 'best' && !query ? 'recent' : sort}`);

export function SortPopup(props) {
  const {sort, query} = props.library;
  return (
    <Popup
      title={t('library.sort.title')}
      onClose={sort.close}
      testID="library.sorts"
    >
      {SORTS.map((each) => (
        <Tag
          key={each}
          label={sortLabel(each, query)}
          selected={each === sort.value}
          onPress={() => sort.choose(each)}
        />
      ))}
    </Popup>
  );
}

/** What stands above the Library's rows: the filters that are set, the count, Select and the sort. */
export default function ResultsHeader(props) {
  const {library} = props;
  const {search, filters, sort, suggestion, query, selection} = library;
  const {count} = search;
  const label = sortLabel(sort.value, query);
  return (
    <>
      {filters.isAnySet && (
        <WrapRow testID="library.chips">
          {Object.entries(filters.values).map(([name, value]) => (
            <Tag
              selected
              key={name}
              label={filterLabel(name, value)}
              onRemove={() => filters.change({[name]: null})}
            />
          ))}
        </WrapRow>
      )}
      {suggestion && (
        <ActionButton
          kind="secondary"
          label={t('library.didYouMean', {query: suggestion})}
          onPress={() => library.setQuery(suggestion)}
        />
      )}
      {search.data?.length > 0 && (
        <View style={styles.bar}>
          <BodyText
            small
            bold
            aria-live="polite"
            testID="library.count"
            style={styles.count}
          >
            {count && t('library.count', {count, total: formatCount(count)})}
          </BodyText>
          {!selection.ids && (
            <ActionButton
              small
              kind="plain"
              label={t('tidy.select.start')}
              onPress={selection.start}
            />
          )}
          <ActionButton
            small
            kind="plain"
            icon="sort"
            label={label}
            name={t('library.sort.name', {sort: label})}
            onPress={sort.open}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    marginVertical: -8,
    paddingLeft: 4,
  },
  count: {flexGrow: 1},
});
