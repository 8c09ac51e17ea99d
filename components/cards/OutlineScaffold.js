import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {t} from '../../logic/wording/index.js';
import {metrics} from '../../styles/metrics.js';
import ActionButton from '../buttons/ActionButton.js';
import BodyText from '../text/BodyText.js';
import Heading from '../text/Heading.js';
import Notice from './Notice.js';

export default function OutlineScaffold(props) {
  const {onInsert, hasFailed, testID} = props;
  const [wasAsked, setWasAsked] = useState(false);

  function insert() {
    setWasAsked(true);
    onInsert();
  }

  return (
    <View testID={testID} style={styles.section}>
      <Heading>{t('studyHelp.scaffold.heading')}</Heading>
      <BodyText>{t('studyHelp.scaffold.text').replace(/\n+/g, ' · ')}</BodyText>
      {wasAsked && !hasFailed ? (
        <Notice message={t('studyHelp.scaffold.inserted')} />
      ) : (
        <>
          <BodyText small tone="quiet">
            {t('studyHelp.scaffold.hint')}
          </BodyText>
          <ActionButton
            kind="secondary"
            icon="playlist-plus"
            label={t('studyHelp.scaffold.insert')}
            onPress={insert}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: 6, marginBottom: metrics.space},
});
