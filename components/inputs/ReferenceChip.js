import {StyleSheet, View} from 'react-native';
import {parseReferences} from '../../logic/scripture/index.js';
import {t} from '../../logic/wording/index.js';
import {metrics} from '../../styles/metrics.js';
import Tag from '../buttons/Tag.js';
import BodyText from '../text/BodyText.js';

/** A reference that a tap stars, or an unparsed one that a tap takes back for correcting. */
export default function ReferenceChip(props) {
  const {reference, isPrimary, onStar, onCorrect, onRemove, testID} = props;
  const {book_code, label} = reference;
  if (book_code) {
    return (
      <Tag
        label={label}
        pressName={t(
          isPrimary ? 'scripture.field.unstar' : 'scripture.field.star',
          {label},
        )}
        icon={isPrimary ? 'star' : 'star-outline'}
        selected={isPrimary}
        onPress={onStar}
        onRemove={onRemove}
        testID={testID}
      />
    );
  }
  const problem = parseReferences(label)[0]?.problem;
  return (
    <View testID={testID} style={styles.unparsed}>
      <Tag
        label={label}
        pressName={t('scripture.field.correct', {label})}
        icon="alert-circle-outline"
        onPress={onCorrect}
        onRemove={onRemove}
      />
      <View style={styles.reason}>
        <BodyText small bold tone="error">
          {t('scripture.field.unparsed')}
        </BodyText>
        {problem && (
          <BodyText small tone="error">
            {problem}
          </BodyText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  unparsed: {
    alignItems: 'center',
    columnGap: metrics.space,
    flexDirection: 'row',
    flexWrap: 'wrap',
    width: '100%',
  },
  reason: {flexBasis: 150, flexGrow: 1, flexShrink: 1},
});
