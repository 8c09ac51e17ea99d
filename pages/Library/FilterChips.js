import Tag from '../../components/buttons/Tag.js';
import WrapRow from '../../components/layout/WrapRow.js';
import {filterLabel} from '../../logic/search/filterOptions.js';

export default function FilterChips(props) {
  const {values, onChange, testID} = props;
  return (
    <WrapRow testID={testID}>
      {Object.entries(values).map(([name, value]) => (
        <Tag
          selected
          key={name}
          label={filterLabel(name, value)}
          onRemove={() => onChange({[name]: null})}
        />
      ))}
    </WrapRow>
  );
}
