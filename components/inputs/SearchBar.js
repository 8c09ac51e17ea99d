import {useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {Searchbar} from 'react-native-paper';
import IconAction from '../buttons/IconAction.js';
import FieldFrame, {
  fieldBox,
  invalidBox,
  placeholderText,
} from './FieldFrame.js';
import {t} from '../../logic/wording/index.js';
import {fontSizes, metrics, textLimits} from '../../styles/metrics.js';
import {palette} from '../../styles/palette.js';

/** It searches the sermons unless a `label` and `hint` say otherwise. */
export default function SearchBar(props) {
  const {query, problem, onChange, onOpenFilters, testID} = props;
  const {label = t('library.search'), hint = t('library.searchHint')} = props;
  const input = useRef(null);
  // Paper's own button for this stays in a screen reader's way while there is nothing to clear.
  const renderClear = () =>
    query !== '' && (
      <IconAction
        icon="close"
        size={22}
        label={t('library.clearSearch')}
        onPress={() => onChange('')}
      />
    );
  return (
    <View style={styles.bar}>
      <FieldFrame error={problem} style={styles.field}>
        <Searchbar
          ref={input}
          role="searchbox"
          aria-label={label}
          aria-invalid={Boolean(problem)}
          placeholder={hint}
          placeholderTextColor={placeholderText.color}
          value={query}
          onChangeText={onChange}
          icon="magnify"
          searchAccessibilityLabel={t('common.startTyping')}
          onIconPress={() => input.current.focus()}
          right={renderClear}
          autoCapitalize="none"
          autoCorrect={false}
          maxFontSizeMultiplier={textLimits.pinned}
          testID={testID}
          style={[fieldBox, problem && invalidBox]}
          inputStyle={[styles.input, query === '' && placeholderText]}
        />
      </FieldFrame>
      {onOpenFilters && (
        <IconAction
          icon="tune-variant"
          label={t('library.filters.title')}
          onPress={onOpenFilters}
          style={styles.filters}
        />
      )}
    </View>
  );
}

const HEIGHT = 54;

const styles = StyleSheet.create({
  bar: {alignItems: 'flex-start', flexDirection: 'row', gap: 6},
  field: {flex: 1},
  input: {
    color: palette.ink,
    fontSize: fontSizes.body,
    marginLeft: -6,
    minHeight: metrics.touch,
  },
  filters: {...fieldBox, height: HEIGHT, width: metrics.field},
});
