import {useState} from 'react';
import MoreReferences from '../../components/buttons/MoreReferences.js';
import Tag from '../../components/buttons/Tag.js';
import WrapRow from '../../components/layout/WrapRow.js';
import {distinctLabels, isOutsideCanon} from '../../logic/scripture/index.js';
import {foldedMentions, mainPassage} from '../../logic/sermons/mainPassage.js';
import {t} from '../../logic/wording/index.js';

const MOST_AT_FIRST = 8;
const SHOWN_PER_TAP = 50;

function describe(reference, isMain) {
  const {label, book_code} = reference;
  if (book_code) {
    const name = isMain ? t('sermonDetail.mainPassage', {label}) : undefined;
    return {icon: 'book-open-variant', label, name};
  }
  return isOutsideCanon(reference)
    ? {icon: 'book-outline', label: t('sermonDetail.outsideCanon', {label})}
    : {icon: 'help-circle-outline', label: t('sermonDetail.unparsed', {label})};
}

/** A sermon's main passage and its other references, with many passing mentions folded away. */
export default function SermonPassages(props) {
  const {references, onOpen} = props;
  const [unfolded, setUnfolded] = useState(0);
  const all = distinctLabels(references);
  const main = mainPassage(all);
  const mentions = new Set(foldedMentions(all));
  const others = all.filter((one) => one !== main && !mentions.has(one));
  const count = Math.min(1 + others.length, MOST_AT_FIRST) + unfolded;
  return (
    <WrapRow>
      {[main, ...others, ...mentions].slice(0, count).map((reference) => (
        <Tag
          key={reference.label}
          selected={reference === main}
          {...describe(reference, reference === main)}
          onPress={() => onOpen(reference)}
        />
      ))}
      {count < all.length && (
        <MoreReferences
          count={all.length - count}
          onPress={() => setUnfolded(unfolded + SHOWN_PER_TAP)}
        />
      )}
    </WrapRow>
  );
}
