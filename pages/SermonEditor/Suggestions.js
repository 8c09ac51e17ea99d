import Tag from '../../components/buttons/Tag.js';
import WrapRow from '../../components/layout/WrapRow.js';
import {t} from '../../logic/wording/index.js';

export default function Suggestions(props) {
  const {names, onChoose} = props;
  if (!names.length) {
    return null;
  }
  return (
    <WrapRow>
      {names.map((name) => (
        <Tag
          key={name}
          icon="plus"
          label={name}
          name={t('sermonEditor.use', {name})}
          onPress={() => onChoose(name)}
        />
      ))}
    </WrapRow>
  );
}
