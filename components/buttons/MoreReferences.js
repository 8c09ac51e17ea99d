import {formatCount, t} from '../../logic/wording/index.js';
import ActionButton from './ActionButton.js';

/** "12 more", which unfolds a sermon's passing mentions. */
export default function MoreReferences(props) {
  const {count, onPress} = props;
  const shown = formatCount(count);
  return (
    <ActionButton
      small
      kind="plain"
      label={t('scripture.more', {shown})}
      name={t('scripture.moreNamed', {count, shown})}
      onPress={onPress}
    />
  );
}
