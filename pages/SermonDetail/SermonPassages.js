import {useState} from 'react';
import MoreReferences from '../../components/buttons/MoreReferences.js';
import Tag from '../../components/buttons/Tag.js';
import WrapRow from '../../components/layout/WrapRow.js';
import {distinctLabels, isOutsideCanon} from '../../logic/scripture/index.js';
import {foldedMentions, mainPassage} from '../../logic/sermons/mainPassage.js';
import {t} from '../../logic/wording/index.js';

const MOST_AT_FIRST = 7;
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

export function MainPassage(props) {
  const main = mainPassage(props.references);
  return main ? (
    <WrapRow>
      <Tag
        selected
        {...describe(main, true)}
        onPress={() => props.onOpen(main)}
      />
    </WrapRow>
  ) : null;
}

/** A sermon's other references, with many passing mentions folded away. */
export function OtherPassages(props) {
  const {references, onOpen} = props;
  const [unfolded, setUnfolded] = useState(0);
  const all = distinctLabels(references);
  const main = mainPassage(all);
  const mentions = new Set(foldedMentions(all));
  const named = all.filter((one) => one !== main && !mentions.has(one));
  const others = [...named, ...mentions];
  const count = Math.min(named.length, MOST_AT_FIRST) + unfolded;
  return others.length ? (
    <WrapRow>
      {others.slice(0, count).map((reference) => (
        <Tag
          key={reference.label}
          {...describe(reference)}
          onPress={() => onOpen(reference)}
        />
      ))}
      {count < others.length && (
        <MoreReferences
          count={others.length - count}
          onPress={() => setUnfolded(unfolded + SHOWN_PER_TAP)}
        />
      )}
    </WrapRow>
  ) : null;
}
