import {StyleSheet} from 'react-native';
import TextField from '../../components/inputs/TextField.js';
import EmptyState from '../../components/layout/EmptyState.js';
import SermonResults from '../../components/layout/SermonResults.js';
import Popup from '../../components/popups/Popup.js';
import {t} from '../../logic/wording/index.js';
import {metrics} from '../../styles/metrics.js';
import {useSermonPicker} from './useChurchAndSermon.js';

export default function SermonPicker(props) {
  const {visit, onChoose, onClose} = props;
  const {query, setQuery, search} = useSermonPicker(visit);
  return (
    <Popup
      hasCards
      title={t('engagements.form.chooseSermon')}
      scroll={false}
      onClose={onClose}
    >
      <TextField
        label={t('engagements.form.searchSermons')}
        hideLabel
        placeholder={t('library.searchHint')}
        value={query}
        onChangeText={setQuery}
        error={search.problem}
        autoCorrect={false}
        enterKeyHint="search"
        frameStyle={styles.search}
      />
      <SermonResults
        testID="engagementForm.picker"
        search={search}
        onOpen={({id}) => onChoose(id)}
        empty={
          <EmptyState
            title={t('engagements.form.noSermons')}
            hint={t('engagements.form.noSermonsHint')}
          />
        }
      />
    </Popup>
  );
}

const styles = StyleSheet.create({
  search: {margin: metrics.space, marginBottom: 0},
});
