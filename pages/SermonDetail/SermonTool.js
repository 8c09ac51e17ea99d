import {StyleSheet} from 'react-native';
import Touchable from '../../components/buttons/Touchable.js';
import BodyText from '../../components/text/BodyText.js';
import Icon from '../../components/text/Icon.js';

/** A lesser action: an icon over its name. */
export default function SermonTool(props) {
  const {icon, label, onPress} = props;
  return (
    <Touchable label={label} onPress={onPress} style={styles.tool}>
      <Icon name={icon} size={24} />
      <BodyText small tone="accent">
        {label}
      </BodyText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tool: {alignItems: 'center', flexGrow: 1, paddingVertical: 4},
});
