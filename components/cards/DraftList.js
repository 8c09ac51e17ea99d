import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {formatDate} from '../../logic/engagements/localTime.js';
import {t} from '../../logic/wording/index.js';
import {metrics} from '../../styles/metrics.js';
import ActionButton from '../buttons/ActionButton.js';
import MenuRow from './MenuRow.js';

const SHOWN_AT_FIRST = 2;

/** The way back to unsaved work. It shows nothing when there is none. */
export default function DraftList(props) {
  const {drafts, onOpen, testID} = props;
  const [showsAll, setShowsAll] = useState(false);
  if (!drafts.length) {
    return null;
  }
  const shown = showsAll ? drafts : drafts.slice(0, SHOWN_AT_FIRST);
  return (
    <View testID={testID} style={styles.list}>
      {shown.map((draft) => (
        <MenuRow
          key={draft.copy_id ?? draft.id}
          icon="pencil-outline"
          label={t(
            draft.origin === 'saved'
              ? 'sermonEditor.draft.waitingChanges'
              : 'sermonEditor.draft.waitingNew',
          )}
          detail={[
            draft.title || t('sermonEditor.draft.untitled'),
            formatDate(draft.written_at),
            draft.device_name,
          ]
            .filter(Boolean)
            .join(' · ')}
          onPress={() => onOpen(draft)}
        />
      ))}
      {shown.length < drafts.length && (
        <ActionButton
          kind="plain"
          label={t('sermonEditor.draft.showAll', {count: drafts.length})}
          onPress={() => setShowsAll(true)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({list: {gap: metrics.space}});
