import {StyleSheet} from 'react-native';
import ActionButton from '../../components/buttons/ActionButton.js';
import Card from '../../components/cards/Card.js';
import Notice from '../../components/cards/Notice.js';
import WrapRow from '../../components/layout/WrapRow.js';
import BodyText from '../../components/text/BodyText.js';
import {formatDate} from '../../logic/engagements/localTime.js';
import {counted, sentences} from '../../logic/import/phrases.js';
import {t} from '../../logic/wording/index.js';

export default function EarlierImports(props) {
  const {imports, outcome, problem, ask} = props.undo;
  return (
    <>
      <Notice tone="error" message={problem} />
      {outcome && (
        <Notice
          message={sentences(
            t('importing.undo.removed', {count: outcome.removed}),
            counted('undo.kept', outcome.kept),
          )}
        />
      )}
      {imports.length > 0 && (
        <Card title={t('importing.undo.heading')} testID="import.earlier">
          {imports.map(({id, count, imported_at}) => {
            const date = formatDate(imported_at);
            const what = t('importing.undo.row', {count, date});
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

const styles = StyleSheet.create({
  row: {justifyContent: 'space-between'},
  words: {maxWidth: '100%'},
});
