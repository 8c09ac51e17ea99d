import {useMemo} from 'react';
import MenuRow from '../../components/cards/MenuRow.js';
import Gradually from '../../components/layout/Gradually.js';
import Popup from '../../components/popups/Popup.js';
import {listHeadings} from '../../logic/manuscript/headings.js';
import {t} from '../../logic/wording/index.js';

export default function GoToPopup(props) {
  const {text, onJump, onClose} = props;
  const headings = useMemo(() => listHeadings(text), [text]);
  return (
    <Popup hasCards title={t('pulpit.goTo')} onClose={onClose}>
      <MenuRow
        icon="format-vertical-align-top"
        label={t('pulpit.start')}
        onPress={() => onJump(0)}
      />
      <Gradually items={headings} first={20} name={t('pulpit.headings')}>
        {({start, title}) => (
          <MenuRow key={start} label={title} onPress={() => onJump(start)} />
        )}
      </Gradually>
      <MenuRow
        icon="format-vertical-align-bottom"
        label={t('pulpit.end')}
        onPress={() => onJump(text.length)}
      />
    </Popup>
  );
}
