import {useWatch} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import WrapRow from '../../components/layout/WrapRow.js';
import BodyText from '../../components/text/BodyText.js';
import TextLength from '../../components/text/TextLength.js';
import TextLimit from '../../components/text/TextLimit.js';
import {textProblem} from '../../logic/contract/textRules.js';
import {t} from '../../logic/wording/index.js';
import {textLimits} from '../../styles/metrics.js';

export default function WriterStatus(props) {
  const {control, isKept} = props;
  const text = useWatch({control, name: 'manuscript'});
  const problem = textProblem('sermons', 'manuscript', text);
  return (
    <WrapRow style={styles.status}>
      <TextLimit value={textLimits.pinned}>
        {problem ? (
          <BodyText small role="alert" tone="error" style={styles.words}>
            {problem}
          </BodyText>
        ) : (
          <TextLength
            testID="sermonEditor.length"
            text={text}
            style={styles.words}
          />
        )}
        {isKept && (
          <BodyText small tone="accent">
            {t('sermonEditor.draft.kept')}
          </BodyText>
        )}
      </TextLimit>
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  status: {
    justifyContent: 'space-between',
    paddingHorizontal: 16,
    paddingVertical: 6,
  },
  words: {flexShrink: 1},
});
