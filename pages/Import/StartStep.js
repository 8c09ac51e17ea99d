import {StyleSheet} from 'react-native';
import ActionButton from '../../components/buttons/ActionButton.js';
import Card from '../../components/cards/Card.js';
import Notice from '../../components/cards/Notice.js';
import TextField from '../../components/inputs/TextField.js';
import Page from '../../components/layout/Page.js';
import QueryState from '../../components/layout/QueryState.js';
import BodyText from '../../components/text/BodyText.js';
import {t} from '../../logic/wording/index.js';
import EarlierImports from './EarlierImports.js';

export default function StartStep(props) {
  const {start, undo} = props;
  return (
    <Page title={t('importing.title')} testID="import">
      <QueryState query={start.query}>
        {() => (
          <>
            <Card title={t('importing.start.filesTitle')}>
              <BodyText small tone="quiet">
                {t('importing.start.filesHint')}
              </BodyText>
              <ActionButton
                icon="folder-open-outline"
                label={t('importing.start.pick')}
                busy={start.isPicking}
                onPress={start.pick}
                testID="import.pick"
              />
              <Notice tone="error" message={start.pickProblem} />
            </Card>
            <Card title={t('importing.start.pasteTitle')}>
              <TextField
                multiline
                label={t('importing.start.pasteLabel')}
                hint={t('importing.start.pasteHint')}
                error={start.pasteProblem}
                value={start.pasted}
                onChangeText={start.paste}
                style={styles.pasted}
                testID="import.text"
              />
              <ActionButton
                kind="secondary"
                label={t('importing.start.read')}
                onPress={start.readPasted}
                testID="import.continue"
              />
            </Card>
            <EarlierImports undo={undo} />
          </>
        )}
      </QueryState>
    </Page>
  );
}

const styles = StyleSheet.create({pasted: {height: 150}});
