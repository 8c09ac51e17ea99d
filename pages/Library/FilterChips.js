import {ScrollView, StyleSheet} from 'react-native';
import Tag from '../../components/buttons/Tag.js';
import WrapRow from '../../components/layout/WrapRow.js';
import {filterLabel} from '../../logic/search/filterOptions.js';

export default function FilterChips(props) {
  const {values, onChange, testID} = props;
  const chosen = Object.entries(values);
  if (!chosen.length) {
    return null;
  }
  return (
    <ScrollView keyboardShouldPersistTaps="handled" style={styles.chips}>
      <WrapRow testID={testID}>
        {chosen.map(([name, value]) => (
          <Tag
            selected
            key={name}
            label={filterLabel(name, value)}
            onRemove={() => onChange({[name]: null})}
          />
        ))}
      </WrapRow>
    </ScrollView>
  );
}

// However many there are, the results keep most of the screen.
const styles = StyleSheet.create({chips: {flexGrow: 0, maxHeight: 124}});
