import RadioGroup from '../../components/inputs/RadioGroup.js';
import Popup from '../../components/popups/Popup.js';
import {t} from '../../logic/wording/index.js';

const MINUTES = [0, 5, 8, 10, 12, 15, 20, 25, 30, 35, 40, 45, 50, 60];

export default function TargetPopup(props) {
  const {minutes = 0, onChange, onClose} = props;
  return (
    <Popup title={t('pulpit.target.title')} onClose={onClose}>
      <RadioGroup
        label={t('pulpit.target.question')}
        options={MINUTES}
        labelOf={(count) => t('pulpit.target.minutes', {count})}
        value={minutes}
        onChange={onChange}
      />
    </Popup>
  );
}
