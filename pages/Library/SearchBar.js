import {StyleSheet, View} from 'react-native';
import IconAction from '../../components/buttons/IconAction.js';
import TextField from '../../components/inputs/TextField.js';
import Icon from '../../components/text/Icon.js';
import {t} from '../../logic/wording/index.js';
import {metrics, textLimits} from '../../styles/metrics.js';
import {palette} from '../../styles/palette.js';

export default function SearchBar(props) {
  const {query, problem, onChange, onOpenFilters, testID} = props;
  return (
    <View style={styles.bar}>
      <View style={styles.field}>
        <TextField
          hideLabel
          label={t('library.search')}
          placeholder={t('library.searchHint')}
          value={query}
          error={problem}
          onChangeText={onChange}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          maxFontSizeMultiplier={textLimits.pinned}
          testID={testID}
          style={[styles.input, query !== '' && styles.filled]}
        />
        <View style={styles.lens}>
          <Icon name="magnify" color={palette.slate} size={22} />
        </View>
        {query !== '' && (
          <IconAction
            icon="close"
            size={22}
            label={t('library.clearSearch')}
            onPress={() => onChange('')}
            style={styles.clear}
          />
        )}
      </View>
      <IconAction
        icon="tune-variant"
        label={t('library.filters.title')}
        onPress={onOpenFilters}
        style={styles.filters}
      />
    </View>
  );
}

const BOX_HEIGHT = 48;

const styles = StyleSheet.create({
  bar: {alignItems: 'flex-start', flexDirection: 'row', gap: 6},
  field: {flex: 1},
  input: {paddingLeft: 38, paddingVertical: 0},
  filled: {paddingRight: metrics.touch},
  lens: {
    height: BOX_HEIGHT,
    justifyContent: 'center',
    left: metrics.space,
    pointerEvents: 'none',
    position: 'absolute',
  },
  clear: {height: BOX_HEIGHT, position: 'absolute', right: 0},
  filters: {
    backgroundColor: palette.mist,
    borderColor: palette.pine,
    borderRadius: metrics.radius,
    borderWidth: 1,
    minHeight: BOX_HEIGHT,
    minWidth: BOX_HEIGHT,
  },
});
