import {StyleSheet, View} from 'react-native';
import ActionButton from '../../components/buttons/ActionButton.js';
import LostAccountNotice from '../../components/cards/LostAccountNotice.js';
import Notice from '../../components/cards/Notice.js';
import WrapRow from '../../components/layout/WrapRow.js';
import {t} from '../../logic/wording/index.js';
import {metrics} from '../../styles/metrics.js';

/** Names the first of `sermons`, and counts the rest, whose turn comes after it. */
const describe = (key, [first, ...rest]) =>
  first &&
  [
    t(`versions.notices.${key}`, {title: first.title}),
    rest.length > 0 && t('versions.notices.more', {count: rest.length}),
  ]
    .filter(Boolean)
    .join(' ');

/** What sync needs the preacher to decide, above `children`. `notices` comes from useLibraryNotices. */
export default function LibraryNotices(props) {
  const {notices, children} = props;
  const {toReview, hidden} = notices;
  return (
    <View style={styles.notices} testID="library.notices">
      {notices.isLost && <LostAccountNotice onOpen={notices.open} />}
      <Notice tone="warning" message={describe('hidden', hidden)}>
        <WrapRow>
          <ActionButton
            small
            label={t('versions.deleted.restore')}
            onPress={() => notices.restore(hidden[0])}
          />
          <ActionButton
            small
            kind="secondary"
            label={t('versions.notices.leaveDeleted')}
            onPress={() => notices.leaveDeleted(hidden[0])}
          />
        </WrapRow>
      </Notice>
      <Notice tone="warning" message={describe('toReview', toReview)}>
        <ActionButton
          small
          kind="secondary"
          label={t('versions.notices.review')}
          onPress={() => notices.review(toReview[0])}
        />
      </Notice>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({notices: {gap: metrics.space}});
