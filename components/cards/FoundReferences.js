import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {formatCount, t} from '../../logic/wording/index.js';
import ActionButton from '../buttons/ActionButton.js';
import Gradually from '../layout/Gradually.js';
import BodyText from '../text/BodyText.js';
import Icon from '../text/Icon.js';
import Card from './Card.js';

/** The passages that a manuscript cites, each linked or one tap from it. */
export default function FoundReferences(props) {
  const {found, onLink, testID} = props;

  const unlinked = found.filter(({isLinked}) => !isLinked);
  // Those unlinked on opening come first, and keep their places as they are linked.
  const [offered] = useState(() => new Set(unlinked.map(({key}) => key)));
  const ordered = [
    ...found.filter(({key}) => offered.has(key)),
    ...found.filter(({key}) => !offered.has(key)),
  ];
  return (
    <Card
      title={t('studyHelp.found.heading')}
      testID={testID}
      style={styles.card}
    >
      <BodyText small tone="quiet" aria-live="polite">
        {found.length
          ? t('studyHelp.found.summary', {
              found: formatCount(found.length),
              unlinked: formatCount(unlinked.length),
            })
          : t('studyHelp.found.none')}
      </BodyText>
      <Gradually items={ordered} first={5} name={t('studyHelp.found.heading')}>
        {({key, reference, isLinked}) => (
          <View key={key} style={styles.row}>
            <BodyText style={styles.label}>{reference.label}</BodyText>
            {isLinked ? (
              <>
                <Icon name="check" size={20} />
                <BodyText small tone="accent">
                  {t('studyHelp.found.linked')}
                </BodyText>
              </>
            ) : (
              <ActionButton
                small
                kind="secondary"
                label={t('studyHelp.found.link')}
                name={t('studyHelp.found.linkNamed', {label: reference.label})}
                onPress={() => onLink(reference)}
              />
            )}
          </View>
        )}
      </Gradually>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 4},
  row: {alignItems: 'center', flexDirection: 'row', gap: 4, minHeight: 48},
  label: {flex: 1},
});
