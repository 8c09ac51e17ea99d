import {StyleSheet, View} from 'react-native';
import {isOutsideCanon, parseReferences} from '../../logic/scripture/index.js';
import {t} from '../../logic/wording/index.js';
import {metrics} from '../../styles/metrics.js';
import Tag from '../buttons/Tag.js';
import BodyText from '../text/BodyText.js';

/** A reference that a tap stars, or an unparsed one that a tap takes back for correcting. */
export default function ReferenceChip(props) {
  const {reference, isPrimary, onStar, onCorrect, onRemove, testID} = props;
  const {book_code, label} = reference;
  const starring = {
    label,
    pressName: t(
      isPrimary ? 'scripture.field.unstar' : 'scripture.field.star',
      {label},
    ),
    icon: isPrimary ? 'star' : 'star-outline',
    selected: isPrimary,
    onPress: onStar,
    onRemove,
  };
  if (book_code) {
    return <Tag {...starring} testID={testID} />;
  }
  if (isOutsideCanon(reference)) {
    return (
      <View testID={testID} style={styles.explained}>
        <Tag {...starring} />
        <BodyText small tone="quiet" style={styles.reason}>
          {t('scripture.problem.outside')}
        </BodyText>
      </View>
    );
  }
  const problem = parseReferences(label).find((one) => one.problem)?.problem;
  return (
    <View testID={testID} style={styles.explained}>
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
        <BodyText small tone="error">
          {problem ?? t('scripture.field.tapToRead')}
        </BodyText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  explained: {
    alignItems: 'center',
    columnGap: metrics.space,
    flexDirection: 'row',
    flexWrap: 'wrap',
    width: '100%',
  },
  reason: {flexBasis: 150, flexGrow: 1, flexShrink: 1},
});
