import {StyleSheet, View} from 'react-native';
import {metrics} from '../../styles/metrics.js';
import {palette} from '../../styles/palette.js';
import BodyText from '../text/BodyText.js';
import Icon from '../text/Icon.js';
import Card from './Card.js';

/** A full-width row with an icon and a chevron. `detail` goes under the label, `value` beside it. */
export default function MenuRow(props) {
  const {icon, label, detail, value, danger, ...rest} = props;
  return (
    <Card
      {...rest}
      label={[label, value, detail].filter(Boolean).join(', ')}
      style={styles.row}
    >
      {icon && (
        <Icon name={icon} color={danger ? palette.brick : palette.pine} />
      )}
      <View style={styles.words}>
        <BodyText tone={danger ? 'error' : 'plain'}>{label}</BodyText>
        {Boolean(detail) && (
          <BodyText small tone="quiet">
            {detail}
          </BodyText>
        )}
      </View>
      {Boolean(value) && <BodyText tone="quiet">{value}</BodyText>}
      <Icon name="chevron-right" color={palette.slate} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {alignItems: 'center', flexDirection: 'row', gap: metrics.space},
  words: {flex: 1},
});
