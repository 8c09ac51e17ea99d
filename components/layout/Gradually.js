import {useState} from 'react';
import ActionButton from '../buttons/ActionButton.js';
import {t} from '../../logic/wording/index.js';

const GROWTH = 4;

/** Shows the `first` few of `items` through `children(item, index)`, and more on request. */
export default function Gradually(props) {
  const {items, first, name, children} = props;
  const [asked, setCount] = useState(0);
  const count = Math.max(first, asked);
  return (
    <>
      {items.slice(0, count).map(children)}
      {items.length > count && (
        <ActionButton
          kind="plain"
          label={t('sermonDetail.showMore')}
          name={t('sermonDetail.showMoreOf', {name})}
          onPress={() => setCount(count * GROWTH)}
        />
      )}
    </>
  );
}
