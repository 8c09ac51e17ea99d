import {useState} from 'react';
import {t} from '../../logic/wording/index.js';
import ActionButton from '../buttons/ActionButton.js';
import BodyText from '../text/BodyText.js';
import Card from './Card.js';
import Notice from './Notice.js';

export default function OutlineScaffold(props) {
  const {onInsert, hasFailed, testID} = props;
  const [wasAsked, setWasAsked] = useState(false);

  function insert() {
    setWasAsked(true);
    onInsert();
  }

  return (
    <Card title={t('studyHelp.scaffold.heading')} testID={testID}>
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
    </Card>
  );
}
