import {StyleSheet} from 'react-native';
import ActionButton from '../../components/buttons/ActionButton.js';
import Card from '../../components/cards/Card.js';
import Notice from '../../components/cards/Notice.js';
import CheckRow from '../../components/inputs/CheckRow.js';
import TextField from '../../components/inputs/TextField.js';
import Page from '../../components/layout/Page.js';
import QueryState from '../../components/layout/QueryState.js';
import WrapRow from '../../components/layout/WrapRow.js';
import BodyText from '../../components/text/BodyText.js';
import {formatDate} from '../../logic/engagements/localTime.js';
import {counted, sentences} from '../../logic/import/phrases.js';
import {t} from '../../logic/wording/index.js';

function EarlierImports(props) {
  const {imports, outcome, problem, ask} = props.undo;
  return (
    <>
      <Notice tone="error" message={problem} />
      {outcome && (
        <Notice
          message={sentences(
            counted('undo.removed', outcome.removed),
            counted('undo.removedEngagements', outcome.engagements),
            counted('undo.emptied', outcome.filled),
            counted('undo.kept', outcome.kept),
          )}
        />
      )}
      {imports.length > 0 && (
        <Card title={t('importing.undo.heading')} testID="import.earlier">
          {imports.map(({id, sermons, engagements, filled, imported_at}) => {
            const date = formatDate(imported_at);
            const added =
              counted('sermons', sermons) ??
              counted('engagements', engagements) ??
              counted('additions', filled);
            const what = `${added}, ${date}`;
            return (
              <WrapRow key={id} style={styles.row}>
                <BodyText style={styles.words}>{what}</BodyText>
                <ActionButton
                  small
                  kind="secondary"
                  label={t('importing.undo.action')}
                  name={t('importing.undo.actionFor', {what})}
                  onPress={() => ask(id)}
                />
              </WrapRow>
            );
          })}
        </Card>
      )}
    </>
  );
}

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
              <CheckRow
                label={t('importing.start.keepOriginals')}
                detail={t('importing.start.keepOriginalsHint')}
                checked={start.keepsOriginals}
                onChange={start.setKeepsOriginals}
              />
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

const styles = StyleSheet.create({
  pasted: {height: 150},
  row: {justifyContent: 'space-between'},
  words: {maxWidth: '100%'},
});
