import {useState} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import MenuRow from '../../components/cards/MenuRow.js';
import SearchBar from '../../components/inputs/SearchBar.js';
import {pageContent} from '../../components/layout/Page.js';
import Popup from '../../components/popups/Popup.js';
import BodyText from '../../components/text/BodyText.js';
import {usesOf} from '../../logic/tidy/describe.js';
import {nameLabel, searchNames} from '../../logic/tidy/names.js';
import {t} from '../../logic/wording/index.js';

const MOST_WITHOUT_SEARCH = 6;

/** A popup for choosing one of `names`, which are undefined while they are read. */
export default function NameChooser(props) {
  const {names, hint, empty, disabled, onChoose, ...popupProps} = props;
  const [query, setQuery] = useState('');
  return (
    <Popup {...popupProps} hasCards scroll={false}>
      <FlatList
        data={searchNames(names ?? [], query)}
        keyExtractor={nameLabel}
        renderItem={({item}) => (
          <MenuRow
            label={nameLabel(item)}
            detail={usesOf(item)}
            disabled={disabled}
            onPress={() => onChoose(item)}
          />
        )}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={pageContent}
        ListHeaderComponent={
          <>
            {hint && <BodyText small>{hint}</BodyText>}
            {names?.length > MOST_WITHOUT_SEARCH && (
              <SearchBar
                label={t('tidy.search')}
                hint={t('tidy.searchHint')}
                query={query}
                onChange={setQuery}
              />
            )}
          </>
        }
        ListHeaderComponentStyle={styles.header}
        ListEmptyComponent={
          names ? (
            <BodyText>{query ? t('tidy.noMatch') : empty}</BodyText>
          ) : null
        }
      />
    </Popup>
  );
}

const styles = StyleSheet.create({header: {gap: pageContent.gap}});
