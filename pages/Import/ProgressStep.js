import {StyleSheet, View} from 'react-native';
import {ProgressBar} from 'react-native-paper';
import ActionButton from '../../components/buttons/ActionButton.js';
import Card from '../../components/cards/Card.js';
import Page from '../../components/layout/Page.js';
import BodyText from '../../components/text/BodyText.js';
import {formatCount, t} from '../../logic/wording/index.js';
import {palette} from '../../styles/palette.js';

const BAR_HEIGHT = 12;

export default function ProgressStep(props) {
  const {progress, onStop} = props;
  const {job, done, total} = progress;
  const title = t(`importing.progress.${job}`);
  return (
    <Page title={t('importing.title')} testID="import.progress">
      <Card title={title}>
        <View style={styles.track}>
          <ProgressBar
            aria-label={title}
            progress={done / total}
            color={palette.pine}
            style={styles.bar}
          />
        </View>
        <BodyText bold>
          {t('importing.progress.count', {
            done: formatCount(done),
            total: formatCount(total),
          })}
        </BodyText>
        <BodyText small tone="quiet">
          {t(`importing.progress.${job}Hint`)}
        </BodyText>
        <ActionButton
          kind="secondary"
          label={t(
            job === 'reading' ? 'common.cancel' : 'importing.progress.stop',
          )}
          onPress={onStop}
        />
      </Card>
    </Page>
  );
}

const styles = StyleSheet.create({
  track: {height: BAR_HEIGHT},
  bar: {
    backgroundColor: palette.seafoam,
    borderRadius: BAR_HEIGHT / 2,
    height: BAR_HEIGHT,
  },
});
