import {StyleSheet, View} from 'react-native';
import {metrics} from '../../styles/metrics.js';
import {palette} from '../../styles/palette.js';
import WrapRow from '../layout/WrapRow.js';
import BodyText from '../text/BodyText.js';
import Icon from '../text/Icon.js';
import Card from './Card.js';

/** A full-width row with an icon and a chevron. `detail` goes under the label, `value` beside it. */
export default function MenuRow(props) {
  const {icon, label, detail, value, danger, style, ...rest} = props;
  const name = (
    <BodyText tone={danger ? 'error' : 'plain'} style={styles.label}>
      {label}
    </BodyText>
  );
  return (
    <Card
      {...rest}
      label={[label, value, detail].filter(Boolean).join(', ')}
      style={[styles.row, style]}
    >
      {icon && (
        <Icon name={icon} color={danger ? palette.brick : palette.pine} />
      )}
      <View style={styles.words}>
        {value ? (
          <WrapRow style={styles.spread}>
            {name}
            <BodyText small tone="quiet">
              {value}
            </BodyText>
          </WrapRow>
        ) : (
          name
        )}
        {Boolean(detail) && (
          <BodyText small tone="quiet">
            {detail}
          </BodyText>
        )}
      </View>
      <Icon name="chevron-right" color={palette.slate} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {alignItems: 'center', flexDirection: 'row', gap: metrics.space},
  words: {flex: 1},
  spread: {justifyContent: 'space-between', rowGap: 0},
  label: {maxWidth: '100%'},
});
